from contextlib import ExitStack

import pytest
from django.core.management import call_command
from django.db import connection

from config.common_settings import env
from tests.deployment import Deployment


@pytest.fixture(scope="session")
def deployment(django_db_blocker):
    """A migrated, empty deployment. The ORM of the test process uses its database."""
    with ExitStack() as exit_stack, django_db_blocker.unblock():
        deployment = Deployment(exit_stack)
        connection.settings_dict.update(env.db_url_config(deployment.database_url), OPTIONS={})
        call_command("migrate", verbosity=0)
        yield deployment
