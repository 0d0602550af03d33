from django.urls import include, path

urlpatterns = [
    path("", include("wardbook.core.urls")),
    path("", include("wardbook.accounts.urls")),
    path("", include("wardbook.audit.urls")),
    path("", include("wardbook.facilities.urls")),
    path("", include("wardbook.wards.urls")),
    path("", include("wardbook.patients.urls")),
    path("", include("wardbook.visits.urls")),
    path("", include("wardbook.clinical.urls")),
    path("", include("wardbook.billing.urls")),
    path("", include("wardbook.ot_cases.urls")),
    path("", include("wardbook.adt.urls")),
    path("", include("wardbook.dashboard.urls")),
    path("", include("wardbook.reports.urls")),
    path("", include("wardbook.documents.urls")),
]

handler400 = "wardbook.core.error_handlers.handle_bad_request"
handler404 = "wardbook.core.error_handlers.handle_not_found"
handler500 = "wardbook.core.error_handlers.handle_server_error"
