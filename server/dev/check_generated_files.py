"""Fails if a migration is missing or `openapi.yaml` is outdated."""

import io
import os
import sys

import django
from django.conf import settings
from django.core.management import call_command

from config.common_settings import BASE_DIR

if __name__ == "__main__":
    os.environ["DJANGO_SETTINGS_MODULE"] = "dev.settings"
    # makemigrations reads the migration history, and the development database may not exist.
    settings.DATABASES["default"].update(NAME="postgres", OPTIONS={})
    django.setup()
    call_command("makemigrations", check=True)

    schema = io.StringIO()
    call_command("spectacular", validate=True, fail_on_warn=True, stdout=schema)
    if schema.getvalue() != (BASE_DIR / "openapi.yaml").read_text(encoding="utf-8"):
        sys.exit("server/openapi.yaml is outdated. Run `npm run generate:api`.")
