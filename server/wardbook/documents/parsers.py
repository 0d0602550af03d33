from typing import IO, Any

from rest_framework.parsers import BaseParser

from wardbook.core.errors import PayloadTooLargeError

MAX_LOGO_MEGABYTES = 1
MAX_LOGO_BYTES = MAX_LOGO_MEGABYTES * 1024 * 1024


class LogoParser(BaseParser):
    """Reads a request body that is the image file itself."""

    media_type = "*/*"

    def parse(self, stream: IO[bytes], media_type: Any = None, parser_context: Any = None) -> Any:
        content = stream.read(MAX_LOGO_BYTES + 1)
        if len(content) > MAX_LOGO_BYTES:
            raise PayloadTooLargeError(
                "logo_too_large",
                f"The logo exceeds {MAX_LOGO_BYTES} bytes.",
                max_megabytes=MAX_LOGO_MEGABYTES,
            )
        return content
