from wardbook.core.routers import create_router
from wardbook.facilities.views import StaffViewSet, UserFacilityViewSet

router = create_router()
router.register("facilities", UserFacilityViewSet)
router.register("staff", StaffViewSet)

urlpatterns = router.urls
