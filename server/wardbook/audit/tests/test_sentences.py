"""Compares the audit actions in the server's source with the sentences of the app's audit log."""

import ast
import json
import re

import pytest
from django.conf import settings

SENTENCES_PATH = settings.BASE_DIR.parent / "client/src/shared/i18n/en/audit.json"
AUDIT_FUNCTION_NAMES = {"record_audit_event", "record_read_event", "record_account_event"}


@pytest.fixture(scope="module")
def calls():
    """Every call in the server's source. An action is always the second argument of its call."""
    paths = (settings.BASE_DIR / "wardbook").rglob("*.py")
    return [
        node
        for path in paths
        if path.parent.name != "tests"
        for node in ast.walk(ast.parse(path.read_bytes()))
        if isinstance(node, ast.Call) and len(node.args) >= 2
    ]


@pytest.fixture(scope="module")
def audit_calls(calls):
    return [call for call in calls if ast.unparse(call.func) in AUDIT_FUNCTION_NAMES]


@pytest.fixture(scope="module")
def sentence_by_action():
    return {
        f"{noun}.{re.sub('_(one|other)$', '', verb)}": sentence
        for noun, sentence_by_verb in json.loads(SENTENCES_PATH.read_bytes())["actions"].items()
        for verb, sentence in sentence_by_verb.items()
    }


def get_action(call):
    match call.args[1]:
        case ast.Constant(str(text)) if re.fullmatch(r"[a-z_]+\.[a-z_]+", text):
            return text


def test_every_action_has_a_sentence_and_no_sentence_is_unused(calls, sentence_by_action):
    assert set(filter(None, map(get_action, calls))) == set(sentence_by_action)


def test_an_action_is_a_literal_or_the_parameter_of_a_wrapper(audit_calls):
    assert {ast.unparse(call.args[1]) for call in audit_calls if not get_action(call)} == {"action"}


def test_every_placeholder_of_a_sentence_is_recorded(audit_calls, sentence_by_action):
    missing_details = [
        (get_action(call), placeholder)
        for call in filter(get_action, audit_calls)
        for placeholder in re.findall(r"{{(\w+)", sentence_by_action[get_action(call)])
        if placeholder not in {keyword.arg for keyword in call.keywords}
    ]

    assert missing_details == []
