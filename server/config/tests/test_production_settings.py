"""Each test loads `config.settings` from environment variables alone. None opens a connection."""

import os
import runpy
import subprocess
import sys
from unittest.mock import patch

import pytest
from django.conf import settings
from django.core.exceptions import ImproperlyConfigured

BASE_VARIABLES = {
    "SECRET_KEY": "$test-only-0123456789-abcdefghijklmnopqrstuvwxyz-ABCDEFGHIJ",
    "ALLOWED_HOSTS": "localhost",
    "DATABASE_URL": "postgresql:///unused",
    "REDIS_URL": "redis://127.0.0.1:1",
}
SMS_VARIABLES = {
    "KANNEL_SENDSMS_URL": "http://127.0.0.1:1/cgi-bin/sendsms",
    "KANNEL_USERNAME": "wardbook",
    "KANNEL_PASSWORD": "password",
    "SMS_SENDER_ID": "LOTUSV",
    "SMS_MESSAGE_TEXT": "{code} is your Wardbook code.",
    "SMS_DLT_ENTITY_ID": "1101",
    "SMS_DLT_TEMPLATE_ID": "1107",
}
SSO_VARIABLES = {
    "OIDC_ISSUER": "https://127.0.0.1:1",
    "OIDC_CLIENT_ID": "wardbook",
    "OIDC_CLIENT_SECRET": "secret",
    "OIDC_AUTHORIZATION_URL": "https://127.0.0.1:1/authorize",
    "OIDC_TOKEN_URL": "https://127.0.0.1:1/token",
    "OIDC_JWKS_URL": "https://127.0.0.1:1/jwks",
}
ALL_VARIABLES = BASE_VARIABLES | SMS_VARIABLES | SSO_VARIABLES


def load_settings(variables):
    with patch.dict(os.environ, variables, clear=True):
        return runpy.run_module("config.settings")


def run_management_command(*arguments):
    """Return the combined output of `manage.py` under production settings."""
    result = subprocess.run(
        [sys.executable, "manage.py", *arguments, "--settings", "config.settings"],
        cwd=settings.BASE_DIR,
        env=os.environ | ALL_VARIABLES,
        stdout=subprocess.PIPE,
        stderr=subprocess.STDOUT,
        text=True,
    )
    assert result.returncode == 0, result.stdout
    return result.stdout


def run_script(script):
    return run_management_command("shell", "--no-imports", "--command", script)


@pytest.mark.parametrize(
    "name", sorted(ALL_VARIABLES.keys() - {"KANNEL_SENDSMS_URL", "OIDC_ISSUER"})
)
def test_an_empty_required_variable_stops_the_start(name):
    with pytest.raises(ImproperlyConfigured, match=name):
        load_settings(ALL_VARIABLES | {name: ""})


def test_a_server_with_no_way_to_sign_in_does_not_start():
    with pytest.raises(ImproperlyConfigured, match="KANNEL_SENDSMS_URL or OIDC_ISSUER"):
        load_settings(BASE_VARIABLES)


def test_sms_alone_is_a_way_to_sign_in():
    production_settings = load_settings(BASE_VARIABLES | SMS_VARIABLES)

    assert production_settings["SMS_GATEWAY"] == "wardbook.accounts.sms.KannelSmsGateway"


def test_single_sign_on_alone_leaves_no_sms_gateway():
    assert load_settings(BASE_VARIABLES | SSO_VARIABLES)["SMS_GATEWAY"] == ""


def test_a_message_text_without_the_code_stops_the_start():
    with pytest.raises(ImproperlyConfigured, match="SMS_MESSAGE_TEXT"):
        load_settings(ALL_VARIABLES | {"SMS_MESSAGE_TEXT": "Your code is {#var#}."})


def test_single_sign_on_returns_only_to_the_app():
    assert load_settings(ALL_VARIABLES)["SSO_RETURN_URL_PATTERNS"] == ["wardbook://sign-in"]


def test_the_deployment_check_is_clean():
    output = run_management_command("check", "--deploy", "--fail-level", "WARNING")

    assert "no issues (0 silenced)" in output


def test_no_development_module_is_loaded():
    output = run_script(
        "import sys, config.asgi, config.urls\n"
        "print(sorted({'dev', 'testing', 'oauth2_provider'} & sys.modules.keys()))"
    )

    assert output == "[]\n"


def test_the_development_route_does_not_exist():
    output = run_script(
        "from django.urls import is_valid_path\nprint(is_valid_path('/dev/sms/latest'))"
    )

    assert output == "False\n"


def test_the_logs_of_django_and_uvicorn_are_redacted():
    output = run_script(
        "import logging, uvicorn\n"
        "uvicorn.Config('config.asgi:application').load()\n"
        "for name in ('django.request', 'uvicorn.access', 'uvicorn.error', 'celery'):\n"
        "    logging.getLogger(name).error('/callback?code=secret', exc_info=OSError('secret'))"
    )

    assert output.count("/callback?[redacted]") == 4
    assert "secret" not in output
