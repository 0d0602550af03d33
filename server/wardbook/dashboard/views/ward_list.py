from typing import Any

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from wardbook.core.pagination import OffsetPagination
from wardbook.dashboard.selectors.ward_list import list_matching_visits
from wardbook.dashboard.selectors.ward_rows import list_ward_rows
from wardbook.dashboard.serializers.ward_list import VisitFilterSerializer, VisitRowSerializer
from wardbook.facilities.scoping import FacilityViewSet


class WardListPagination(OffsetPagination):
    def get_paginated_response_schema(self, schema: dict[str, Any]) -> dict[str, Any]:
        page_schema = super().get_paginated_response_schema(schema)
        page_schema["required"] += ["total_count", "overdue_count"]
        page_schema["properties"] |= {
            "total_count": {"type": "integer", "nullable": True},
            "overdue_count": {"type": "integer"},
        }
        return page_schema


class WardListMixin(FacilityViewSet):
    pagination_class = WardListPagination

    @extend_schema(parameters=[VisitFilterSerializer], responses=VisitRowSerializer(many=True))
    def list(self, request: Request) -> Response:
        filters = self.parse_query(VisitFilterSerializer)
        matches = list(self.paginate_queryset(list_matching_visits(self.actor, **filters)) or [])
        response = self.get_paginated_response(list_ward_rows(self.actor, matches))
        response.data["total_count"] = matches[0]["total_count"] if matches else 0
        response.data["overdue_count"] = matches[0]["overdue_count"] if matches else 0
        return response
