from urllib.parse import urlsplit

from django.http import HttpResponseRedirect
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.permissions import AllowAny, IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.reverse import reverse
from rest_framework.throttling import BaseThrottle
from rest_framework.views import APIView

from wardbook.accounts.authentication import get_session
from wardbook.accounts.serializers import (
    ExchangeSsoCodeSerializer,
    OtpSentSerializer,
    SendOtpSerializer,
    SsoCallbackSerializer,
    SsoStartedSerializer,
    StartSsoSerializer,
    TokenSerializer,
    UpdateUserSerializer,
    UserSerializer,
    VerifyOtpSerializer,
)
from wardbook.accounts.services import sso
from wardbook.accounts.services.otp import RESEND_INTERVAL, send_code
from wardbook.accounts.services.sessions import revoke_session, sign_in_with_code
from wardbook.accounts.services.users import link_mobile, update_professional_profile
from wardbook.core.serializers import validate_input
from wardbook.facilities.permissions import HasAccountAccess


class SignInView(APIView):
    authentication_classes = ()
    permission_classes = (AllowAny,)


class DeepLinkRedirect(HttpResponseRedirect):
    def __init__(self, url: str) -> None:
        # StartSsoSerializer has checked the URL, scheme included, against the allowlist.
        self.allowed_schemes = [urlsplit(url).scheme]
        super().__init__(url)


def get_client_address(request: Request) -> str:
    return str(BaseThrottle().get_ident(request))


def get_callback_url(request: Request) -> str:
    return reverse("sso-callback", request=request)


class SendOtpView(SignInView):
    @extend_schema(request=SendOtpSerializer, responses=OtpSentSerializer)
    def post(self, request: Request) -> Response:
        body = validate_input(SendOtpSerializer, request.data)
        send_code(**body, client_address=get_client_address(request))
        return Response({"resend_after_seconds": RESEND_INTERVAL.seconds})


class VerifyOtpView(SignInView):
    @extend_schema(request=VerifyOtpSerializer, responses=TokenSerializer)
    def post(self, request: Request) -> Response:
        token = sign_in_with_code(**validate_input(VerifyOtpSerializer, request.data))
        return Response({"token": token})


class StartSsoView(SignInView):
    @extend_schema(request=StartSsoSerializer, responses=SsoStartedSerializer)
    def post(self, request: Request) -> Response:
        authorization_url = sso.start_attempt(
            **validate_input(StartSsoSerializer, request.data),
            callback_url=get_callback_url(request),
            client_address=get_client_address(request),
        )
        return Response({"authorization_url": authorization_url})


class SsoCallbackView(SignInView):
    @extend_schema(parameters=[SsoCallbackSerializer], responses={302: None})
    def get(self, request: Request) -> HttpResponseRedirect:
        query = validate_input(SsoCallbackSerializer, request.query_params.dict())
        deep_link = sso.handle_provider_callback(**query, callback_url=get_callback_url(request))
        return DeepLinkRedirect(deep_link)


class ExchangeSsoCodeView(SignInView):
    @extend_schema(request=ExchangeSsoCodeSerializer, responses=TokenSerializer)
    def post(self, request: Request) -> Response:
        body = validate_input(ExchangeSsoCodeSerializer, request.data)
        return Response({"token": sso.exchange_deep_link_code(**body)})


class LinkMobileView(APIView):
    permission_classes = (HasAccountAccess,)

    @extend_schema(request=VerifyOtpSerializer, responses=TokenSerializer)
    def post(self, request: Request) -> Response:
        body = validate_input(VerifyOtpSerializer, request.data)
        return Response({"token": link_mobile(get_session(request).user, **body)})


class LogoutView(APIView):
    permission_classes = (IsAuthenticated,)

    @extend_schema(request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        revoke_session(get_session(request))
        return Response(status=status.HTTP_204_NO_CONTENT)


class CurrentUserView(APIView):
    permission_classes = (HasAccountAccess,)

    @extend_schema(responses=UserSerializer)
    def get(self, request: Request) -> Response:
        return Response(UserSerializer(request.user).data)

    @extend_schema(request=UpdateUserSerializer, responses=UserSerializer)
    def patch(self, request: Request) -> Response:
        user = get_session(request).user
        changes = validate_input(UpdateUserSerializer, request.data, partial=True)
        update_professional_profile(user, **changes)
        return Response(UserSerializer(user).data)
