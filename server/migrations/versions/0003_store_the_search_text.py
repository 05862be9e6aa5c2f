"""Store the search text"""

from alembic import op

revision = "0003"
down_revision = "0002"

SOURCE_COLUMNS = {
    "contacts": "name, role, phone, email, notes",
    "documents": "title",
    "events": "title, notes",
    "expenses": "title, category",
    "messages": "text",
    "occurrence_exceptions": "overrides ->> 'title', overrides ->> 'notes'",
    "timeline_entries": "body",
}


def upgrade() -> None:
    for table, source_columns in SOURCE_COLUMNS.items():
        op.drop_index(f"ix_{table}_search_text", if_exists=True)
        op.execute(
            f"ALTER TABLE {table} ADD COLUMN search_text text "
            f"GENERATED ALWAYS AS (normalize_search_text(ARRAY[{source_columns}])) STORED"
        )
        op.create_index(
            f"ix_{table}_search_text",
            table,
            ["family_id", "search_text"],
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops"},
            postgresql_with={"gin_pending_list_limit": 64},
        )
        op.execute(f"ANALYZE {table}")
