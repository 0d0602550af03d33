from django.db import connection

from wardbook.core.database import disable_prepared_statements


def is_prepared_after_repeats(statement):
    with connection.cursor() as cursor:
        for _ in range(3):
            cursor.execute(statement)
        cursor.execute("SELECT FROM pg_prepared_statements WHERE statement = %s", [statement])
        return cursor.rowcount == 1


def test_statement_is_not_prepared_inside_the_block(db):
    with disable_prepared_statements():
        assert not is_prepared_after_repeats("SELECT 'inside'")


def test_statement_is_prepared_after_the_block(db):
    with disable_prepared_statements():
        pass

    assert is_prepared_after_repeats("SELECT 'after'")
