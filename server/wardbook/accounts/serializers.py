import re

from django.conf import settings
from rest_framework import serializers

from wardbook.accounts.models import Role, User
from wardbook.core.fields import MobileField, NameField
from wardbook.core.limits import MAX_IDENTIFIER_LENGTH
from wardbook.core.text import normalize_digits, remove_invisible_characters


class SendOtpSerializer(serializers.Serializer):
    mobile = MobileField()


class OtpSentSerializer(serializers.Serializer):
    resend_after_seconds = serializers.IntegerField()


class VerifyOtpSerializer(serializers.Serializer):
    mobile = MobileField()
    code = serializers.CharField()

    def validate_code(self, value: str) -> str:
        code = re.sub(r"[\s-]", "", normalize_digits(remove_invisible_characters(value)))
        if not re.fullmatch(r"\d{6}", code):
            raise serializers.ValidationError("Expected 6 digits.", "invalid_code")
        return code


class StartSsoSerializer(serializers.Serializer):
    code_challenge = serializers.RegexField(
        r"^[A-Za-z0-9_-]{43}$", help_text="The S256 challenge of `code_verifier` (RFC 7636)."
    )
    return_url = serializers.CharField(max_length=200)

    def validate_return_url(self, value: str) -> str:
        if not any(re.fullmatch(pattern, value) for pattern in settings.SSO_RETURN_URL_PATTERNS):
            raise serializers.ValidationError("Not in SSO_RETURN_URL_PATTERNS.", "sso_return_url")
        return value


class SsoStartedSerializer(serializers.Serializer):
    authorization_url = serializers.URLField()


class SsoCallbackSerializer(serializers.Serializer):
    state = serializers.CharField()
    code = serializers.CharField(default="", allow_blank=True, help_text="Absent after a refusal.")


class ExchangeSsoCodeSerializer(serializers.Serializer):
    code = serializers.CharField()
    code_verifier = serializers.RegexField(r"^[A-Za-z0-9._~-]{43,128}$")


class TokenSerializer(serializers.Serializer):
    token = serializers.CharField()


class UserSerializer(serializers.ModelSerializer):
    # DRF drops `allow_blank` from a generated read-only field. A new user has no role yet.
    role = serializers.ChoiceField(Role.choices, allow_blank=True, read_only=True)

    class Meta:
        model = User
        fields = read_only_fields = (
            "id",
            "mobile",
            "sso_subject",
            "name",
            "role",
            "registration_no",
            "created_at",
        )


class UpdateUserSerializer(serializers.Serializer):
    name = NameField()
    role = serializers.ChoiceField(Role.choices)
    registration_no = NameField(max_length=MAX_IDENTIFIER_LENGTH, allow_blank=True)
