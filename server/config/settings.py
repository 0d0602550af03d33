"""Production settings. Every value without a default must be set in the environment."""

import os

from django.core.exceptions import ImproperlyConfigured

from config.common_settings import *
from config.common_settings import build_database_settings, env


def get_required_variable(name: str) -> str:
    # django-environ would read a secret that starts with "$" as the name of another variable.
    value = os.environ.get(name, "")
    if not value.strip():
        raise ImproperlyConfigured(f"Set the {name} environment variable.")
    return value


SECRET_KEY = get_required_variable("SECRET_KEY")
ALLOWED_HOSTS = [host.strip() for host in get_required_variable("ALLOWED_HOSTS").split(",")]
DATABASES = build_database_settings(get_required_variable("DATABASE_URL"))
REDIS_URL = get_required_variable("REDIS_URL")

KANNEL_SENDSMS_URL = env.str("KANNEL_SENDSMS_URL", default="")
OIDC_ISSUER = env.str("OIDC_ISSUER", default="")
if not KANNEL_SENDSMS_URL and not OIDC_ISSUER:
    raise ImproperlyConfigured("Set KANNEL_SENDSMS_URL or OIDC_ISSUER, so that users can sign in.")

if KANNEL_SENDSMS_URL:
    SMS_GATEWAY = "wardbook.accounts.sms.KannelSmsGateway"
    SMS_GATEWAY_OPTIONS = {
        "url": KANNEL_SENDSMS_URL,
        "username": get_required_variable("KANNEL_USERNAME"),
        "password": get_required_variable("KANNEL_PASSWORD"),
        "sender_id": get_required_variable("SMS_SENDER_ID"),
        "message_text": get_required_variable("SMS_MESSAGE_TEXT"),
        "entity_id": get_required_variable("SMS_DLT_ENTITY_ID"),
        "template_id": get_required_variable("SMS_DLT_TEMPLATE_ID"),
    }
    if "{code}" not in SMS_GATEWAY_OPTIONS["message_text"]:
        raise ImproperlyConfigured("SMS_MESSAGE_TEXT must contain the placeholder {code}.")

if OIDC_ISSUER:
    OIDC_RP_CLIENT_ID = get_required_variable("OIDC_CLIENT_ID")
    OIDC_RP_CLIENT_SECRET = get_required_variable("OIDC_CLIENT_SECRET")
    OIDC_OP_AUTHORIZATION_ENDPOINT = get_required_variable("OIDC_AUTHORIZATION_URL")
    OIDC_OP_TOKEN_ENDPOINT = get_required_variable("OIDC_TOKEN_URL")
    OIDC_OP_JWKS_ENDPOINT = get_required_variable("OIDC_JWKS_URL")

# Pub/sub groups live in the server process, so they neither expire nor vanish when Redis restarts.
CHANNEL_LAYERS = {
    "default": {
        "BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer",
        "CONFIG": {"hosts": [{"address": REDIS_URL, "health_check_interval": 15}]},
    }
}

CELERY_BROKER_URL = REDIS_URL

# Sets EMAIL_BACKEND, EMAIL_HOST, EMAIL_PORT, the credentials and the TLS mode.
vars().update(env.email_url("EMAIL_URL", default="smtp://localhost:25"))
DEFAULT_FROM_EMAIL = env.str("DEFAULT_FROM_EMAIL", default="Wardbook <wardbook@localhost>")
EMAIL_TIMEOUT = 30

SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")
SECURE_SSL_REDIRECT = True
SECURE_REDIRECT_EXEMPT = [r"^health$"]
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
SESSION_COOKIE_SECURE = True
CSRF_COOKIE_SECURE = True

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "redacted": {
            "class": "config.log_formatter.RedactingFormatter",
            "format": "%(asctime)s %(levelname)s %(request_id)s %(name)s %(message)s",
        }
    },
    "filters": {"request_id": {"()": "wardbook.core.request_ids.RequestIdFilter"}},
    "handlers": {
        "console": {
            "class": "logging.StreamHandler",
            "filters": ["request_id"],
            "formatter": "redacted",
        }
    },
    "root": {"handlers": ["console"], "level": "WARNING"},
    # These loggers come with handlers of their own, which would bypass the formatter.
    "loggers": {
        name: {"handlers": ["console"], "propagate": False}
        for name in ("django", "uvicorn", "uvicorn.access", "uvicorn.error")
    },
}
CELERY_WORKER_HIJACK_ROOT_LOGGER = False
