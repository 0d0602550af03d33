import pytest

from testing.api import create_client, get_error, get_field_error_codes
from testing.factories import create_visit
from testing.times import parse_ist
from wardbook.adt.services.discharges import discharge_patient


def post_note(staff, visit, **overrides):
    body = {"kind": "progress", "text": "Pain in the left knee", **overrides}
    return create_client(staff).post(f"/visits/{visit.id}/notes", body)


def patch_note(staff, note, **body):
    return create_client(staff).patch(f"/visits/{note['visit_id']}/notes/{note['id']}", body)


def test_edit_keeps_the_earlier_text(nurse, visit):
    note = post_note(nurse, visit, text="Left knee").json()

    edited_note = patch_note(nurse, note, text="Right knee").json()

    assert edited_note["text"] == "Right knee"
    assert [revision["text"] for revision in edited_note["revisions"]] == ["Left knee"]


def test_repeated_edit_adds_no_second_revision(nurse, visit):
    note = post_note(nurse, visit).json()
    patch_note(nurse, note, text="Right knee")

    assert len(patch_note(nurse, note, text="Right knee").json()["revisions"]) == 1


@pytest.mark.parametrize(
    ("written_at", "expected_result"),
    [("2027-03-02 11:30", (200, None)), ("2027-03-02 11:29", (409, "note_edit_expired"))],
)
def test_edit_window_runs_from_the_time_written(nurse, visit, written_at, expected_result):
    note = post_note(nurse, visit, written_at=parse_ist(written_at)).json()

    assert get_error(patch_note(nurse, note, text="Right knee")) == expected_result


def test_only_the_author_can_edit(doctor, nurse, visit):
    note = post_note(nurse, visit).json()

    assert get_error(patch_note(doctor, note, text="Right knee")) == (403, "not_note_author")


def test_edit_requires_text(nurse, visit):
    note = post_note(nurse, visit).json()

    assert get_field_error_codes(patch_note(nurse, note)) == {"text": "required"}


def test_correction_points_to_the_unchanged_original(doctor, nurse, visit):
    original = post_note(nurse, visit, written_at=parse_ist("2027-03-02 09:00")).json()
    post_note(doctor, visit, text="It is the right knee", corrects_note_id=original["id"])

    correction, stored_original = (
        create_client(nurse).get(f"/visits/{visit.id}/notes").json()["results"]
    )

    assert (correction["corrects_note_id"], stored_original) == (original["id"], original)


def test_correction_cannot_point_to_a_note_of_another_visit(doctor, visit):
    other_note = post_note(doctor, create_visit(doctor)).json()

    response = post_note(doctor, visit, corrects_note_id=other_note["id"])

    assert get_field_error_codes(response) == {"corrects_note_id": "does_not_exist"}


def test_note_synced_after_a_discharge_is_stored(doctor, nurse, visit):
    discharge_patient(doctor, visit.id, discharge_type="routine")

    assert post_note(nurse, visit, written_at=parse_ist("2027-03-02 11:00")).status_code == 201


@pytest.mark.parametrize(
    ("overrides", "expected_codes"),
    [
        ({"text": " \n "}, {"text": "blank"}),
        ({"text": "\u200e\n"}, {"text": "blank"}),
        ({"text": "x" * 10_001}, {"text": "max_length"}),
        ({"kind": "unknown"}, {"kind": "invalid_choice"}),
        ({"written_at": parse_ist("2027-03-02 12:06")}, {"written_at": "time_in_future"}),
    ],
)
def test_invalid_note_names_the_cause(nurse, visit, overrides, expected_codes):
    assert get_field_error_codes(post_note(nurse, visit, **overrides)) == expected_codes
