from sqlalchemy import select
from sqlalchemy.orm import Session

from app.models import Vault


def check_database(session: Session) -> None:
    with session.begin():
        # Unlike SELECT 1, this also fails on a database that has not been migrated.
        session.execute(select(Vault).limit(0))
