"""Prints a free port, then serves the provider on it until standard input is closed."""

import sys
import threading
from contextlib import suppress
from pathlib import Path
from tempfile import TemporaryDirectory

import django
from cryptography.hazmat.primitives.asymmetric import rsa
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat
from django.conf import settings
from django.core.management import call_command
from django.core.servers.basehttp import ThreadedWSGIServer, WSGIRequestHandler
from django.core.wsgi import get_wsgi_application

from dev.identity_provider import registration


def configure_django(database_path: Path) -> None:
    signing_key = rsa.generate_private_key(public_exponent=65537, key_size=2048)
    signing_key_pem = signing_key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())
    settings.configure(
        SECRET_KEY="development-only-secret-key-that-protects-nothing",
        ALLOWED_HOSTS=["*"],
        ROOT_URLCONF="dev.identity_provider.views",
        INSTALLED_APPS=[
            "django.contrib.auth",
            "django.contrib.contenttypes",
            "oauth2_provider",
            "dev.identity_provider",
        ],
        DATABASES={
            "default": {
                "ENGINE": "django.db.backends.sqlite3",
                "NAME": database_path,
                "OPTIONS": {"transaction_mode": "IMMEDIATE"},
            }
        },
        # The database is new on every start, so its tables are created without migrations.
        MIGRATION_MODULES=dict.fromkeys(["auth", "contenttypes", "oauth2_provider"]),
        TEMPLATES=[
            {"BACKEND": "django.template.backends.django.DjangoTemplates", "APP_DIRS": True}
        ],
        LOGGING={
            "version": 1,
            "handlers": {"console": {"class": "logging.StreamHandler", "level": "ERROR"}},
            "loggers": {"django.request": {"handlers": ["console"]}},
        },
        OAUTH2_PROVIDER={
            "OAUTH2_VALIDATOR_CLASS": "dev.identity_provider.validator.RequestValidator",
            "OIDC_ENABLED": True,
            "OIDC_ISS_ENDPOINT": registration.ISSUER,
            "OIDC_RSA_PRIVATE_KEY": signing_key_pem.decode(),
            "PKCE_REQUIRED": True,
            "SCOPES": {"openid": "Identity", "profile": "Name"},
        },
    )
    django.setup()


def register_clients() -> None:
    # Models can be imported only after django.setup().
    from oauth2_provider.models import Application

    for client_id in (registration.CLIENT_ID, registration.OTHER_CLIENT_ID):
        Application.objects.create(
            client_id=client_id,
            client_secret=registration.CLIENT_SECRET,
            hash_client_secret=False,
            client_type=Application.CLIENT_CONFIDENTIAL,
            authorization_grant_type=Application.GRANT_AUTHORIZATION_CODE,
            algorithm=Application.RS256_ALGORITHM,
        )


def serve_provider(host: str) -> None:
    server = ThreadedWSGIServer((host, 0), WSGIRequestHandler)
    print(server.server_port, flush=True)
    with TemporaryDirectory() as database_directory, suppress(KeyboardInterrupt):
        configure_django(Path(database_directory, "provider.sqlite3"))
        call_command("migrate", run_syncdb=True, verbosity=0)
        register_clients()
        server.set_app(get_wsgi_application())
        threading.Thread(target=server.serve_forever, daemon=True).start()
        # The pipe also closes when the parent process is killed.
        sys.stdin.read()


if __name__ == "__main__":
    serve_provider(host=sys.argv[1])
