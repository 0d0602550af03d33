from datetime import timedelta
from functools import partial

from dev.demo.context import DemoHospital, DemoStay
from wardbook.adt.models import TransferRequest, TransferStatus
from wardbook.adt.services.discharge_advice import set_discharge_advised
from wardbook.adt.services.transfers import accept_transfer, reject_transfer, request_transfer
from wardbook.wards.models import Bed, WardKind
from wardbook.wards.services.bed_status import mark_bed_free

ICU_STAY_DURATION = timedelta(hours=20)


def add_demo_transfers(hospital: DemoHospital) -> None:
    ward_stays = [
        stay for stay in hospital.stays if stay.bed.ward.ward_type.kind == WardKind.GENERAL
    ]
    plan_past_transfers(hospital, [stay for stay in ward_stays if stay.discharged_at])
    active_stays = [stay for stay in hospital.stays if not stay.discharged_at]
    plan_pending_transfers(hospital, active_stays)
    for stay in active_stays[4:50:12]:
        advise = partial(set_discharge_advised, stay.doctor, stay.visit_id, is_advised=True)
        hospital.schedule_event(hospital.now - timedelta(minutes=55), advise)


def plan_past_transfers(hospital: DemoHospital, stays: list[DemoStay]) -> None:
    """Send one patient at a time through the spare ICU bed and back."""
    icu_bed = next(bed for bed in hospital.beds if bed.label == "ICU-07")
    icu_free_at = min(stay.admitted_at for stay in stays)
    for stay in sorted(stays, key=lambda stay: stay.admitted_at):
        requested_at = stay.admitted_at + timedelta(hours=6)
        returned_at = requested_at + ICU_STAY_DURATION
        ends_in_time = stay.discharged_at and returned_at + timedelta(hours=2) < stay.discharged_at
        if requested_at < icu_free_at or not ends_in_time:
            continue
        icu_free_at = returned_at + timedelta(hours=12)
        waiting_time = timedelta(minutes=hospital.random.randint(4, 55))
        request = partial(request_transfer, stay.doctor, visit_id=stay.visit_id)
        hospital.schedule_event(
            requested_at,
            partial(request, target_kind="icu", urgency="urgent", reason="Low BP despite fluids."),
        )
        if hospital.random.random() < 0.2:
            hospital.schedule_event(requested_at + waiting_time, partial(reject_request, stay))
            continue
        hospital.schedule_event(requested_at + waiting_time, partial(accept_request, stay, icu_bed))
        hospital.schedule_event(
            returned_at,
            partial(
                request, target_kind="ward", target_ward=stay.bed.ward, reason="Stable overnight."
            ),
        )
        hospital.schedule_event(returned_at + waiting_time, partial(accept_request, stay, stay.bed))


def plan_pending_transfers(hospital: DemoHospital, stays: list[DemoStay]) -> None:
    ward_stay = next(stay for stay in stays if stay.bed.label == "A-04")
    icu_stay = next(stay for stay in stays if stay.bed.ward.name == "ICU-A")
    private_stay = next(stay for stay in stays if stay.bed.ward.name == "Ward B")
    request_icu = partial(request_transfer, target_kind="icu", urgency="urgent")
    request_ward = partial(request_transfer, target_kind="ward", target_ward=ward_stay.bed.ward)
    for minutes, request, author, stay, reason in [
        (
            6,
            request_icu,
            ward_stay.doctor,
            ward_stay,
            "Oxygen level falling, needs close monitoring.",
        ),
        (32, request_ward, icu_stay.doctor, icu_stay, "Stable for 24 hours, step down."),
        (40, request_ward, hospital.nurses[0], private_stay, "Family asked for a general bed."),
    ]:
        hospital.schedule_event(
            hospital.now - timedelta(minutes=minutes),
            partial(request, author, visit_id=stay.visit_id, reason=reason),
        )


def get_pending_transfer(stay: DemoStay) -> TransferRequest:
    return TransferRequest.objects.get(visit_id=stay.visit_id, status=TransferStatus.PENDING)


def accept_request(stay: DemoStay, bed: Bed) -> None:
    transfer = accept_transfer(stay.nurses[0], get_pending_transfer(stay), bed=bed)
    mark_bed_free(stay.nurses[0], transfer.from_bed)


def reject_request(stay: DemoStay) -> None:
    reject_transfer(stay.nurses[0], get_pending_transfer(stay), reason="Improved before the move.")
