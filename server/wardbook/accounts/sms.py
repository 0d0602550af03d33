import logging
import time
from http import HTTPStatus
from typing import Protocol
from urllib.parse import urlencode

import requests
from django.conf import settings
from django.utils.module_loading import import_string

from wardbook.core.errors import ApiError, ServiceUnavailableError
from wardbook.core.text import INDIA_COUNTRY_CODE

logger = logging.getLogger(__name__)

# All attempts together stay under the app's request timeout of 15 seconds.
KANNEL_TIMEOUT_SECONDS = 4
KANNEL_RETRY_DELAYS_SECONDS = (0.25, 1)
KANNEL_CODING_7_BIT = "0"
KANNEL_CODING_UCS_2 = "2"


class SmsGateway(Protocol):
    def send_code(self, mobile: str, code: str) -> None:
        """Raise SmsNotSentError unless the gateway accepted the message."""


class SmsNotSentError(ServiceUnavailableError):
    def __init__(self) -> None:
        super().__init__("sms_not_sent", "The SMS gateway did not accept the message.")


class KannelSmsGateway:
    """Sends through the `sendsms` HTTP interface of Kannel."""

    def send_code(self, mobile: str, code: str) -> None:
        status_code = self.request_sendsms(mobile, code)
        for delay_seconds in KANNEL_RETRY_DELAYS_SECONDS:
            if status_code != HTTPStatus.SERVICE_UNAVAILABLE:
                break
            time.sleep(delay_seconds)
            status_code = self.request_sendsms(mobile, code)
        if status_code != HTTPStatus.ACCEPTED:
            logger.error("Kannel answered sendsms with status %d.", status_code)
            raise SmsNotSentError

    def request_sendsms(self, mobile: str, code: str) -> int:
        options = settings.SMS_GATEWAY_OPTIONS
        text = options["message_text"].replace("{code}", code)
        dlt_ids = {"entity_id": options["entity_id"], "template_id": options["template_id"]}
        query = {
            "username": options["username"],
            "password": options["password"],
            "from": options["sender_id"],
            "to": f"{INDIA_COUNTRY_CODE}{mobile}",
            "text": text,
            "charset": "UTF-8",
            "coding": KANNEL_CODING_7_BIT if text.isascii() else KANNEL_CODING_UCS_2,
            "meta-data": f"?smpp?{urlencode(dlt_ids)}",
        }
        try:
            response = requests.get(
                options["url"], query, timeout=KANNEL_TIMEOUT_SECONDS, allow_redirects=False
            )
        except requests.RequestException as error:
            # The exception's message holds the URL, and with it the password and the code.
            logger.error("The sendsms request to Kannel failed with %s.", type(error).__name__)
            raise SmsNotSentError from None
        return response.status_code


def get_sms_gateway() -> SmsGateway:
    if not settings.SMS_GATEWAY:
        raise ApiError("sms_not_configured", "KANNEL_SENDSMS_URL is not set.")
    gateway_class: type[SmsGateway] = import_string(settings.SMS_GATEWAY)
    return gateway_class()
