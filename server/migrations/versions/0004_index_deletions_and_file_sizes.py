"""Index deleted records, weekly series and file sizes"""

from alembic import op

revision = "0004"
down_revision = "0003"

RESTORABLE_TABLES = (
    "children",
    "contacts",
    "documents",
    "events",
    "expenses",
    "occurrence_exceptions",
    "packing_items",
    "timeline_entries",
    "wishlist_items",
)


def upgrade() -> None:
    for table in RESTORABLE_TABLES:
        op.create_index(
            f"ix_{table}_family_id_deleted_at",
            table,
            ["family_id", "deleted_at"],
            postgresql_where="deleted_at IS NOT NULL",
        )
    op.create_index("ix_events_weekly", "events", ["family_id"], postgresql_where="repeat = 'weekly'")
    op.drop_index("ix_files_family_id")
    op.create_index("ix_files_family_id", "files", ["family_id"], postgresql_include=["size_bytes"])
