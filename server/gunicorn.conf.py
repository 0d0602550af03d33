"""gunicorn reads this file when it starts in this directory."""

# A request that waits for the SMS gateway then does not block its whole worker.
threads = 4

raw_env = [
    # Each thread keeps its own connection. After a PostgreSQL restart, the pool would make a
    # request wait 1, 2, 4... seconds for each dead connection that it discards.
    "DATABASE_POOL_SIZE=0",
    # The app's requests time out after 15 s. Migrations and Celery tasks have no such limit.
    "PGOPTIONS=-c statement_timeout=15s -c idle_in_transaction_session_timeout=30s",
]
