from collections.abc import Iterable
from typing import Any

from rest_framework import serializers

from wardbook.core.errors import InvalidFieldError
from wardbook.facilities.models import StaffProfile
from wardbook.facilities.scoping import FacilityRelatedField

MAX_NURSE_COUNT = 50


class NurseIdsField(serializers.ManyRelatedField):
    def to_internal_value(self, data: Any) -> Iterable[StaffProfile]:
        # Checked first, because each id costs a query.
        if isinstance(data, list) and len(data) > MAX_NURSE_COUNT:
            raise InvalidFieldError(
                "nurse_ids",
                "too_many_nurses",
                f"nurse_ids has more than {MAX_NURSE_COUNT} items.",
                max_count=MAX_NURSE_COUNT,
            )
        return super().to_internal_value(data)


class CareTeamSerializer(serializers.Serializer):
    primary_doctor_id = FacilityRelatedField(
        source="primary_doctor", queryset=StaffProfile.objects.all()
    )
    nurse_ids = NurseIdsField(
        source="nurses",
        child_relation=FacilityRelatedField(queryset=StaffProfile.objects.all()),
        required=False,
    )
