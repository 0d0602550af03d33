import logging
import re
import traceback
from collections.abc import Iterator

QUERY_STRING_PATTERN = re.compile(r"\?[^\s=]*=\S*")


class RedactingFormatter(logging.Formatter):
    """Omits exception messages and query strings, which can hold patient data, codes or tokens.

    PostgreSQL quotes the failing row in an error, and `requests` quotes the URL. A traceback keeps
    its frames and exception types.
    """

    def format(self, record: logging.LogRecord) -> str:
        message = record.getMessage()
        tracebacks = []
        for error in iterate_exception_chain(record.exc_info[1] if record.exc_info else None):
            error_type = f"{type(error).__module__}.{type(error).__qualname__}"
            # Django and Celery also put the exception's text in the log message.
            for error_text in filter(None, (repr(error), str(error))):
                message = message.replace(error_text, error_type)
            tracebacks.append("".join([*traceback.format_tb(error.__traceback__), error_type]))
        record.message = QUERY_STRING_PATTERN.sub("?[redacted]", message)
        record.asctime = self.formatTime(record)
        return "\n".join([self.formatMessage(record), *reversed(tracebacks)])


def iterate_exception_chain(error: BaseException | None) -> Iterator[BaseException]:
    seen_ids = set()
    while error is not None and id(error) not in seen_ids:
        seen_ids.add(id(error))
        yield error
        error = error.__cause__ or error.__context__
