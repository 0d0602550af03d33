import logging
from typing import ClassVar

logger = logging.getLogger(__name__)


class FakeSmsGateway:
    """Logs each sign-in code and keeps the latest one per mobile in process memory."""

    latest_code_by_mobile: ClassVar[dict[str, str]] = {}

    def send_code(self, mobile: str, code: str) -> None:
        self.latest_code_by_mobile[mobile] = code
        logger.info("Sign-in code for %s: %s", mobile, code)
