"""A production deployment on loopback, whose processes a test can stop and start."""

import os
import shutil
import subprocess
import sys
from contextlib import ExitStack, contextmanager
from functools import partial
from pathlib import Path
from tempfile import TemporaryDirectory

from django.conf import settings
from django.db import connection

from dev.benchmark.processes import (
    HOST,
    build_production_environment,
    find_free_port,
    run_gunicorn,
    run_redis,
    run_server,
)
from dev.database import create_database_if_missing
from wardbook.accounts.services.sessions import start_session

# PostgreSQL refuses to run as root.
POSTGRES_OS_USER = "postgres" if os.geteuid() == 0 else None


class Service:
    """Makes the context manager that `run_process` returns restartable."""

    def __init__(self, run_process):
        self.run_process = run_process
        self.exit_stack = ExitStack()

    def start(self):
        self.process = self.exit_stack.enter_context(self.run_process())

    def stop(self):
        self.exit_stack.close()

    def restart(self):
        self.stop()
        self.start()

    @contextmanager
    def stop_temporarily(self):
        self.stop()
        try:
            yield
        finally:
            self.start()


class Deployment:
    """PostgreSQL, Redis and the services that are added later. All stop with `exit_stack`."""

    def __init__(self, exit_stack):
        self.exit_stack = exit_stack
        self.postgres_port = find_free_port()
        data_directory = exit_stack.enter_context(create_postgres_data_directory())
        self.postgres = self.start_service(run_postgres, self.postgres_port, data_directory)
        redis_port = find_free_port()
        self.redis = self.start_service(run_redis, redis_port)
        self.database_url = self.create_database("wardbook")
        production_environment = build_production_environment(
            database_url=self.database_url,
            redis_port=redis_port,
            kannel_port=find_free_port(),
            media_directory=exit_stack.enter_context(TemporaryDirectory()),
        )
        # With the same key, the servers accept the tokens that the test process signs.
        self.environment = os.environ | production_environment | {"SECRET_KEY": settings.SECRET_KEY}

    def start_service(self, run_process, *arguments):
        service = Service(partial(run_process, *arguments))
        service.start()
        self.exit_stack.callback(service.stop)
        return service

    def create_database(self, name):
        database_url = f"postgresql://wardbook@{HOST}:{self.postgres_port}/{name}"
        create_database_if_missing(database_url)
        return database_url


class Instance:
    """One server: gunicorn for the HTTP API and uvicorn for the WebSocket."""

    def __init__(self, deployment):
        api_port = find_free_port()
        self.gunicorn = deployment.start_service(run_gunicorn, api_port, deployment.environment)
        self.api_url = f"http://{HOST}:{api_port}"
        socket_port = find_free_port()
        self.uvicorn = deployment.start_service(run_uvicorn, socket_port, deployment.environment)
        self.socket_url = f"ws://{HOST}:{socket_port}/live"


def run_uvicorn(port, environment):
    options = [f"--host={HOST}", f"--port={port}", "--lifespan=off", "--log-level=warning"]
    command = [sys.executable, "-m", "uvicorn", *options, "config.asgi:application"]
    return run_server(command, port, environment)


@contextmanager
def run_celery_worker(environment):
    command = [
        sys.executable,
        "-m",
        "celery",
        "--app=config",
        "--quiet",
        "worker",
        "--concurrency=1",
    ]
    with subprocess.Popen(command, cwd=settings.BASE_DIR, env=environment) as process:
        try:
            yield process
        finally:
            process.terminate()


def run_postgres_program(name, *arguments, **options):
    program_directory = subprocess.check_output(["pg_config", "--bindir"], text=True).strip()
    command = [Path(program_directory, name), *arguments]
    return subprocess.check_output(command, cwd="/", user=POSTGRES_OS_USER, timeout=120, **options)


@contextmanager
def create_postgres_data_directory():
    with TemporaryDirectory() as data_directory:
        if POSTGRES_OS_USER:
            shutil.chown(data_directory, POSTGRES_OS_USER)
        options = ["--username=wardbook", "--auth=trust", "--encoding=UTF8", "--no-sync"]
        run_postgres_program("initdb", *options, data_directory)
        yield data_directory


@contextmanager
def run_postgres(port, data_directory):
    run_postgres_program(
        "pg_ctl",
        "start",
        f"--pgdata={data_directory}",
        f"--log={data_directory}/server.log",
        f"--options=-h {HOST} -p {port} -k {data_directory}",
    )
    try:
        yield
    finally:
        # The ORM of the test process reconnects with its next query.
        connection.close()
        # Like a crash, this mode writes no checkpoint, so the next start has to replay the WAL.
        run_postgres_program("pg_ctl", "stop", f"--pgdata={data_directory}", "--mode=immediate")


def create_credentials(staff):
    return {"token": start_session(staff.user), "facility_id": str(staff.facility_id)}
