from wardbook.core.routers import create_router
from wardbook.dashboard.views.dashboard import DashboardViewSet

router = create_router()
router.register("facilities", DashboardViewSet, basename="dashboard")

urlpatterns = router.urls
