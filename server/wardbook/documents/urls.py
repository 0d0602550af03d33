from django.urls import path

from wardbook.core.routers import create_router
from wardbook.documents.views import DocumentViewSet, LogoViewSet

router = create_router()
router.register("visits", DocumentViewSet, basename="document")

urlpatterns = [
    path("logo", LogoViewSet.as_view({"get": "retrieve", "put": "update", "delete": "destroy"})),
    *router.urls,
]
