from wardbook.core.routers import create_router
from wardbook.dashboard.views.dashboard import DashboardViewSet
from wardbook.dashboard.views.timeline import TimelineViewSet
from wardbook.dashboard.views.ward_charts import WardChartsViewSet

router = create_router()
router.register("facilities", DashboardViewSet, basename="dashboard")
router.register("wards", WardChartsViewSet, basename="ward-charts")
router.register("visits", TimelineViewSet, basename="timeline")

urlpatterns = router.urls
