"""Create the extensions"""

from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    # A trusted extension: the database's owner can create it without superuser rights.
    op.execute("CREATE EXTENSION IF NOT EXISTS unaccent")
