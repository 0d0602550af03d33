from rest_framework import serializers

from wardbook.adt.models import TransferRequest, TransferTarget, TransferUrgency
from wardbook.core.fields import TextField
from wardbook.core.limits import MAX_REASON_LENGTH
from wardbook.core.serializers import ClientIdSerializer
from wardbook.facilities.scoping import FacilityRelatedField
from wardbook.patients.serializers import PatientSummarySerializer
from wardbook.wards.models import Bed, Ward


class TransferSerializer(serializers.ModelSerializer):
    patient = PatientSummarySerializer(source="visit.patient")
    from_ward_name = serializers.CharField(source="from_ward.name")
    from_bed_label = serializers.CharField(source="from_bed.label")
    target_ward_name = serializers.CharField(source="target_ward.name", allow_null=True)
    target_bed_label = serializers.CharField(source="target_bed.label", allow_null=True)
    requested_by_id = serializers.UUIDField(source="author_id")
    requested_by_name = serializers.CharField(source="author.name")
    decided_by_name = serializers.CharField(source="decided_by.name", allow_null=True)

    class Meta:
        model = TransferRequest
        fields = read_only_fields = (
            "id",
            "visit_id",
            "patient",
            "from_ward_id",
            "from_ward_name",
            "from_bed_label",
            "target_kind",
            "target_ward_id",
            "target_ward_name",
            "target_bed_id",
            "target_bed_label",
            "reason",
            "urgency",
            "status",
            "requested_by_id",
            "requested_by_name",
            "created_at",
            "approved_at",
            "decided_by_id",
            "decided_by_name",
            "decided_at",
            "decision_reason",
        )


class AcceptTransferSerializer(serializers.Serializer):
    bed_id = FacilityRelatedField(
        source="bed",
        queryset=Bed.objects.select_related("ward__ward_type"),
        allow_null=True,
        required=False,
    )


class CreateTransferSerializer(ClientIdSerializer, AcceptTransferSerializer):
    """With `bed_id`, a doctor or admin requests and accepts the transfer in one step."""

    visit_id = serializers.UUIDField()
    target_kind = serializers.ChoiceField(TransferTarget.choices)
    target_ward_id = FacilityRelatedField(
        source="target_ward", queryset=Ward.objects.all(), allow_null=True, required=False
    )
    reason = TextField(max_length=MAX_REASON_LENGTH)
    urgency = serializers.ChoiceField(TransferUrgency.choices, required=False)
