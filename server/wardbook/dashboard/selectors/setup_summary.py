from uuid import UUID

from django.db.models import Q

from wardbook.billing.models import PriceItem
from wardbook.facilities.models import StaffProfile
from wardbook.ot_cases.models import OtRoom
from wardbook.wards.models import Bed, Ward, WardType


def count_setup_rows(facility_id: UUID) -> dict[str, int]:
    """Count the facility's active set-up rows."""
    is_active = Q(facility_id=facility_id, active=True)
    staff_profiles = list(StaffProfile.objects.filter(is_active))
    return {
        "ward_type_count": WardType.objects.filter(facility_id=facility_id).count(),
        "ward_count": Ward.objects.filter(is_active).count(),
        "bed_count": Bed.objects.filter(is_active, ward__active=True).count(),
        "ot_room_count": OtRoom.objects.filter(is_active).count(),
        "price_item_count": PriceItem.objects.filter(is_active).count(),
        "staff_count": len(staff_profiles),
        "doctor_count": sum(staff.is_treating_doctor for staff in staff_profiles),
    }
