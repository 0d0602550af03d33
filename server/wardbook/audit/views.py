from datetime import timedelta

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework.mixins import ListModelMixin

from wardbook.audit.models import AuditEvent
from wardbook.audit.serializers import AuditEventQuerySerializer, AuditEventSerializer
from wardbook.facilities.roles import Permission
from wardbook.facilities.scoping import FacilityViewSet
from wardbook.visits.dates import get_day_start


@extend_schema(parameters=[AuditEventQuerySerializer])
class AuditEventViewSet(ListModelMixin, FacilityViewSet):
    queryset = AuditEvent.objects.select_related("actor", "patient").order_by("-created_at", "id")
    serializer_class = AuditEventSerializer
    required_permissions = {"list": Permission.VIEW_AUDIT_LOG}

    def filter_queryset(self, queryset: QuerySet) -> QuerySet:
        filters = self.parse_query(AuditEventQuerySerializer)
        if first_date := filters.pop("first_date", None):
            filters["created_at__gte"] = get_day_start(first_date)
        if last_date := filters.pop("last_date", None):
            filters["created_at__lt"] = get_day_start(last_date + timedelta(days=1))
        return queryset.filter(**filters)
