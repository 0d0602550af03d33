from typing import Any

from rest_framework import serializers

from wardbook.billing.models import ChargeSource
from wardbook.core.fields import TotalAmountField
from wardbook.reports.serializers.common import ReportRowSerializer, RowPageSerializer


class RevenueDaySerializer(serializers.Serializer):
    date = serializers.DateField()
    amount = TotalAmountField()


class SourceRevenueSerializer(serializers.Serializer):
    source: Any = serializers.ChoiceField([*ChargeSource.values, "discount"])
    amount = TotalAmountField()


class NamedRevenueSerializer(serializers.Serializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    amount = TotalAmountField()


class RevenueReportSerializer(serializers.Serializer):
    row_count = serializers.IntegerField()
    total_amount = TotalAmountField()
    by_day = RevenueDaySerializer(many=True)
    by_source = SourceRevenueSerializer(many=True)
    by_ward = NamedRevenueSerializer(many=True)
    by_doctor = NamedRevenueSerializer(many=True)


class RevenueReportRowSerializer(ReportRowSerializer):
    service_date = serializers.DateField()
    source: Any = serializers.ChoiceField(ChargeSource.choices)
    description = serializers.CharField()
    amount = TotalAmountField()
    quantity = serializers.IntegerField()
    total_amount = TotalAmountField()
    ward_name = serializers.CharField()
    primary_doctor_name = serializers.CharField()


class RevenueReportPageSerializer(RowPageSerializer):
    results = RevenueReportRowSerializer(many=True)
