from rest_framework import serializers

from wardbook.adt.models import TransferTarget
from wardbook.clinical.serializers.vitals import VitalsSerializer
from wardbook.dashboard.selectors.timeline import TimelineKind
from wardbook.facilities.scoping import ChartFieldsMixin
from wardbook.visits.models import DischargeType


class TimelineQuerySerializer(serializers.Serializer):
    include_vitals = serializers.BooleanField(default=True)


class TimelineEventSerializer(ChartFieldsMixin):
    chart_fields = ("clinical_text", "vitals")

    kind = serializers.ChoiceField(TimelineKind.choices)
    occurred_at = serializers.DateTimeField()
    author_name = serializers.CharField()
    subject = serializers.CharField(allow_blank=True)
    reason = serializers.CharField(allow_blank=True)
    target_kind = serializers.ChoiceField(TransferTarget.choices, allow_null=True)
    discharge_type = serializers.ChoiceField(DischargeType.choices, allow_null=True)
    ot_case_id = serializers.UUIDField(allow_null=True)
    clinical_text = serializers.CharField(allow_blank=True, required=False)
    vitals = VitalsSerializer(allow_null=True, required=False)
