"""Prepares the development database and serves the API: `python -m dev.serve`."""

import argparse
import os
import signal
import sys
from tempfile import TemporaryDirectory

import django
import uvicorn
from django.conf import settings
from django.core.management import call_command

from config.common_settings import build_database_settings, env
from dev.database import create_database_if_missing, create_temporary_database
from dev.identity_provider.process import run_identity_provider


def prepare_database(*, with_demo_data: bool) -> None:
    django.setup()
    call_command("migrate", verbosity=0)
    if with_demo_data:
        # Models can be imported only after django.setup().
        from dev.demo.hospital import load_demo_hospital
        from dev.logins import print_test_logins

        load_demo_hospital()
        print_test_logins()


def serve_development_database(*, host: str, port: int, with_demo_data: bool) -> None:
    create_database_if_missing(settings.DATABASE_URL)
    prepare_database(with_demo_data=with_demo_data)
    uvicorn.run("config.asgi:application", host=host, port=port, lifespan="off", reload=True)


def serve_temporary_database(*, host: str, port: int, with_demo_data: bool) -> None:
    # SystemExit unwinds the stack, so the database is also dropped on SIGTERM.
    signal.signal(signal.SIGTERM, lambda *_: sys.exit())
    with (
        create_temporary_database(settings.DATABASE_URL) as database_url,
        TemporaryDirectory() as media_directory,
    ):
        settings.MEDIA_ROOT = media_directory
        settings.DATABASES = build_database_settings(database_url)
        prepare_database(with_demo_data=with_demo_data)
        uvicorn.run(
            "config.asgi:application",
            host=host,
            port=port,
            lifespan="off",
            log_level="warning",
            # With the default of 5 s, a busy test process reuses a connection that was just closed.
            timeout_keep_alive=600,
        )


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument(
        "--temporary", action="store_true", help="use a new database on loopback; drop it on exit"
    )
    parser.add_argument("--empty", action="store_true", help="do not load the demo hospital")
    arguments = parser.parse_args()
    os.environ["DJANGO_SETTINGS_MODULE"] = "dev.settings"
    serve = serve_temporary_database if arguments.temporary else serve_development_database
    host = "127.0.0.1" if arguments.temporary else env.str("BIND_ADDRESS", default="0.0.0.0")
    with run_identity_provider(host) as provider_port:
        os.environ["IDENTITY_PROVIDER_PORT"] = str(provider_port)
        serve(host=host, port=env.int("PORT", default=8000), with_demo_data=not arguments.empty)
