from datetime import datetime

from django import template
from django.utils import dateformat

from wardbook.patients.age import Age

register = template.Library()


@register.filter(expects_localtime=True)
def format_timestamp(value: datetime) -> str:
    """Return `8 Jan 2027, 9:30 am`."""
    return f"{dateformat.format(value, 'j M Y')}, {dateformat.format(value, 'g:i A').lower()}"


@register.filter
def format_abha(abha: str) -> str:
    return "-".join([abha[:2], abha[2:6], abha[6:10], abha[10:]])


@register.filter
def format_age(age: Age) -> str:
    """Return `64 years` or `1 day`."""
    unit = age.unit.removesuffix("s") if age.value == 1 else age.unit
    return f"{age.value} {unit}"
