import re
from datetime import date
from typing import Any

from dateutil.relativedelta import relativedelta
from django.utils import timezone
from rest_framework import serializers

from wardbook.core.errors import InvalidFieldError
from wardbook.core.fields import MobileField, NameField, TextField
from wardbook.core.limits import MAX_IDENTIFIER_LENGTH, MAX_REASON_LENGTH
from wardbook.core.serializers import ClientIdSerializer
from wardbook.core.text import normalize_digits, remove_invisible_characters
from wardbook.facilities.scoping import ChartFieldsMixin
from wardbook.patients.age import AgeUnit
from wardbook.patients.models import Patient, Sex
from wardbook.patients.selectors import SearchMode
from wardbook.visits.models import Visit

MAX_AGE_YEARS = 125
ABHA_PATTERN = re.compile(r"[0-9]{14}")
ABHA_SEPARATOR_PATTERN = re.compile(r"[\s.\N{HYPHEN}-\N{EM DASH}-]")
DASH_PATTERN = re.compile(r"[\N{HYPHEN}-\N{EM DASH}]")


class AbhaField(TextField):
    default_error_messages = {"invalid_abha": "Expected a 14-digit ABHA number."}

    def to_internal_value(self, data: Any) -> str:
        text = remove_invisible_characters(super().to_internal_value(data))
        digits = ABHA_SEPARATOR_PATTERN.sub("", normalize_digits(text))
        return digits if ABHA_PATTERN.fullmatch(digits) else self.fail("invalid_abha")


class OrgPatientIdField(NameField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=MAX_IDENTIFIER_LENGTH, **kwargs)

    def to_internal_value(self, data: Any) -> str:
        return DASH_PATTERN.sub("-", normalize_digits(super().to_internal_value(data)))


class AgeSerializer(serializers.Serializer):
    value = serializers.IntegerField()
    unit = serializers.ChoiceField(AgeUnit.choices)


class PatientSummarySerializer(serializers.ModelSerializer):
    age = AgeSerializer()

    class Meta:
        model = Patient
        fields = read_only_fields = ("id", "name", "sex", "age", "org_patient_id")


class PatientVisitSerializer(ChartFieldsMixin, serializers.ModelSerializer):
    """A visit within its patient's record."""

    chart_fields = ("diagnosis",)

    bed_label = serializers.CharField(source="bed.label")
    ward_name = serializers.CharField(source="ward.name")
    primary_doctor_name = serializers.CharField(source="primary_doctor.name")
    diagnosis = serializers.CharField(required=False)

    class Meta:
        model = Visit
        fields = read_only_fields = (
            "id",
            "status",
            "bed_label",
            "ward_name",
            "primary_doctor_name",
            "admitted_at",
            "discharged_at",
            "discharge_type",
            "day_count",
            "diagnosis",
        )


class PatientSerializer(PatientSummarySerializer):
    """A patient's whole record, with the active visit if there is one."""

    is_deceased = serializers.BooleanField()
    active_visit = PatientVisitSerializer(allow_null=True, read_only=True)

    class Meta:
        model = Patient
        fields = read_only_fields = (
            *PatientSummarySerializer.Meta.fields,
            "facility_id",
            "dob",
            "age_years",
            "mobile",
            "abha",
            "address",
            "allergies",
            "is_incomplete",
            "is_deceased",
            "active_visit",
            "created_at",
        )


class UpdatePatientSerializer(serializers.Serializer):
    name = NameField()
    sex = serializers.ChoiceField(Sex.choices)
    dob = serializers.DateField(
        allow_null=True, required=False, help_text="Takes precedence over `age_years`."
    )
    age_years = serializers.IntegerField(
        min_value=0, max_value=MAX_AGE_YEARS, allow_null=True, required=False
    )
    mobile = MobileField(
        allow_null=True, help_text="Null for a patient who is unidentified or has no phone."
    )
    abha = AbhaField(allow_blank=True, allow_null=True, required=False)
    org_patient_id = OrgPatientIdField()
    address = TextField(max_length=MAX_REASON_LENGTH, allow_blank=True, required=False)
    allergies = TextField(max_length=MAX_REASON_LENGTH, allow_blank=True, required=False)
    allow_duplicate = serializers.BooleanField(
        required=False, help_text="Overrides the 409 `possible_duplicate`."
    )

    def validate_abha(self, abha: str | None) -> str | None:
        return abha or None

    def validate_dob(self, dob: date | None) -> date | None:
        today = timezone.localdate()
        if dob is not None and not today - relativedelta(years=MAX_AGE_YEARS) <= dob <= today:
            raise InvalidFieldError(
                "dob",
                "dob_out_of_range",
                f"dob must lie within the last {MAX_AGE_YEARS} years.",
                max_years=MAX_AGE_YEARS,
            )
        return dob


class RegisterPatientSerializer(ClientIdSerializer, UpdatePatientSerializer):
    org_patient_id = OrgPatientIdField(
        allow_blank=True, allow_null=True, required=False, help_text="Generated when empty."
    )


class SearchPatientsSerializer(serializers.Serializer):
    mode = serializers.ChoiceField(SearchMode.choices)
    query = NameField()

    def validate_query(self, query: str) -> str:
        """Normalize `query` as registration normalizes the field that `mode` names."""
        match self.initial_data.get("mode"):
            case SearchMode.MOBILE:
                return MobileField().to_internal_value(query)
            case SearchMode.ABHA:
                return AbhaField().to_internal_value(query)
            case SearchMode.PATIENT_ID:
                return OrgPatientIdField().to_internal_value(query)
        return query
