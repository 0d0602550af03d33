from datetime import date

from django.core.mail import send_mail
from django.template.loader import render_to_string
from django.utils import dateformat

from wardbook.billing.services.bed_days import post_due_bed_day_charges
from wardbook.core.text import normalize_whitespace
from wardbook.facilities.models import Facility
from wardbook.reports.date_range import DateRange
from wardbook.reports.selectors.encounters import build_encounter_report
from wardbook.reports.selectors.revenue import build_revenue_report
from wardbook.reports.selectors.transfers import list_transfers
from wardbook.visits.models import Visit, VisitStatus


def send_day_summary(facility: Facility, summary_date: date) -> None:
    """Mail the counts and totals of `summary_date`. Mail is not private, so no patient is named."""
    visits = Visit.objects.filter(facility=facility)
    post_due_bed_day_charges(visits)
    date_range = DateRange(summary_date, summary_date)
    month_range = DateRange(summary_date.replace(day=1), summary_date)
    context = {
        "facility": facility,
        "summary_date": summary_date,
        "encounters": build_encounter_report(facility.id, date_range),
        "transfer_count": list_transfers(facility.id, date_range).count(),
        "day_amount": build_revenue_report(facility.id, date_range).total_amount,
        "month_amount": build_revenue_report(facility.id, month_range).total_amount,
        "active_visit_count": visits.filter(status=VisitStatus.ACTIVE).count(),
    }
    subject = f"{facility.name}: summary for {dateformat.format(summary_date, 'j M Y')}"
    send_mail(
        subject=normalize_whitespace(subject),
        message=render_to_string("reports/day_summary.txt", context),
        from_email=None,
        recipient_list=[facility.summary_email],
    )
