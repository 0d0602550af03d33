from rest_framework import serializers

from wardbook.billing.models import PriceCategory, PriceItem
from wardbook.core.fields import MoneyField, NameField
from wardbook.core.limits import MAX_IDENTIFIER_LENGTH


class PriceItemSerializer(serializers.ModelSerializer):
    class Meta:
        model = PriceItem
        fields = read_only_fields = (
            "id",
            "facility_id",
            "code",
            "name",
            "amount",
            "category",
            "active",
        )


class CreatePriceItemSerializer(serializers.Serializer):
    code = NameField(max_length=MAX_IDENTIFIER_LENGTH)
    name = NameField()
    amount = MoneyField()
    category = serializers.ChoiceField(PriceCategory.choices)


class UpdatePriceItemSerializer(CreatePriceItemSerializer):
    active = serializers.BooleanField()
