from datetime import timedelta

from rest_framework import serializers

from wardbook.reports.serializers.common import (
    DurationNumberField,
    ReportRowSerializer,
    RowPageSerializer,
)
from wardbook.visits.models import DischargeType

DAY = timedelta(days=1)


class EncounterDaySerializer(serializers.Serializer):
    date = serializers.DateField()
    admission_count = serializers.IntegerField()
    discharge_count = serializers.IntegerField()


class DischargeTypeCountSerializer(serializers.Serializer):
    discharge_type = serializers.ChoiceField(DischargeType.choices)
    count = serializers.IntegerField()


class EncounterReportSerializer(serializers.Serializer):
    row_count = serializers.IntegerField()
    admission_count = serializers.IntegerField()
    discharge_count = serializers.IntegerField()
    spanning_stay_count = serializers.IntegerField()
    average_stay_days = DurationNumberField(source="average_stay_duration", unit=DAY)
    occupancy_percent = serializers.IntegerField(allow_null=True)
    icu_return_count = serializers.IntegerField()
    by_day = EncounterDaySerializer(many=True)
    by_discharge_type = DischargeTypeCountSerializer(many=True)


class EncounterReportRowSerializer(ReportRowSerializer):
    visit_id = serializers.UUIDField(source="id")
    ward_name = serializers.CharField()
    bed_label = serializers.CharField()
    primary_doctor_name = serializers.CharField()
    admitted_at = serializers.DateTimeField()
    discharged_at = serializers.DateTimeField(allow_null=True)
    discharge_type = serializers.ChoiceField(DischargeType.choices, allow_null=True)
    stay_days = DurationNumberField(source="stay_duration", unit=DAY)
    is_mlc = serializers.BooleanField()


class EncounterReportPageSerializer(RowPageSerializer):
    results = EncounterReportRowSerializer(many=True)
