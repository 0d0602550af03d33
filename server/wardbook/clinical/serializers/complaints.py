from rest_framework import serializers

from wardbook.clinical.models import Complaint
from wardbook.core.fields import TextField
from wardbook.core.limits import MAX_NOTE_LENGTH
from wardbook.core.serializers import ClientIdSerializer


class ComplaintSerializer(serializers.ModelSerializer):
    author_name = serializers.CharField(source="author.name")

    class Meta:
        model = Complaint
        fields = read_only_fields = (
            "id",
            "visit_id",
            "text",
            "onset",
            "author_id",
            "author_name",
            "created_at",
        )


class AddComplaintSerializer(ClientIdSerializer):
    text = TextField(max_length=MAX_NOTE_LENGTH)
    onset = serializers.DateField(allow_null=True, required=False)
