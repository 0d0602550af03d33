from rest_framework import serializers

from wardbook.core.serializers import ReasonSerializer
from wardbook.facilities.scoping import FacilityRelatedField
from wardbook.visits.models import DischargeType
from wardbook.wards.models import Bed


class ReopenDischargeSerializer(ReasonSerializer):
    """`bed_id` is used only when the previous bed cannot be restored."""

    bed_id = FacilityRelatedField(
        source="bed", queryset=Bed.objects.all(), allow_null=True, required=False
    )


class CorrectDischargeTypeSerializer(ReasonSerializer):
    discharge_type = serializers.ChoiceField(DischargeType.choices)
