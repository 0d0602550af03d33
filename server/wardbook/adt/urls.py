from wardbook.adt.views.discharges import DischargeViewSet
from wardbook.core.routers import create_router

router = create_router()
router.register("visits", DischargeViewSet, basename="discharge")

urlpatterns = router.urls
