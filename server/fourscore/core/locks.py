from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import func, select

from fourscore.core.database import db
from fourscore.core.errors import ConflictError


class JobAlreadyRunningError(ConflictError):
    code = "job_already_running"


@contextmanager
def hold_job_lock(job_name: str) -> Iterator[None]:
    """Hold a PostgreSQL advisory lock, or raise JobAlreadyRunningError without waiting.

    The lock has its own connection, so it spans the job's commits and is released when the
    process dies.
    """
    lock_key = func.hashtextextended(job_name, 0)
    with db.engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        if not connection.scalar(select(func.pg_try_advisory_lock(lock_key))):
            raise JobAlreadyRunningError(f"job {job_name!r} is already running")
        try:
            yield
        finally:
            connection.execute(select(func.pg_advisory_unlock(lock_key)))
