from django.urls import include, path

from config.urls import handler400, handler404, handler500
from dev.views import get_latest_sms

__all__ = ["handler400", "handler404", "handler500", "urlpatterns"]

urlpatterns = [
    path("", include("config.urls")),
    path("dev/sms/latest", get_latest_sms),
]
