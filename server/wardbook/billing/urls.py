from wardbook.billing.views.charges import ChargeLineViewSet, VisitChargeViewSet
from wardbook.billing.views.price_items import PriceItemViewSet
from wardbook.core.routers import create_router

router = create_router()
router.register("price-items", PriceItemViewSet)
router.register("visits", VisitChargeViewSet, basename="visit-charge")
router.register("charges", ChargeLineViewSet)

urlpatterns = router.urls
