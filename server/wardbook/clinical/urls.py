from wardbook.clinical.views import ClinicalNoteViewSet, ComplaintViewSet, VitalsViewSet
from wardbook.core.routers import create_router

router = create_router()
router.register("visits/<uuid:visit_id>/vitals", VitalsViewSet)
router.register("visits/<uuid:visit_id>/complaints", ComplaintViewSet)
router.register("visits/<uuid:visit_id>/notes", ClinicalNoteViewSet)

urlpatterns = router.urls
