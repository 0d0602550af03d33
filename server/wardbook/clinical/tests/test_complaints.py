import pytest

from testing.api import create_client, get_error, get_field_error_codes
from wardbook.adt.services.discharges import discharge_patient


def post_complaint(staff, visit, **body):
    return create_client(staff).post(f"/visits/{visit.id}/complaints", {"text": "Cough", **body})


def test_onset_can_be_today(nurse, visit):
    assert post_complaint(nurse, visit, onset="2027-03-02").json()["onset"] == "2027-03-02"


@pytest.mark.parametrize("onset", ["2027-03-03", "0001-01-01"])
def test_onset_in_the_future_or_before_birth_is_rejected(nurse, visit, onset):
    response = post_complaint(nurse, visit, onset=onset)

    assert get_field_error_codes(response) == {"onset": "onset_out_of_range"}


def test_discharged_visit_takes_no_complaint(doctor, visit):
    discharge_patient(doctor, visit.id, discharge_type="routine")

    assert get_error(post_complaint(doctor, visit)) == (409, "invalid_state")
