"""Create the extensions and functions"""

from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    # Trusted extensions: the database's owner can create them without superuser rights.
    for extension in ("btree_gin", "pg_trgm", "unaccent"):
        op.execute(f"CREATE EXTENSION IF NOT EXISTS {extension}")
    # An index needs an immutable function, and unaccent is only stable. Reindex if its rules change.
    op.execute(
        "CREATE FUNCTION normalize_search_text(parts text[]) RETURNS text IMMUTABLE PARALLEL SAFE "
        "RETURN lower(unaccent('unaccent', array_to_string(parts, ' ')))"
    )
