"""Normalizes text as people type or paste it."""

import re
import unicodedata

import phonenumbers

INDIA_COUNTRY_CODE = 91
# These select a letter's form in Urdu and the Indic scripts.
JOINERS = "\N{ZERO WIDTH NON-JOINER}\N{ZERO WIDTH JOINER}"
INVISIBLE_CHARACTER_PATTERN = re.compile(
    r"[\x01-\x08\x0e-\x1b\x7f]"  # control characters other than NUL and whitespace
    r"|[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]"  # direction marks
    r"|[\u00ad\u200b\u2060-\u2064\u3164\ufeff]"  # soft hyphen, zero-width spaces and fillers
    rf"|(?<![\u0600-\u0dff])[{JOINERS}]"  # a joiner outside those scripts
)


def normalize_digits(text: str) -> str:
    """Replace the decimal digits of any script, such as Devanagari, with ASCII digits."""
    return "".join(str(unicodedata.decimal(character, character)) for character in text)


def remove_invisible_characters(text: str) -> str:
    return INVISIBLE_CHARACTER_PATTERN.sub("", text)


def remove_joiners(text: str) -> str:
    return re.sub(f"[{JOINERS}]", "", text)


def normalize_whitespace(text: str) -> str:
    """Return the visible part of `text` in Unicode NFC, on one line and with single spaces."""
    return " ".join(unicodedata.normalize("NFC", remove_invisible_characters(text)).split())


def normalize_mobile(text: str) -> str | None:
    """Return the 10 digits of an Indian mobile number, or None if `text` is not one."""
    # phonenumbers would read letters as keypad digits.
    if any(character.isalpha() for character in text):
        return None
    try:
        number = phonenumbers.parse(normalize_whitespace(text), "IN")
    except phonenumbers.NumberParseException:
        return None
    digits = str(number.national_number)
    is_mobile = len(digits) == 10 and digits[0] in "6789"
    return digits if number.country_code == INDIA_COUNTRY_CODE and is_mobile else None
