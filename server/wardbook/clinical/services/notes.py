import uuid
from datetime import datetime

from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone

from wardbook.audit.services import record_audit_event
from wardbook.clinical.models import ClinicalNote, NoteKind
from wardbook.clinical.services.entries import lock_chart, resolve_entry_time
from wardbook.core.errors import ConflictError, ForbiddenError, InvalidFieldError
from wardbook.core.events import publish_change
from wardbook.core.models import update_row
from wardbook.facilities.models import StaffProfile


@transaction.atomic
def add_note(
    actor: StaffProfile,
    visit_id: uuid.UUID,
    *,
    text: str,
    kind: str = NoteKind.PROGRESS,
    id: uuid.UUID | None = None,
    written_at: datetime | None = None,
    corrects_note_id: uuid.UUID | None = None,
) -> ClinicalNote:
    visit = lock_chart(actor.facility_id, visit_id)
    if corrects_note_id is not None and not visit.notes.filter(id=corrects_note_id).exists():
        raise InvalidFieldError(
            "corrects_note_id", "does_not_exist", "corrects_note_id must name a note of this visit."
        )
    note = ClinicalNote.objects.create(
        id=id or uuid.uuid4(),
        facility_id=actor.facility_id,
        author=actor,
        visit=visit,
        text=text,
        kind=kind,
        written_at=resolve_entry_time(visit, "written_at", written_at),
        corrects_note_id=corrects_note_id,
    )

    if corrects_note_id is None:
        record_audit_event(actor, "note.added", note, patient_id=visit.patient_id)
    else:
        record_audit_event(actor, "note.corrected", note, patient_id=visit.patient_id)
    publish_change(actor.facility_id, [], visit_id=visit.id)
    return note


@transaction.atomic
def edit_note(
    actor: StaffProfile, visit_id: uuid.UUID, note_id: uuid.UUID, *, text: str
) -> ClinicalNote:
    visit = lock_chart(actor.facility_id, visit_id)
    note = get_object_or_404(visit.notes, id=note_id)
    if note.author_id != actor.id:
        raise ForbiddenError("not_note_author", f"Only the author can edit note {note.id}.")
    now = timezone.now()
    if now > note.editable_until:
        raise ConflictError(
            "note_edit_expired",
            f"Note {note.id} was editable until {note.editable_until.isoformat()}.",
            editable_until=note.editable_until,
        )
    if text == note.text:
        return note

    note.revisions.create(text=note.text)
    update_row(note, text=text, edited_at=now)

    record_audit_event(actor, "note.edited", note, patient_id=visit.patient_id)
    publish_change(actor.facility_id, [], visit_id=visit.id)
    return note
