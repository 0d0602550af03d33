from django.urls import path

from wardbook.core.views import HealthView

urlpatterns = [path("health", HealthView.as_view())]
