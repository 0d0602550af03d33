"""Normalizes text as people type or paste it."""

import unicodedata

import phonenumbers

INDIA_COUNTRY_CODE = 91


def normalize_digits(text: str) -> str:
    """Replace the decimal digits of any script, such as Devanagari, with ASCII digits."""
    return "".join(str(unicodedata.decimal(character, character)) for character in text)


def normalize_whitespace(text: str) -> str:
    """Return `text` in Unicode NFC on one line, with single spaces between words."""
    return " ".join(unicodedata.normalize("NFC", text).split())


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
