from wardbook.audit.views import AuditEventViewSet
from wardbook.core.routers import create_router

router = create_router()
router.register("audit-events", AuditEventViewSet)

urlpatterns = router.urls
