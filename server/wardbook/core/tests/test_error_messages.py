"""Compares the error codes in the server's source with the messages that the app shows for them."""

import ast
import json
import re

import pytest
from django.conf import settings

from wardbook.core.errors import ApiError

CLIENT_DIRECTORY = settings.BASE_DIR.parent / "client/src"
API_ERROR_NAMES = {error_class.__name__ for error_class in (ApiError, *ApiError.__subclasses__())}
CODE_INDEX_BY_FUNCTION = {
    **dict.fromkeys(API_ERROR_NAMES, 0),
    "AuthenticationFailed": 1,
    "InvalidFieldError": 1,
    "ValidationError": 1,
    "__init__": 0,
    "build_error_body": 0,
    "fail": 0,
    "require_no_overlap": 0,
}


@pytest.fixture(scope="module")
def server_sources():
    paths = (settings.BASE_DIR / "wardbook").rglob("*.py")
    return [path.read_text("utf-8") for path in paths if path.parent.name != "tests"]


@pytest.fixture(scope="module")
def error_calls(server_sources):
    nodes = (node for source in server_sources for node in ast.walk(ast.parse(source)))
    return [node for node in nodes if isinstance(node, ast.Call) and get_code(node)]


@pytest.fixture(scope="module")
def message_by_code():
    return {
        code: message
        for path in (CLIENT_DIRECTORY / "shared/i18n/en").glob("*.json")
        for code, message in json.loads(path.read_bytes()).get("errorCodes", {}).items()
    }


def get_function_name(call):
    return ast.unparse(call.func).rpartition(".")[2]


def get_code(call):
    """Return the literal error code that `call` passes by position or as `code=`."""
    index = CODE_INDEX_BY_FUNCTION.get(get_function_name(call))
    arguments = [] if index is None else call.args[index : index + 1]
    arguments += [keyword.value for keyword in call.keywords if keyword.arg == "code"]
    match arguments:
        case [ast.Constant(str(code)), *_]:
            return code


def test_every_error_code_has_a_message(error_calls, message_by_code):
    assert set(map(get_code, error_calls)) - set(message_by_code) == set()


def test_every_placeholder_of_a_message_is_sent(error_calls, message_by_code):
    missing_params = [
        (get_code(call), placeholder)
        for call in error_calls
        if get_function_name(call) in API_ERROR_NAMES
        for placeholder in re.findall(r"{{(\w+)", message_by_code.get(get_code(call), ""))
        if placeholder not in {keyword.arg for keyword in call.keywords}
    ]

    assert missing_params == []
