from wardbook.core.routers import create_router
from wardbook.wards.views import BedViewSet, WardTypeViewSet, WardViewSet

router = create_router()
router.register("ward-types", WardTypeViewSet)
router.register("wards", WardViewSet)
router.register("beds", BedViewSet)

urlpatterns = router.urls
