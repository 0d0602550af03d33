import threading
from concurrent.futures import ThreadPoolExecutor

from django.db import connection


def run_concurrently(*operations):
    """Start `operations` together, each on its own thread and connection; return their results.

    The test needs `@pytest.mark.django_db(transaction=True)`.
    """
    barrier = threading.Barrier(len(operations))

    def run_operation(operation):
        barrier.wait()
        try:
            return operation()
        finally:
            connection.close()

    with ThreadPoolExecutor(len(operations)) as executor:
        return list(executor.map(run_operation, operations))
