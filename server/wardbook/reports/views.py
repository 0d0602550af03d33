from collections.abc import Callable
from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.utils.urls import replace_query_param

from wardbook.audit.services import record_audit_event
from wardbook.billing.services.bed_days import post_due_bed_day_charges
from wardbook.facilities.roles import Permission
from wardbook.facilities.scoping import FacilityViewSet
from wardbook.reports.date_range import DateRange
from wardbook.reports.pagination import list_rows_after
from wardbook.reports.selectors.encounters import build_encounter_report, list_encounter_rows
from wardbook.reports.selectors.revenue import build_revenue_report, list_revenue_rows
from wardbook.reports.selectors.transfers import build_transfer_report, list_transfer_rows
from wardbook.reports.serializers.common import DateRangeSerializer, RowQuerySerializer
from wardbook.reports.serializers.encounters import (
    EncounterReportPageSerializer,
    EncounterReportSerializer,
)
from wardbook.reports.serializers.revenue import (
    RevenueReportPageSerializer,
    RevenueReportSerializer,
)
from wardbook.reports.serializers.transfers import (
    TransferReportPageSerializer,
    TransferReportSerializer,
)
from wardbook.visits.models import Visit

SCREEN_PAGE_SIZE = 30
EXPORT_PAGE_SIZE = 1000


class ReportViewSet(FacilityViewSet):
    queryset = Visit.objects.all()
    required_permissions = {
        "get_encounter_report": Permission.VIEW_REPORTS,
        "list_encounter_rows": Permission.VIEW_REPORTS,
        "get_transfer_report": Permission.VIEW_REPORTS,
        "list_transfer_rows": Permission.VIEW_REPORTS,
        "get_revenue_report": Permission.VIEW_REPORTS,
        "list_revenue_rows": Permission.VIEW_REPORTS,
    }

    @extend_schema(parameters=[DateRangeSerializer])
    @action(detail=False, url_path="encounters", serializer_class=EncounterReportSerializer)
    def get_encounter_report(self, request: Request) -> Response:
        date_range = self.parse_query(DateRangeSerializer)["date_range"]
        return self.build_response(build_encounter_report(self.actor.facility_id, date_range))

    @extend_schema(parameters=[RowQuerySerializer])
    @action(
        detail=False, url_path="encounters/rows", serializer_class=EncounterReportPageSerializer
    )
    def list_encounter_rows(self, request: Request) -> Response:
        return self.build_row_page("encounters", list_encounter_rows, sort_field="admitted_at")

    @extend_schema(parameters=[DateRangeSerializer])
    @action(detail=False, url_path="transfers", serializer_class=TransferReportSerializer)
    def get_transfer_report(self, request: Request) -> Response:
        date_range = self.parse_query(DateRangeSerializer)["date_range"]
        return self.build_response(build_transfer_report(self.actor.facility_id, date_range))

    @extend_schema(parameters=[RowQuerySerializer])
    @action(detail=False, url_path="transfers/rows", serializer_class=TransferReportPageSerializer)
    def list_transfer_rows(self, request: Request) -> Response:
        return self.build_row_page("transfers", list_transfer_rows, sort_field="created_at")

    @extend_schema(parameters=[DateRangeSerializer])
    @action(detail=False, url_path="revenue", serializer_class=RevenueReportSerializer)
    def get_revenue_report(self, request: Request) -> Response:
        date_range = self.parse_query(DateRangeSerializer)["date_range"]
        post_due_bed_day_charges(self.get_queryset())
        return self.build_response(build_revenue_report(self.actor.facility_id, date_range))

    @extend_schema(parameters=[RowQuerySerializer])
    @action(detail=False, url_path="revenue/rows", serializer_class=RevenueReportPageSerializer)
    def list_revenue_rows(self, request: Request) -> Response:
        post_due_bed_day_charges(self.get_queryset())
        return self.build_row_page("revenue", list_revenue_rows, sort_field="service_date")

    def build_row_page(
        self, report_name: str, list_rows: Callable[[UUID, DateRange], QuerySet], *, sort_field: str
    ) -> Response:
        query = self.parse_query(RowQuerySerializer)
        page_size = EXPORT_PAGE_SIZE if query["is_export"] else SCREEN_PAGE_SIZE
        rows = list_rows_after(
            list_rows(self.actor.facility_id, query["date_range"]),
            facility_id=self.actor.facility_id,
            sort_field=sort_field,
            after_id=query.get("after_id"),
            limit=page_size + 1,
        )
        if query["is_export"] and "after_id" not in query:
            record_audit_event(
                self.actor,
                "report.exported",
                self.actor.facility,
                report=report_name,
                from_date=query["from"],
                to_date=query["to"],
            )
        next_url = None
        if len(rows) > page_size:
            last_id = rows[page_size - 1]["id"]
            next_url = replace_query_param(self.request.build_absolute_uri(), "after_id", last_id)
        return self.build_response({"results": rows[:page_size], "next": next_url})
