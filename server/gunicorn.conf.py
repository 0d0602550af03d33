"""gunicorn reads this file when it starts in this directory."""

# A request that waits for the SMS gateway then does not block its whole worker.
threads = 4

# Migrations and Celery tasks run with PostgreSQL's own settings.
POSTGRES_OPTIONS = [
    # The app's requests time out after 15 s.
    "-c statement_timeout=15s",
    "-c idle_in_transaction_session_timeout=30s",
    # With the default of 4, meant for spinning disks, the live screens scan every patient.
    "-c random_page_cost=1.1",
    # Compiling a report's query takes longer than it saves.
    "-c jit=off",
    # Comparing every join order of the transfer list takes 30 ms, and running it takes 1 ms.
    "-c join_collapse_limit=6",
]

raw_env = [
    # Each thread keeps its own connection. After a PostgreSQL restart, the pool would make a
    # request wait 1, 2, 4... seconds for each dead connection that it discards.
    "DATABASE_POOL_SIZE=0",
    f"PGOPTIONS={' '.join(POSTGRES_OPTIONS)}",
]
