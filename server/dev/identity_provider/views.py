from django.contrib.auth.models import User
from django.http import HttpRequest, HttpResponse, HttpResponseRedirect
from django.shortcuts import render
from django.urls import path
from django.views import View
from oauth2_provider.exceptions import OAuthToolkitError
from oauth2_provider.views import JwksInfoView, TokenView
from oauth2_provider.views.mixins import OAuthLibMixin

from dev.identity_provider.registration import DEMO_DOCTOR_SUBJECT


class LoginView(OAuthLibMixin, View):
    """The authorization endpoint. It accepts any username and asks for no password."""

    def get(self, request: HttpRequest) -> HttpResponse:
        self.validate_authorization_request(request)
        return render(request, "login.html", {"demo_username": DEMO_DOCTOR_SUBJECT})

    def post(self, request: HttpRequest) -> HttpResponse:
        scopes, credentials = self.validate_authorization_request(request)
        username = request.POST.get("username", "")
        profile = {
            "first_name": username.replace(".", " ").title(),
            "email": request.POST.get("email", ""),
        }
        user, _ = User.objects.get_or_create(username=username, defaults=profile)
        # mypy types `request.user` as Wardbook's user model.
        request.user = user  # type: ignore[assignment]
        try:
            callback_url, *_ = self.create_authorization_response(
                request, " ".join(scopes), credentials, allow="refuse" not in request.POST
            )
        except OAuthToolkitError as error:
            callback_url = self.error_response(error)[1]["url"]
        return HttpResponseRedirect(callback_url)


urlpatterns = [
    path("authorize", LoginView.as_view()),
    path("token", TokenView.as_view()),
    path("jwks", JwksInfoView.as_view()),
]
