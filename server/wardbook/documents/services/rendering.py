"""Renders a visit's documents as self-contained HTML, which the phone prints or turns into PDF."""

from dataclasses import dataclass
from itertools import groupby
from typing import Any

import segno
from django.template.loader import render_to_string
from django.utils import timezone
from django.utils.text import slugify

from wardbook.audit.services import record_audit_event
from wardbook.billing.models import ChargeLine, ChargeSource
from wardbook.billing.selectors import calculate_total_amount, list_charge_lines
from wardbook.billing.services.bed_days import post_due_bed_day_charges
from wardbook.core.errors import require_status
from wardbook.documents.selectors import calculate_printed_age, get_clinical_summary
from wardbook.documents.services.logo import read_logo_data_uri
from wardbook.facilities.models import StaffProfile
from wardbook.visits.models import Visit, VisitStatus

PATIENT_QR_PREFIX = "wardbook:patient:"
SOURCE_HEADINGS: dict[str, str] = {
    ChargeSource.ADMISSION: "Admission",
    ChargeSource.BED_DAY: "Bed charges",
    ChargeSource.OT: "Operation theatre",
    ChargeSource.MANUAL: "Other charges",
}


@dataclass(frozen=True)
class PageLayout:
    """Sizes in points, 72 to the inch."""

    width: int
    height: int
    margin: int


A4_PAGE = PageLayout(width=595, height=842, margin=36)
# 100 by 25 mm.
WRISTBAND_PAGE = PageLayout(width=283, height=71, margin=0)


@dataclass(frozen=True)
class Document:
    file_name: str
    html: str
    page: PageLayout


def render_discharge_summary(actor: StaffProfile, visit: Visit) -> Document:
    require_status(visit, VisitStatus.DISCHARGED)
    return render_document(actor, visit, "discharge_summary", A4_PAGE, get_clinical_summary(visit))


def render_statement(actor: StaffProfile, visit: Visit) -> Document:
    require_status(visit, VisitStatus.ACTIVE, VisitStatus.DISCHARGED)
    post_due_bed_day_charges(Visit.objects.filter(id=visit.id))
    lines = [line for line in list_charge_lines(visit) if line.voided_at is None]
    lines_by_heading = sorted(lines, key=lambda line: (line.is_discount, get_heading(line)))
    context = {
        "lines": lines,
        "subtotals": [
            (heading, calculate_total_amount(group))
            for heading, group in groupby(lines_by_heading, get_heading)
        ],
        "total_amount": calculate_total_amount(lines),
    }
    return render_document(actor, visit, "statement", A4_PAGE, context)


def render_wristband(actor: StaffProfile, visit: Visit) -> Document:
    require_status(visit, VisitStatus.ACTIVE)
    qr_code = segno.make_qr(f"{PATIENT_QR_PREFIX}{visit.patient_id}", error="M")
    context = {"qr_data_uri": qr_code.png_data_uri(scale=12)}
    return render_document(actor, visit, "wristband", WRISTBAND_PAGE, context)


def render_document(
    actor: StaffProfile, visit: Visit, name: str, page: PageLayout, context: dict[str, Any]
) -> Document:
    html = render_to_string(
        f"documents/{name}.html",
        {
            "page": page,
            "facility": visit.facility,
            "logo_data_uri": read_logo_data_uri(visit.facility),
            "visit": visit,
            "patient": visit.patient,
            "age": calculate_printed_age(visit),
            "printed_by": actor,
            "printed_at": timezone.now(),
            **context,
        },
    )
    record_audit_event(actor, "document.printed", visit, patient_id=visit.patient_id, document=name)
    file_stem = slugify(f"{name.replace('_', '-')}-{visit.patient.org_patient_id}")
    return Document(file_name=f"{file_stem}.pdf", html=html, page=page)


def get_heading(line: ChargeLine) -> str:
    return "Discounts" if line.is_discount else SOURCE_HEADINGS[line.source]
