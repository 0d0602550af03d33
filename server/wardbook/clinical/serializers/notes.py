from rest_framework import serializers

from wardbook.clinical.models import ClinicalNote, NoteKind, NoteRevision
from wardbook.core.fields import TextField, TimestampField
from wardbook.core.limits import MAX_NOTE_LENGTH
from wardbook.core.serializers import ClientIdSerializer


class NoteRevisionSerializer(serializers.ModelSerializer):
    """The text that a note had until the edit at `created_at`."""

    class Meta:
        model = NoteRevision
        fields = read_only_fields = ("id", "text", "created_at")


class ClinicalNoteSerializer(serializers.ModelSerializer):
    author_name = serializers.CharField(source="author.name")
    editable_until = serializers.DateTimeField()
    revisions = NoteRevisionSerializer(many=True)
    corrects_note_id = serializers.UUIDField(allow_null=True)
    corrects_note_written_at = serializers.DateTimeField(
        source="corrects_note.written_at", allow_null=True
    )

    class Meta:
        model = ClinicalNote
        fields = read_only_fields = (
            "id",
            "visit_id",
            "kind",
            "text",
            "author_id",
            "author_name",
            "written_at",
            "created_at",
            "editable_until",
            "edited_at",
            "revisions",
            "corrects_note_id",
            "corrects_note_written_at",
        )


class EditNoteSerializer(serializers.Serializer):
    text = TextField(max_length=MAX_NOTE_LENGTH)


class AddNoteSerializer(ClientIdSerializer, EditNoteSerializer):
    kind = serializers.ChoiceField(NoteKind.choices, required=False)
    written_at = TimestampField(allow_null=True, required=False)
    corrects_note_id = serializers.UUIDField(allow_null=True, required=False)
