from datetime import timedelta
from typing import TYPE_CHECKING
from uuid import UUID, uuid5

from django.utils import timezone

from wardbook.audit.models import AuditEvent
from wardbook.core.models import BaseModel

if TYPE_CHECKING:
    from wardbook.accounts.models import User
    from wardbook.facilities.models import StaffProfile

READ_EVENT_INTERVAL = timedelta(hours=1)


def record_audit_event(
    actor: "StaffProfile",
    action: str,
    entity: BaseModel,
    /,
    *,
    patient_id: UUID | None = None,
    **details: object,
) -> None:
    """Record `action` (`noun.past_tense_verb`); `details` fill its sentence in the audit log."""
    build_audit_event(actor, action, entity, patient_id, details).save()


def build_audit_event(
    actor: "StaffProfile",
    action: str,
    entity: BaseModel,
    patient_id: UUID | None,
    details: dict[str, object],
) -> AuditEvent:
    return AuditEvent(
        facility_id=actor.facility_id,
        actor=actor,
        user_id=actor.user_id,
        patient_id=patient_id,
        entity=type(entity).__name__,
        entity_id=entity.id,
        action=action,
        details=details,
    )


def record_read_event(
    actor: "StaffProfile",
    action: str,
    entity: BaseModel,
    /,
    *,
    patient_id: UUID | None = None,
    **details: object,
) -> None:
    """Record that `actor` read `entity`, at most once per READ_EVENT_INTERVAL."""
    is_recorded = AuditEvent.objects.filter(
        actor=actor,
        action=action,
        entity_id=entity.id,
        created_at__gt=timezone.now() - READ_EVENT_INTERVAL,
    ).exists()
    if is_recorded:
        return
    event = build_audit_event(actor, action, entity, patient_id, details)
    # A chart opens with parallel requests. They derive the same id, so only one row is inserted.
    event.id = uuid5(actor.id, f"{action} {entity.id} {event.created_at:%Y-%m-%d %H}")
    AuditEvent.objects.bulk_create([event], ignore_conflicts=True)


def record_account_event(user: "User", action: str, entity: BaseModel) -> None:
    """Record `action` in each facility that `user` has joined and is active in.

    A facility that has only invited the user learns nothing about them.
    """
    joined_profiles = user.staff_profiles.filter(active=True, joined_at__isnull=False)
    for profile in joined_profiles:
        record_audit_event(profile, action, entity)
    if not joined_profiles:
        AuditEvent.objects.create(
            user=user, entity=type(entity).__name__, entity_id=entity.id, action=action
        )
