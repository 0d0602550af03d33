from wardbook.billing.views.price_items import PriceItemViewSet
from wardbook.core.routers import create_router

router = create_router()
router.register("price-items", PriceItemViewSet)

urlpatterns = router.urls
