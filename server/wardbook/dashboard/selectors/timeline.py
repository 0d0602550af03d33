"""The history of one visit, merged from its rows and its audit events."""

from collections.abc import Iterator
from dataclasses import dataclass, replace
from datetime import datetime
from uuid import UUID

from django.db import models

from wardbook.adt.models import TransferRequest
from wardbook.audit.models import AuditEvent
from wardbook.clinical.models import Vitals
from wardbook.ot_cases.models import OtCase
from wardbook.visits.models import Visit


class TimelineKind(models.TextChoices):
    ADMITTED = "admitted"
    DISCHARGED = "discharged"
    COMPLAINT = "complaint"
    NOTE = "note"
    VITALS = "vitals"
    # These values are audit actions.
    DISCHARGE_ADVISED = "visit.discharge_advised"
    ADVICE_WITHDRAWN = "visit.advice_withdrawn"
    CANCELLED = "visit.cancelled"
    REOPENED = "visit.reopened"
    DISCHARGE_TYPE_CORRECTED = "visit.discharge_type_corrected"
    TRANSFER_REQUESTED = "transfer.requested"
    TRANSFER_APPROVED = "transfer.approved"
    TRANSFER_ACCEPTED = "transfer.accepted"
    TRANSFER_REJECTED = "transfer.rejected"
    TRANSFER_CANCELLED = "transfer.cancelled"
    TRANSFER_HANDED_OFF = "transfer.handed_off"
    OT_CASE_BOOKED = "ot_case.booked"
    OT_CASE_SCHEDULED = "ot_case.scheduled"
    OT_CASE_STARTED = "ot_case.started"
    OT_CASE_COMPLETED = "ot_case.completed"
    OT_CASE_CANCELLED = "ot_case.cancelled"


@dataclass(frozen=True)
class TimelineEvent:
    kind: str
    occurred_at: datetime
    author_name: str
    # A ward and bed, a ward, or a procedure.
    subject: str = ""
    reason: str = ""
    target_kind: str | None = None
    discharge_type: str | None = None
    ot_case_id: UUID | None = None
    clinical_text: str = ""
    vitals: Vitals | None = None


def list_timeline_events(
    visit: Visit, *, with_notes: bool, with_vitals: bool
) -> list[TimelineEvent]:
    """Return the events of `visit`, latest first."""
    events = [*list_stay_events(visit), *list_audited_events(visit)]
    if with_notes:
        events += list_note_events(visit)
    if with_vitals:
        entries = visit.vitals.filter(entered_in_error_at=None).select_related("author")
        events += [
            TimelineEvent(TimelineKind.VITALS, entry.taken_at, entry.author.name, vitals=entry)
            for entry in entries.order_by("created_at")
        ]
    # The sort is stable, so of two entries with the same time, the one stored later comes first.
    return sorted(events, key=lambda event: event.occurred_at)[::-1]


def list_stay_events(visit: Visit) -> Iterator[TimelineEvent]:
    """Read from the visit, because admission and discharge can be back-dated."""
    bed = visit.bed_assignments.select_related("bed__ward").earliest("started_at", "created_at").bed
    yield TimelineEvent(
        TimelineKind.ADMITTED,
        visit.admitted_at,
        visit.author.name,
        f"{bed.ward.name} · {bed.label}",
    )
    if visit.discharged_at and visit.discharged_by:
        yield TimelineEvent(
            TimelineKind.DISCHARGED,
            visit.discharged_at,
            visit.discharged_by.name,
            discharge_type=visit.discharge_type,
            clinical_text=visit.discharge_notes,
        )


def list_audited_events(visit: Visit) -> Iterator[TimelineEvent]:
    transfers = visit.transfers.select_related("target_ward", "target_bed").in_bulk()
    ot_cases = visit.ot_cases.in_bulk()
    audit_rows = AuditEvent.objects.filter(
        patient_id=visit.patient_id,
        entity_id__in=[visit.id, *transfers, *ot_cases],
        action__in=TimelineKind.values,
    ).values_list("entity_id", "action", "created_at", "actor__name", "details")
    for entity_id, action, created_at, actor_name, details in audit_rows:
        event = TimelineEvent(action, created_at, str(actor_name), reason=details.get("reason", ""))
        if entity_id in transfers:
            event = add_transfer_details(event, transfers[entity_id])
        elif entity_id in ot_cases:
            event = add_ot_case_details(event, ot_cases[entity_id])
        yield event


def add_transfer_details(event: TimelineEvent, transfer: TransferRequest) -> TimelineEvent:
    ward_name = transfer.target_ward.name if transfer.target_ward else ""
    event = replace(event, target_kind=transfer.target_kind, subject=ward_name)
    if event.kind == TimelineKind.TRANSFER_REQUESTED:
        return replace(event, reason=transfer.reason)
    if event.kind == TimelineKind.TRANSFER_ACCEPTED and transfer.target_bed:
        return replace(event, subject=f"{ward_name} · {transfer.target_bed.label}")
    return event


def add_ot_case_details(event: TimelineEvent, ot_case: OtCase) -> TimelineEvent:
    event = replace(event, subject=ot_case.procedure, ot_case_id=ot_case.id)
    if event.kind == TimelineKind.OT_CASE_STARTED and ot_case.started_at:
        return replace(event, occurred_at=ot_case.started_at)
    if event.kind == TimelineKind.OT_CASE_COMPLETED and ot_case.ended_at:
        return replace(event, occurred_at=ot_case.ended_at, clinical_text=ot_case.notes)
    return event


def list_note_events(visit: Visit) -> Iterator[TimelineEvent]:
    for complaint in visit.complaints.select_related("author"):
        yield TimelineEvent(
            TimelineKind.COMPLAINT,
            complaint.created_at,
            complaint.author.name,
            clinical_text=complaint.text,
        )
    for note in visit.notes.select_related("author").order_by("created_at"):
        yield TimelineEvent(
            TimelineKind.NOTE, note.written_at, note.author.name, clinical_text=note.text
        )
