from wardbook.core.routers import create_router
from wardbook.reports.views import ReportViewSet

router = create_router()
router.register("reports", ReportViewSet, basename="report")

urlpatterns = router.urls
