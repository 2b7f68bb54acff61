"""Inspects the temporary database and injects faults into it."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager

from psycopg import sql

from scripts.support.databases import connect_database
from scripts.support.server_process import wait_until

OTHER_BACKENDS = """
pg_stat_activity
WHERE datname = current_database() AND pid <> pg_backend_pid() AND backend_type = 'client backend'
"""

RAISE_WITH_ROW = "RAISE EXCEPTION 'rejected row %', NEW"
DROP_CONNECTION = "PERFORM pg_terminate_backend(pg_backend_pid()), pg_sleep(5)"


def dump_tables(connection):
    return {
        table_name: connection.execute(f"SELECT * FROM {table_name} ORDER BY 1, 2").fetchall()
        for table_name in ("vaults", "devices", "records")
    }


def terminate_server_connections(connection):
    connection.execute(f"SELECT pg_terminate_backend(pid, 5000) FROM {OTHER_BACKENDS}")


def is_waiting_for_lock(connection):
    query = f"SELECT count(*) > 0 FROM {OTHER_BACKENDS} AND wait_event_type = 'Lock'"
    return connection.execute(query).fetchone()[0]


@contextmanager
def block_request(database_url, locking_statement, send_request):
    """Yield the future of a request that waits for a lock. The lock's holder commits on exit."""
    with (
        ThreadPoolExecutor(1) as executor,
        connect_database(database_url) as observer,
        connect_database(database_url) as lock_holder,
        lock_holder.transaction(),
    ):
        lock_holder.execute(locking_statement)
        future = executor.submit(send_request)
        wait_until(lambda: is_waiting_for_lock(observer))
        yield future


@contextmanager
def fail_commits(connection, table_name, trigger_statement):
    """Run `trigger_statement` inside the COMMIT of each transaction that changes the table."""
    connection.execute(f"""
        CREATE FUNCTION fail_commit() RETURNS trigger LANGUAGE plpgsql
            AS $$ BEGIN {trigger_statement}; RETURN NULL; END $$;
        CREATE CONSTRAINT TRIGGER fail_commit AFTER INSERT OR UPDATE OR DELETE ON {table_name}
            DEFERRABLE INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION fail_commit()
    """)
    try:
        yield
    finally:
        connection.execute("DROP FUNCTION fail_commit CASCADE")


@contextmanager
def simulate_outage(admin_connection, connection):
    """Close the server's connections and refuse new ones, in the temporary database only."""
    statement = sql.SQL("ALTER DATABASE {} ALLOW_CONNECTIONS {}")
    database_name = sql.Identifier(connection.info.dbname)
    admin_connection.execute(statement.format(database_name, False))
    try:
        terminate_server_connections(connection)
        yield
    finally:
        admin_connection.execute(statement.format(database_name, True))
