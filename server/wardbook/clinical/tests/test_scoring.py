from datetime import date

import pytest

from testing.charts import patch_visit, post_complete_vitals, post_vitals
from testing.factories import PatientFactory, create_visit
from testing.times import parse_ist

# Each band is (lowest value, highest value, score).
BANDS_BY_MEASUREMENT = {
    "resp_rate": [(4, 8, 3), (9, 11, 1), (12, 20, 0), (21, 24, 2), (25, 60, 3)],
    "spo2": [(50, 91, 3), (92, 93, 2), (94, 95, 1), (96, 100, 0)],
    "sys_bp": [(50, 90, 3), (91, 100, 2), (101, 110, 1), (111, 219, 0), (220, 260, 3)],
    "pulse": [(20, 40, 3), (41, 50, 1), (51, 90, 0), (91, 110, 1), (111, 130, 2), (131, 250, 3)],
    "temp_c": [(30, 35.0, 3), (35.1, 36.0, 1), (36.1, 38.0, 0), (38.1, 39.0, 1), (39.1, 43, 2)],
}
SCALE_2_LOW_BANDS = [(50, 83, 3), (84, 85, 2), (86, 87, 1), (88, 92, 0)]
SCALE_2_AIR_BANDS = [*SCALE_2_LOW_BANDS, (93, 100, 0)]
SCALE_2_OXYGEN_BANDS = [*SCALE_2_LOW_BANDS, (93, 94, 1), (95, 96, 2), (97, 100, 3)]
OXYGEN_SCORE = 2


def list_edges(bands):
    return [(value, score) for lowest, highest, score in bands for value in (lowest, highest)]


def admit_patient_born_on(doctor, birth_date):
    patient = PatientFactory(facility=doctor.facility, birth_date=birth_date)
    return create_visit(doctor, patient=patient)


def score_edges(staff, visit, name, bands, **other_values):
    return [
        (
            value,
            post_complete_vitals(staff, visit, **{name: value}, **other_values).json()[
                "news2_score"
            ],
        )
        for value, _ in list_edges(bands)
    ]


@pytest.mark.parametrize(("name", "bands"), BANDS_BY_MEASUREMENT.items())
def test_score_at_both_edges_of_every_band(nurse, visit, name, bands):
    assert score_edges(nurse, visit, name, bands) == list_edges(bands)


def test_scale_2_score_on_air_at_both_edges_of_every_band(doctor, visit):
    patch_visit(doctor, visit, spo2_scale=2)

    assert score_edges(doctor, visit, "spo2", SCALE_2_AIR_BANDS) == list_edges(SCALE_2_AIR_BANDS)


def test_scale_2_score_on_oxygen_at_both_edges_of_every_band(doctor, visit):
    patch_visit(doctor, visit, spo2_scale=2)

    scores = score_edges(doctor, visit, "spo2", SCALE_2_OXYGEN_BANDS, is_on_oxygen=True)

    assert scores == [
        (spo2, score + OXYGEN_SCORE) for spo2, score in list_edges(SCALE_2_OXYGEN_BANDS)
    ]


@pytest.mark.parametrize("level", ["confused", "voice", "pain", "unresponsive"])
def test_any_level_other_than_alert_scores_3(nurse, visit, level):
    assert post_complete_vitals(nurse, visit, consciousness_level=level).json()["news2_score"] == 3


@pytest.mark.parametrize(("temp_c", "expected_score"), [("38.04", 0), ("38.05", 1), ("35.05", 1)])
def test_temperature_is_rounded_to_a_tenth_first(nurse, visit, temp_c, expected_score):
    assert post_complete_vitals(nurse, visit, temp_c=temp_c).json()["news2_score"] == expected_score


@pytest.mark.parametrize(
    ("values", "expected_score", "expected_risk"),
    [
        ({}, 0, "low"),
        ({"is_on_oxygen": True, "pulse": 111}, 4, "low"),
        ({"resp_rate": 25}, 3, "low_medium"),
        ({"resp_rate": 25, "pulse": 91}, 4, "low_medium"),
        ({"is_on_oxygen": True, "pulse": 111, "spo2": 95}, 5, "medium"),
        ({"resp_rate": 25, "pulse": 131}, 6, "medium"),
        ({"resp_rate": 25, "pulse": 131, "spo2": 95}, 7, "high"),
    ],
)
def test_risk_band(nurse, visit, values, expected_score, expected_risk):
    entry = post_complete_vitals(nurse, visit, **values).json()

    assert (entry["news2_score"], entry["news2_risk"]) == (expected_score, expected_risk)


def test_incomplete_entry_has_no_score_and_names_what_is_missing(nurse, visit):
    entry = post_complete_vitals(nurse, visit, temp_c=None, is_on_oxygen=None).json()

    assert (entry["news2_score"], entry["news2_missing"]) == (None, ["temp_c", "is_on_oxygen"])


@pytest.mark.parametrize(
    ("birth_date", "expected_score"), [(date(2011, 3, 2), 0), (date(2011, 3, 3), None)]
)
def test_scoring_starts_on_the_16th_birthday(doctor, time_machine, birth_date, expected_score):
    time_machine.move_to(parse_ist("2027-03-02 00:30"))
    young_visit = admit_patient_born_on(doctor, birth_date)

    assert post_complete_vitals(doctor, young_visit).json()["news2_score"] == expected_score


@pytest.mark.parametrize(
    ("values", "expected_flags"),
    [
        ({"spo2": 91}, {"spo2": "red"}),
        ({"spo2": 92}, {"spo2": "amber"}),
        ({"spo2": 94}, {}),
        ({"pulse": 120}, {"pulse": "amber"}),
        ({"pulse": 121}, {"pulse": "red"}),
        ({"resp_rate": 25, "temp_c": 39.1}, {"resp_rate": "red", "temp_c": "amber"}),
    ],
)
def test_flags_of_an_adult(nurse, visit, values, expected_flags):
    assert post_vitals(nurse, visit, **values).json()["flags"] == expected_flags


def test_child_is_flagged_only_for_spo2_and_pulse(doctor):
    child_visit = admit_patient_born_on(doctor, date(2026, 1, 1))

    entry = post_vitals(doctor, child_visit, spo2=91, pulse=121, resp_rate=30, temp_c=39.5).json()

    assert entry["flags"] == {"spo2": "red", "pulse": "red"}


def test_spo2_under_92_is_red_on_scale_2(doctor, visit):
    patch_visit(doctor, visit, spo2_scale=2)

    assert post_vitals(doctor, visit, spo2=90).json()["flags"] == {"spo2": "red"}
