"""A new table fails here until it is exported and deleted, or listed with the reason why not."""

from porchlight.models.base import Base
from tests.support.exports import download_export

TABLES = Base.metadata.tables

# Tables whose data is in the export under another name.
EXPORTED_DOCUMENTS = {
    "users": "data/account.json",
    "families": "data/family.json",
    "memberships": "data/family.json",
    "guardian_permissions": "data/family.json",
    "file_attachments": "data/files.json",
    "read_positions": "data/messages.json",
}

UNEXPORTED_TABLES = {
    "attempt_counters": "expires after 15 minutes",
    "calendar_feeds": "a credential",
    "directory_deletions": "a work queue",
    "email_codes": "a credential",
    "idempotency_keys": "random ids of the write queue",
    "pending_exports": "a work queue",
    "public_holiday_cache": "public data",
    "queued_mails": "a work queue",
    "snapshot_rows": "the source of a pending export",
    "store_transactions": "has no reference to a user or family",
    "stored_exports": "an export itself",
}

# What removes the rows of each table that a family's deletion does not reach.
TABLES_OUTSIDE_FAMILIES = {
    "attempt_counters": "erase_account",
    "auth_sessions": "erase_account",
    "deletion_requests": "nothing: it records that the request was completed",
    "directory_deletions": "complete_deletion",
    "email_codes": "erase_account",
    "notification_settings": "erase_account",
    "pending_exports": "complete_export, or erase_account",
    "public_holiday_cache": "nothing: public data",
    "queued_mails": "send_queued_mail",
    "snapshot_rows": "the deletion of their pending export",
    "store_transactions": "nothing: a refunded receipt must stay refused",
    "stored_exports": "erase_account",
    "users": "erase_account, which clears its personal columns",
}


def is_deleted_with_family(table):
    return table.name == "families" or any(
        key.ondelete == "CASCADE" and not key.parent.nullable and is_deleted_with_family(key.column.table)
        for key in table.foreign_keys
    )


async def test_every_table_is_exported_or_excluded(owner_client):
    export = await download_export(owner_client)

    missing_tables = {name for name in TABLES if EXPORTED_DOCUMENTS.get(name, f"data/{name}.json") not in export}

    assert missing_tables == UNEXPORTED_TABLES.keys()


def test_every_table_is_deleted_with_its_family_or_listed():
    remaining_tables = {name for name, table in TABLES.items() if not is_deleted_with_family(table)}

    assert remaining_tables == TABLES_OUTSIDE_FAMILIES.keys()
