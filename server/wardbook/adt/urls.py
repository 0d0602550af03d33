from wardbook.adt.views.care_teams import CareTeamViewSet
from wardbook.adt.views.discharges import DischargeViewSet
from wardbook.adt.views.transfers import TransferViewSet
from wardbook.adt.views.visit_status import VisitStatusViewSet
from wardbook.core.routers import create_router

router = create_router()
router.register("visits", CareTeamViewSet, basename="care-team")
router.register("visits", DischargeViewSet, basename="discharge")
router.register("visits", VisitStatusViewSet, basename="visit-status")
router.register("transfers", TransferViewSet)

urlpatterns = router.urls
