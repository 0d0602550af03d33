from django.urls import path

from wardbook.accounts import views

urlpatterns = [
    path("auth/otp/request", views.SendOtpView.as_view()),
    path("auth/otp/verify", views.VerifyOtpView.as_view()),
    path("auth/sso/start", views.StartSsoView.as_view()),
    path("auth/sso/callback", views.SsoCallbackView.as_view(), name="sso-callback"),
    path("auth/sso/exchange", views.ExchangeSsoCodeView.as_view()),
    path("auth/sso/link-mobile", views.LinkMobileView.as_view()),
    path("auth/logout", views.LogoutView.as_view()),
    path("me", views.CurrentUserView.as_view()),
]
