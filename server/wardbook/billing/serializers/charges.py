from decimal import Decimal

from rest_framework import serializers

from wardbook.billing.models import ChargeLine, PriceItem
from wardbook.core.fields import MoneyField, NameField, TotalAmountField
from wardbook.core.serializers import ClientIdSerializer
from wardbook.facilities.scoping import FacilityRelatedField

MAX_QUANTITY = 999


class ChargeLineSerializer(serializers.ModelSerializer):
    total_amount = TotalAmountField()
    author_name = serializers.CharField(source="author.name")
    voided_by_name = serializers.CharField(source="voided_by.name", allow_null=True)

    class Meta:
        model = ChargeLine
        fields = read_only_fields = (
            "id",
            "visit_id",
            "source",
            "price_item_id",
            "ot_case_id",
            "description",
            "amount",
            "quantity",
            "total_amount",
            "is_discount",
            "service_date",
            "created_at",
            "author_id",
            "author_name",
            "voided_at",
            "voided_by_name",
            "void_reason",
        )


class VisitChargesSerializer(serializers.Serializer):
    """All lines of a visit, so `next` is always null."""

    results = ChargeLineSerializer(many=True)
    next = serializers.URLField(allow_null=True)
    total_amount = TotalAmountField()


class AddChargeSerializer(ClientIdSerializer):
    price_item_id = FacilityRelatedField(
        source="price_item",
        queryset=PriceItem.objects.filter(active=True),
        allow_null=True,
        required=False,
    )
    description = NameField(required=False)
    amount = MoneyField(required=False)
    quantity = serializers.IntegerField(min_value=1, max_value=MAX_QUANTITY, required=False)


class AddDiscountSerializer(ClientIdSerializer):
    amount = MoneyField(min_value=Decimal("0.01"))
    reason = NameField()
