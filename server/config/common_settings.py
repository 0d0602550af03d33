"""Settings shared by `config.settings` (production) and `dev.settings`."""

from datetime import timedelta
from pathlib import Path
from typing import Any

import environ

env = environ.Env()
BASE_DIR = Path(__file__).resolve().parent.parent

INSTALLED_APPS = [
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.postgres",
    "corsheaders",
    "django_filters",
    "drf_spectacular",
    "rest_framework",
    "wardbook.core",
    "wardbook.accounts",
    "wardbook.audit",
    "wardbook.facilities",
    "wardbook.wards",
    "wardbook.patients",
    "wardbook.visits",
    "wardbook.clinical",
    "wardbook.billing",
    "wardbook.ot_cases",
    "wardbook.adt",
    "wardbook.dashboard",
    "wardbook.reports",
    "wardbook.documents",
]

MIDDLEWARE = [
    "wardbook.core.request_ids.RequestIdMiddleware",
    "django.middleware.security.SecurityMiddleware",
    "corsheaders.middleware.CorsMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
    "wardbook.core.middleware.NoStoreMiddleware",
]

ROOT_URLCONF = "config.urls"
APPEND_SLASH = False
AUTH_USER_MODEL = "accounts.User"
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"
TEMPLATES = [{"BACKEND": "django.template.backends.django.DjangoTemplates", "APP_DIRS": True}]
MEDIA_ROOT = env.str("MEDIA_ROOT", default=str(BASE_DIR / "media"))

TIME_ZONE = "Asia/Kolkata"
USE_I18N = False

DATABASE_CONNECT_TIMEOUT_SECONDS = 5
DATA_UPLOAD_MAX_MEMORY_SIZE = 256 * 1024

CORS_ALLOWED_ORIGINS = env.list("CORS_ALLOWED_ORIGINS", default=[])
CORS_ALLOW_HEADERS = ["authorization", "content-type", "x-facility-id"]
CORS_EXPOSE_HEADERS = ["date"]

OTP_HOURLY_SEND_LIMIT_PER_MOBILE = 10
OTP_HOURLY_SEND_LIMIT_PER_ADDRESS = 600
SSO_HOURLY_START_LIMIT_PER_ADDRESS = 600

# An empty SMS_GATEWAY or OIDC_ISSUER turns that way of signing in off.
SMS_GATEWAY = ""
SMS_GATEWAY_OPTIONS: dict[str, str] = {}
OIDC_ISSUER = ""
OIDC_RP_SIGN_ALGO = env.str("OIDC_SIGNING_ALGORITHM", default="RS256")
OIDC_TOKEN_USE_BASIC_AUTH = env.bool("OIDC_USE_BASIC_AUTH", default=False)
OIDC_TIMEOUT = 5
# mozilla-django-oidc requires this setting. Wardbook reads its claims from the ID token.
OIDC_OP_USER_ENDPOINT = None
SSO_RETURN_URL_PATTERNS = ["wardbook://sign-in"]

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["wardbook.facilities.authentication.FacilityAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["wardbook.facilities.permissions.HasFacilityPermission"],
    "DEFAULT_PARSER_CLASSES": ["wardbook.core.parsers.DepthLimitedJsonParser"],
    "DEFAULT_RENDERER_CLASSES": ["wardbook.core.renderers.OrjsonRenderer"],
    "DEFAULT_FILTER_BACKENDS": ["django_filters.rest_framework.DjangoFilterBackend"],
    "DEFAULT_PAGINATION_CLASS": "wardbook.core.pagination.OffsetPagination",
    "DEFAULT_SCHEMA_CLASS": "wardbook.core.openapi.WardbookSchema",
    "DEFAULT_METADATA_CLASS": None,
    "EXCEPTION_HANDLER": "wardbook.core.error_handlers.handle_api_exception",
    # Without a number here, DRF trusts the X-Forwarded-For header that the client sends.
    "NUM_PROXIES": env.int("NUM_PROXIES", default=0),
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
    "URL_FORMAT_OVERRIDE": None,
}

SIMPLE_JWT = {"ACCESS_TOKEN_LIFETIME": timedelta(hours=24)}

SPECTACULAR_SETTINGS = {
    "TITLE": "Wardbook API",
    "VERSION": "0.1.0",
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    # Enums stay inline, so the many fields named `status` and `kind` need no name overrides.
    "POSTPROCESSING_HOOKS": ["drf_spectacular.hooks.postprocess_schema_enum_id_removal"],
}


def build_database_settings(database_url: str) -> dict[str, Any]:
    """Return `DATABASES` with the pool that Django needs under ASGI, unless its size is 0."""
    database = env.db_url_config(database_url)
    options = database.setdefault("OPTIONS", {})
    options.setdefault("connect_timeout", DATABASE_CONNECT_TIMEOUT_SECONDS)
    # Most queries take longer to plan than to run, so psycopg prepares those that repeat.
    options |= {"server_side_binding": True, "prepare_threshold": 1}
    pool_size = env.int("DATABASE_POOL_SIZE", default=10)
    if pool_size:
        options["pool"] = {
            "min_size": 1,
            "max_size": pool_size,
            # The delay between attempts doubles up to this limit. With the default of 300 s, the
            # pool can stay empty for two minutes after PostgreSQL has returned.
            "reconnect_timeout": DATABASE_CONNECT_TIMEOUT_SECONDS,
        }
    else:
        database["CONN_MAX_AGE"] = None
    # With TIME_ZONE, times that bypass a serializer field have the same offset as all others.
    return {"default": {**database, "CONN_HEALTH_CHECKS": True, "TIME_ZONE": TIME_ZONE}}
