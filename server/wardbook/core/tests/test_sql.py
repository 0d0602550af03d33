from django.forms import model_to_dict
from django.utils import timezone

from testing.factories import create_visit
from wardbook.clinical.models import LatestVitals
from wardbook.core.sql import JoinQuery
from wardbook.visits.models import Visit

QUERY = JoinQuery(
    {"visit": Visit, "vitals": LatestVitals},
    "FROM visits_visit AS visit LEFT JOIN clinical_latestvitals AS vitals ON visit_id = visit.id",
)


def test_instances_have_the_values_that_the_orm_loads(doctor):
    LatestVitals.objects.create(
        visit=create_visit(doctor), taken_at=timezone.now(), temp_c="39.5", flags={"pulse": "red"}
    )

    [[visit, vitals]] = QUERY.fetch_rows()

    assert model_to_dict(visit) == model_to_dict(Visit.objects.get())
    assert model_to_dict(vitals) == model_to_dict(LatestVitals.objects.get())


def test_a_left_join_without_a_match_gives_none(doctor):
    visit = create_visit(doctor)

    assert QUERY.fetch_rows() == [[visit, None]]
