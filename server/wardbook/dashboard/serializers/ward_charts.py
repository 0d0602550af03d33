from rest_framework import serializers

from wardbook.clinical.serializers.complaints import ComplaintSerializer
from wardbook.clinical.serializers.notes import ClinicalNoteSerializer
from wardbook.clinical.serializers.vitals import VitalsSerializer
from wardbook.visits.serializers import VisitSerializer


class WardChartSerializer(serializers.Serializer):
    """A visit's header, complaints, and most recent vitals and notes. Lists are latest first."""

    visit = VisitSerializer(source="*")
    vitals = VitalsSerializer(source="recent_vitals", many=True)
    complaints = ComplaintSerializer(many=True)
    notes = ClinicalNoteSerializer(source="recent_notes", many=True)


class WardChartsSerializer(serializers.Serializer):
    """The charts of a ward in bed order. `next` is always null."""

    ward_id = serializers.UUIDField(source="ward.id")
    ward_name = serializers.CharField(source="ward.name")
    results = WardChartSerializer(many=True)
    next = serializers.URLField(allow_null=True)
