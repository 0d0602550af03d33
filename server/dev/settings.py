"""Settings for development and tests: fakes in place of every service except PostgreSQL."""

import os
from urllib.parse import urlsplit

from config.common_settings import *
from config.common_settings import build_database_settings, env
from dev.identity_provider import registration

SECRET_KEY = "development-only-secret-key-that-protects-nothing"
# Phones reach the server by the LAN address of the developer's machine.
ALLOWED_HOSTS = ["*"]
CORS_ALLOW_ALL_ORIGINS = True
ROOT_URLCONF = "dev.urls"

DATABASE_URL = env.str("DATABASE_URL", default="postgresql:///wardbook")
DATABASES = build_database_settings(DATABASE_URL)
# The process id lets several checkouts run their tests against one PostgreSQL server.
DATABASES["default"]["TEST"] = {"NAME": f"test_wardbook_{os.getpid()}"}

CHANNEL_LAYERS = {"default": {"BACKEND": "dev.channel_layer.ThreadSafeInMemoryChannelLayer"}}

CELERY_TASK_ALWAYS_EAGER = True
EMAIL_BACKEND = "django.core.mail.backends.console.EmailBackend"

SMS_GATEWAY = "dev.sms.FakeSmsGateway"
OTP_HOURLY_SEND_LIMIT_PER_MOBILE = 100
OTP_HOURLY_SEND_LIMIT_PER_ADDRESS = 10_000

# `dev.serve` starts the provider and sets this variable. Without it, single sign-on is off.
IDENTITY_PROVIDER_PORT = env.int("IDENTITY_PROVIDER_PORT", default=0)
# The phone opens the login page on the host through which it reaches the API.
API_HOST = urlsplit(env.str("EXPO_PUBLIC_API_URL", default="http://127.0.0.1")).hostname
OIDC_ISSUER = registration.ISSUER if IDENTITY_PROVIDER_PORT else ""
OIDC_RP_CLIENT_ID = registration.CLIENT_ID
OIDC_RP_CLIENT_SECRET = registration.CLIENT_SECRET
OIDC_OP_AUTHORIZATION_ENDPOINT = f"http://{API_HOST}:{IDENTITY_PROVIDER_PORT}/authorize"
OIDC_OP_TOKEN_ENDPOINT = f"http://127.0.0.1:{IDENTITY_PROVIDER_PORT}/token"
OIDC_OP_JWKS_ENDPOINT = f"http://127.0.0.1:{IDENTITY_PROVIDER_PORT}/jwks"
SSO_RETURN_URL_PATTERNS = [
    "wardbook://sign-in",
    r"exp://[\w.-]+(:\d+)?/--/sign-in",  # Expo Go
    r"http://(localhost|127\.0\.0\.1):\d+/sign-in",  # the browser preview
]
# The default policy would cut the preview's sign-in popup off from the window that opened it.
SECURE_CROSS_ORIGIN_OPENER_POLICY = None

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "handlers": {"console": {"class": "logging.StreamHandler"}},
    "root": {"handlers": ["console"], "level": "ERROR"},
    "loggers": {
        "django": {"level": "ERROR"},
        "dev": {"level": env.str("LOG_LEVEL", default="INFO")},
    },
}
