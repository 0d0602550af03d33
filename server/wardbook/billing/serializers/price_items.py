from rest_framework import serializers

from wardbook.billing.models import PriceCategory, PriceItem
from wardbook.core.fields import MoneyField, NameField
from wardbook.core.limits import MAX_IDENTIFIER_LENGTH
from wardbook.core.serializers import ClientIdSerializer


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


class SavePriceItemSerializer(serializers.Serializer):
    code = NameField(max_length=MAX_IDENTIFIER_LENGTH)
    name = NameField()
    amount = MoneyField()
    category = serializers.ChoiceField(PriceCategory.choices)


class CreatePriceItemSerializer(ClientIdSerializer, SavePriceItemSerializer):
    pass


class UpdatePriceItemSerializer(SavePriceItemSerializer):
    active = serializers.BooleanField()
