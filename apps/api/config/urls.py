from django.urls import include, path

from core.health import HealthView

urlpatterns = [
    path("", include("shares.urls")),
    path("", include("accounts.urls")),
    path("", include("exports.urls")),
    path("health", HealthView.as_view()),
]

handler400 = "core.error_handlers.handle_bad_request"
handler404 = "core.error_handlers.handle_not_found"
handler500 = "core.error_handlers.handle_server_error"
