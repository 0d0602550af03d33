from datetime import timedelta

from rest_framework import serializers

from wardbook.adt.models import TransferStatus, TransferTarget, TransferUrgency
from wardbook.reports.serializers.common import (
    DurationNumberField,
    ReportRowSerializer,
    RowPageSerializer,
)

MINUTE = timedelta(minutes=1)


class TransferDaySerializer(serializers.Serializer):
    date = serializers.DateField()
    count = serializers.IntegerField()


class TransferStatusCountSerializer(serializers.Serializer):
    status = serializers.ChoiceField(TransferStatus.choices)
    count = serializers.IntegerField()


class ReceivingUnitSerializer(serializers.Serializer):
    """`ward_name` is set only for the target kind `ward`."""

    target_kind = serializers.ChoiceField(TransferTarget.choices)
    ward_name = serializers.CharField(allow_null=True)
    count = serializers.IntegerField()
    accepted_count = serializers.IntegerField()
    rejected_count = serializers.IntegerField()
    average_decision_minutes = DurationNumberField(source="average_decision_duration", unit=MINUTE)


class TransferReportSerializer(serializers.Serializer):
    row_count = serializers.IntegerField()
    urgent_count = serializers.IntegerField()
    average_decision_minutes = DurationNumberField(source="average_decision_duration", unit=MINUTE)
    by_day = TransferDaySerializer(many=True)
    by_status = TransferStatusCountSerializer(many=True)
    by_unit = ReceivingUnitSerializer(many=True)


class TransferReportRowSerializer(ReportRowSerializer):
    created_at = serializers.DateTimeField()
    from_ward_name = serializers.CharField()
    target_kind = serializers.ChoiceField(TransferTarget.choices)
    target_ward_name = serializers.CharField(allow_null=True)
    urgency = serializers.ChoiceField(TransferUrgency.choices)
    status = serializers.ChoiceField(TransferStatus.choices)
    reason = serializers.CharField()
    decided_at = serializers.DateTimeField(allow_null=True)
    decision_minutes = DurationNumberField(source="decision_duration", unit=MINUTE)
    decision_reason = serializers.CharField()


class TransferReportPageSerializer(RowPageSerializer):
    results = TransferReportRowSerializer(many=True)
