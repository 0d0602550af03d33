from datetime import timedelta

from django.utils import timezone

from dev.benchmark.processes import HOST, find_free_port, run_gunicorn
from tests.cluster.support import ApiClient
from tests.deployment import run_postgres_program


def fetch_reports(client, end_date):
    """Return each report and its first page of rows, without `next`, which names the port."""
    query = f"from={end_date - timedelta(days=364)}&to={end_date}"
    return {
        path: client.request_json("GET", f"/reports/{path}?{query}") | {"next": None}
        for name in ("encounters", "transfers", "revenue")
        for path in (name, f"{name}/rows")
    }


def test_a_restored_backup_gives_the_same_reports(deployment, instances, admin):
    # The occupancy of a range that includes today changes as time passes.
    end_date = timezone.localdate() - timedelta(days=1)
    port = find_free_port()
    # The client's session has to be in the backup.
    restored_client = ApiClient(f"http://{HOST}:{port}", admin)
    expected_reports = fetch_reports(ApiClient(instances[0].api_url, admin), end_date)
    assert expected_reports["revenue/rows"]["results"]

    backup = run_postgres_program("pg_dump", "--format=custom", deployment.database_url)
    restored_url = deployment.create_database("restored")
    options = ["--no-owner", "--single-transaction", f"--dbname={restored_url}"]
    run_postgres_program("pg_restore", *options, input=backup)

    with run_gunicorn(port, deployment.environment | {"DATABASE_URL": restored_url}):
        assert fetch_reports(restored_client, end_date) == expected_reports
