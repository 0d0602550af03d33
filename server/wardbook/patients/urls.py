from wardbook.core.routers import create_router
from wardbook.patients.views import PatientViewSet

router = create_router()
router.register("patients", PatientViewSet)

urlpatterns = router.urls
