import re

from django.db import models
from django.db.models import Q, Value
from django.db.models.functions import Upper

from wardbook.core.text import remove_joiners
from wardbook.patients.models import GENERATED_ID_LENGTH

# Punctuation separates words, so that "R.K." finds "R K" and either apostrophe finds the other.
NAME_WORD_PATTERN = re.compile(r"[^\s.,'\N{RIGHT SINGLE QUOTATION MARK}-]+")


class SearchMode(models.TextChoices):
    MOBILE = "mobile"
    PATIENT_ID = "patient_id"
    ABHA = "abha"
    NAME = "name"


def build_search_filter(mode: str, query: str) -> Q:
    """Return the condition on Patient for a `query` that is already normalized."""
    if mode == SearchMode.MOBILE:
        return Q(mobile=query)
    if mode == SearchMode.ABHA:
        return Q(abha=query)
    if mode == SearchMode.PATIENT_ID:
        # A generated ID also matches without its leading zeros.
        padded_query = query.zfill(GENERATED_ID_LENGTH)
        return Q(org_patient_id__iexact=query) | Q(org_patient_id__iexact=padded_query)
    words = NAME_WORD_PATTERN.findall(remove_joiners(query)) or [query]
    return Q(*(Q(search_name__contains=Upper(Value(word))) for word in words))
