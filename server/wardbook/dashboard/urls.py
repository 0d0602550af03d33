from wardbook.core.routers import create_router
from wardbook.dashboard.views.dashboard import DashboardViewSet
from wardbook.dashboard.views.ward_charts import WardChartsViewSet

router = create_router()
router.register("facilities", DashboardViewSet, basename="dashboard")
router.register("wards", WardChartsViewSet, basename="ward-charts")
from wardbook.dashboard.views.timeline import TimelineViewSet

router = create_router()
router.register("facilities", DashboardViewSet, basename="dashboard")
router.register("visits", TimelineViewSet, basename="timeline")

urlpatterns = router.urls
