import re

from rest_framework import serializers

from wardbook.accounts.models import Role, User
from wardbook.core.fields import MobileField, NameField
from wardbook.core.limits import MAX_IDENTIFIER_LENGTH
from wardbook.core.text import normalize_digits


class SendOtpSerializer(serializers.Serializer):
    mobile = MobileField()


class OtpSentSerializer(serializers.Serializer):
    resend_after_seconds = serializers.IntegerField()


class VerifyOtpSerializer(serializers.Serializer):
    mobile = MobileField()
    code = serializers.CharField()

    def validate_code(self, value: str) -> str:
        code = re.sub(r"[\s-]", "", normalize_digits(value))
        if not re.fullmatch(r"\d{6}", code):
            raise serializers.ValidationError("Expected 6 digits.", "invalid_code")
        return code


class TokenSerializer(serializers.Serializer):
    token = serializers.CharField()


class UserSerializer(serializers.ModelSerializer):
    class Meta:
        model = User
        fields = read_only_fields = ("id", "mobile", "name", "role", "registration_no")


class UpdateUserSerializer(serializers.Serializer):
    name = NameField()
    role = serializers.ChoiceField(Role.choices)
    registration_no = NameField(max_length=MAX_IDENTIFIER_LENGTH, allow_blank=True)
