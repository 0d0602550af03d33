"""Settings for development and tests: fakes in place of every service except PostgreSQL."""

import os

from config.common_settings import *
from config.common_settings import build_database_settings, env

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
