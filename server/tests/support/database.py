from contextlib import contextmanager

from sqlalchemy import event, func, select

from sectorline.database import db


def delete_all_rows():
    db.session.close()
    for table in reversed(db.metadata.sorted_tables):
        db.session.execute(table.delete())
    db.session.commit()


def count_rows(model):
    return db.session.scalar(select(func.count()).select_from(model))


def list_populated_tables():
    return {name for name, table in db.metadata.tables.items() if count_rows(table)}


@contextmanager
def record_queries():
    """Yield a list that collects the (statement, parameters) of each query."""
    queries = []

    def append_query(_connection, _cursor, statement, parameters, _context, _executemany):
        queries.append((statement, parameters))

    with listen_to_event(db.engine, "before_cursor_execute", append_query):
        yield queries


@contextmanager
def listen_to_event(target, event_name, listener):
    event.listen(target, event_name, listener)
    try:
        yield
    finally:
        event.remove(target, event_name, listener)
