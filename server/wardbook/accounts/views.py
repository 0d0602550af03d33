from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.permissions import AllowAny, IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.throttling import BaseThrottle
from rest_framework.views import APIView

from wardbook.accounts.authentication import get_session
from wardbook.accounts.serializers import (
    OtpSentSerializer,
    SendOtpSerializer,
    TokenSerializer,
    UpdateUserSerializer,
    UserSerializer,
    VerifyOtpSerializer,
)
from wardbook.accounts.services.otp import RESEND_INTERVAL, send_code
from wardbook.accounts.services.sessions import revoke_session, sign_in_with_code
from wardbook.accounts.services.users import update_professional_profile
from wardbook.core.serializers import validate_input


class SendOtpView(APIView):
    authentication_classes = ()
    permission_classes = (AllowAny,)

    @extend_schema(request=SendOtpSerializer, responses=OtpSentSerializer)
    def post(self, request: Request) -> Response:
        body = validate_input(SendOtpSerializer, request.data)
        send_code(**body, client_address=str(BaseThrottle().get_ident(request)))
        return Response({"resend_after_seconds": RESEND_INTERVAL.seconds})


class VerifyOtpView(APIView):
    authentication_classes = ()
    permission_classes = (AllowAny,)

    @extend_schema(request=VerifyOtpSerializer, responses=TokenSerializer)
    def post(self, request: Request) -> Response:
        token = sign_in_with_code(**validate_input(VerifyOtpSerializer, request.data))
        return Response({"token": token})


class LogoutView(APIView):
    permission_classes = (IsAuthenticated,)

    @extend_schema(request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        revoke_session(get_session(request))
        return Response(status=status.HTTP_204_NO_CONTENT)


class CurrentUserView(APIView):
    permission_classes = (IsAuthenticated,)

    @extend_schema(responses=UserSerializer)
    def get(self, request: Request) -> Response:
        return Response(UserSerializer(request.user).data)

    @extend_schema(request=UpdateUserSerializer, responses=UserSerializer)
    def patch(self, request: Request) -> Response:
        user = get_session(request).user
        changes = validate_input(UpdateUserSerializer, request.data, partial=True)
        update_professional_profile(user, **changes)
        return Response(UserSerializer(user).data)
