"""Alembic runs this file inside the Flask application context."""

from alembic import context

from sectorline.database import db

with db.engine.connect() as connection:
    context.configure(connection=connection, target_metadata=db.metadata)
    with context.begin_transaction():
        context.run_migrations()
