"""Factories for set-up rows. Visits go through the real service, so their invariants hold."""

from datetime import date
from decimal import Decimal

import factory
from factory.django import DjangoModelFactory

from wardbook.accounts.models import Role, User
from wardbook.adt.services.admissions import admit_patient
from wardbook.billing.models import PriceItem
from wardbook.facilities.models import Facility, StaffProfile
from wardbook.ot_cases.models import OtRoom
from wardbook.patients.models import Patient
from wardbook.wards.models import Bed, Ward, WardType, WardTypeRate

PARENT_FACILITY = factory.SelfAttribute("..facility")


class UserFactory(DjangoModelFactory):
    class Meta:
        model = User

    mobile = factory.Sequence(lambda number: f"98{number:08d}")


class FacilityFactory(DjangoModelFactory):
    class Meta:
        model = Facility

    name = factory.Sequence(lambda number: f"Hospital {number}")
    type = "Hospital"
    city = "Pune"
    state = "Maharashtra"
    licence_no = "MH-1"
    created_by = factory.SubFactory(UserFactory)


class StaffFactory(DjangoModelFactory):
    class Meta:
        model = StaffProfile

    facility = factory.SubFactory(FacilityFactory)
    user = factory.SubFactory(UserFactory)
    name = factory.Sequence(lambda number: f"Staff member {number}")
    role = Role.STAFF


class WardTypeRateFactory(DjangoModelFactory):
    class Meta:
        model = WardTypeRate

    daily_rate = factory.SelfAttribute("ward_type.daily_rate")


class WardTypeFactory(DjangoModelFactory):
    class Meta:
        model = WardType
        skip_postgeneration_save = True

    facility = factory.SubFactory(FacilityFactory)
    name = factory.Sequence(lambda number: f"Ward type {number}")
    kind = "general"
    daily_rate = Decimal("1500.00")
    first_rate = factory.RelatedFactory(WardTypeRateFactory, "ward_type")


class WardFactory(DjangoModelFactory):
    class Meta:
        model = Ward

    facility = factory.SubFactory(FacilityFactory)
    ward_type = factory.SubFactory(WardTypeFactory, facility=PARENT_FACILITY)
    name = factory.Sequence(lambda number: f"Ward {number}")


class BedFactory(DjangoModelFactory):
    class Meta:
        model = Bed

    facility = factory.SubFactory(FacilityFactory)
    ward = factory.SubFactory(WardFactory, facility=PARENT_FACILITY)
    label = factory.Sequence(lambda number: f"B-{number}")


class PatientFactory(DjangoModelFactory):
    class Meta:
        model = Patient

    facility = factory.SubFactory(FacilityFactory)
    author = factory.SubFactory(StaffFactory, facility=PARENT_FACILITY)
    org_patient_id = factory.Sequence(lambda number: f"P{number:05d}")
    name = factory.Sequence(lambda number: f"Patient {number}")
    sex = "female"
    birth_date = date(1980, 1, 1)
    mobile = factory.Sequence(lambda number: f"97{number:08d}")


class PriceItemFactory(DjangoModelFactory):
    class Meta:
        model = PriceItem

    facility = factory.SubFactory(FacilityFactory)
    code = factory.Sequence(lambda number: f"ITEM{number}")
    name = factory.Sequence(lambda number: f"Item {number}")
    amount = Decimal("500.00")
    category = "other"


class OtRoomFactory(DjangoModelFactory):
    class Meta:
        model = OtRoom

    facility = factory.SubFactory(FacilityFactory)
    name = factory.Sequence(lambda number: f"OT {number}")
    hourly_rate = Decimal("3000.00")


def create_visit(doctor, *, patient=None, bed=None, **admission_options):
    """Admit a patient under `doctor`; the patient and the bed are new unless given."""
    return admit_patient(
        doctor,
        patient=patient or PatientFactory(facility=doctor.facility, author=doctor),
        bed=bed or BedFactory(facility=doctor.facility),
        primary_doctor=doctor,
        **admission_options,
    )
