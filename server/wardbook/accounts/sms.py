from typing import Protocol

from django.conf import settings
from django.utils.module_loading import import_string


class SmsGateway(Protocol):
    def send_code(self, mobile: str, code: str) -> None: ...


def get_sms_gateway() -> SmsGateway:
    gateway_class: type[SmsGateway] = import_string(settings.SMS_GATEWAY)
    return gateway_class()
