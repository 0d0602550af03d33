from wardbook.core.routers import create_router
from wardbook.visits.views import VisitViewSet

router = create_router()
router.register("visits", VisitViewSet)

urlpatterns = router.urls
