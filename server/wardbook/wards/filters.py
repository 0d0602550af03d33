from django.db.models import Q, QuerySet
from django_filters import rest_framework as filters

from wardbook.wards.models import Bed, BedStatus, WardKind


class BedFilterSet(filters.FilterSet):
    ward_id = filters.UUIDFilter()
    ward_kind = filters.ChoiceFilter("ward__ward_type__kind", choices=WardKind.choices)
    status = filters.ChoiceFilter(choices=BedStatus.choices)
    active = filters.BooleanFilter(
        method="filter_active", label="Whether both the bed and its ward are active."
    )

    def filter_active(self, beds: QuerySet[Bed], name: str, value: bool) -> QuerySet[Bed]:
        is_active = Q(active=True, ward__active=True)
        return beds.filter(is_active if value else ~is_active)
