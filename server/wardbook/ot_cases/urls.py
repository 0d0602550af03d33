from wardbook.core.routers import create_router
from wardbook.ot_cases.views import OtCaseViewSet, OtRoomViewSet

router = create_router()
router.register("ot-rooms", OtRoomViewSet)
router.register("ot-cases", OtCaseViewSet)

urlpatterns = router.urls
