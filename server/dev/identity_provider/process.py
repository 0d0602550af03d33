import subprocess
import sys
from collections.abc import Iterator
from contextlib import contextmanager

from config.common_settings import BASE_DIR


@contextmanager
def run_identity_provider(host: str) -> Iterator[int]:
    """Start the provider on a free port of `host`, yield that port, and stop it on exit."""
    command = [sys.executable, "-m", "dev.identity_provider", host]
    pipe = subprocess.PIPE
    with subprocess.Popen(command, cwd=BASE_DIR, stdin=pipe, stdout=pipe) as process:
        assert process.stdout is not None
        yield int(process.stdout.readline())
