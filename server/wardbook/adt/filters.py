from django_filters import rest_framework as filters

from wardbook.adt.models import TransferStatus, TransferTarget


class TransferFilterSet(filters.FilterSet):
    status = filters.MultipleChoiceFilter(choices=TransferStatus.choices, distinct=False)
    target_kind = filters.ChoiceFilter(choices=TransferTarget.choices)
    target_ward_id = filters.UUIDFilter()
    visit_id = filters.UUIDFilter()
    requested_by_id = filters.UUIDFilter("author_id")
