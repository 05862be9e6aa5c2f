"""Create the schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "attempt_counters",
        sa.Column("scope", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("attempt_times", postgresql.ARRAY(sa.DateTime(timezone=True)), nullable=False),
        sa.PrimaryKeyConstraint("scope", "subject", name=op.f("pk_attempt_counters")),
    )
    op.create_table(
        "directory_deletions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("prefix", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_directory_deletions")),
    )
    op.create_table(
        "email_codes",
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("email", name=op.f("pk_email_codes")),
    )
    op.create_table(
        "public_holiday_cache",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("country_code", sa.Text(), nullable=False),
        sa.Column("region_codes", postgresql.ARRAY(sa.Text()), nullable=True),
        sa.Column("year", sa.Integer(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("local_name", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_public_holiday_cache")),
    )
    op.create_index(
        op.f("ix_public_holiday_cache_country_code_date"),
        "public_holiday_cache",
        ["country_code", "date"],
        unique=False,
    )
    op.create_table(
        "queued_mails",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("recipient", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_queued_mails")),
    )
    op.create_table(
        "store_transactions",
        sa.Column("provider_ref", sa.Text(), nullable=False),
        sa.Column("is_refunded", sa.Boolean(), nullable=False),
        sa.Column("changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("provider_ref", name=op.f("pk_store_transactions")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("device_name", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "deletion_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status", sa.Enum("received", "done", name="deletionstatus", native_enum=False, length=32), nullable=False
        ),
        sa.Column("requested_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_deletion_requests_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_deletion_requests")),
        sa.UniqueConstraint("user_id", name=op.f("uq_deletion_requests_user_id")),
    )
    op.create_index(
        op.f("ix_deletion_requests_due_at"),
        "deletion_requests",
        ["due_at"],
        unique=False,
        postgresql_where=sa.text("status = 'received'"),
    )
    op.create_table(
        "families",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("home_a_label", sa.Text(), nullable=False),
        sa.Column("home_b_label", sa.Text(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("unlocked", sa.Boolean(), nullable=False),
        sa.Column("unlocked_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("country_code", sa.Text(), nullable=False),
        sa.Column("region_code", sa.Text(), nullable=True),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deletion_due_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_families_owner_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_families")),
    )
    op.create_table(
        "notification_settings",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("shows_previews", sa.Boolean(), nullable=False),
        sa.Column("sends_email", sa.Boolean(), nullable=False),
        sa.Column("muted_kinds", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("has_quiet_hours", sa.Boolean(), nullable=False),
        sa.Column("quiet_start", sa.Time(), nullable=False),
        sa.Column("quiet_end", sa.Time(), nullable=False),
        sa.Column("last_emailed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_notification_settings_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_notification_settings")),
    )
    op.create_table(
        "pending_exports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("family_id", sa.Uuid(), nullable=False),
        sa.Column("is_removed", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_pending_exports_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_pending_exports")),
    )
    op.create_table(
        "stored_exports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("storage_key", sa.Text(), nullable=False),
        sa.Column("size_bytes", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_stored_exports_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stored_exports")),
    )
    op.create_index(op.f("ix_stored_exports_expires_at"), "stored_exports", ["expires_at"], unique=False)
    op.create_index(op.f("ix_stored_exports_user_id"), "stored_exports", ["user_id"], unique=False)
    op.create_table(
        "audit_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("family_id", sa.Uuid(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column(
            "area",
            sa.Enum(
                "calendar",
                "children",
                "timeline",
                "messages",
                "contacts",
                "documents",
                "wishlist",
                "expenses",
                name="area",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column(
            "audience",
            sa.Enum("members", "parents", "owner", name="audience", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("record_type", sa.Text(), nullable=False),
        sa.Column("record_id", sa.Uuid(), nullable=False),
        sa.Column(
            "action",
            sa.Enum(
                "created",
                "updated",
                "deleted",
                "restored",
                "approved",
                "declined",
                "withdrawn",
                "joined",
                "left",
                "removed",
                name="auditaction",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("label", sa.Text(), nullable=True),
        sa.Column("changes", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("edited_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["actor_id"], ["users.id"], name=op.f("fk_audit_entries_actor_id")),
        sa.ForeignKeyConstraint(
            ["family_id"], ["families.id"], name=op.f("fk_audit_entries_family_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_entries")),
    )
    op.create_index(
        op.f("ix_audit_entries_family_id_created_at_id"),
        "audit_entries",
        ["family_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_audit_entries_record_id"), "audit_entries", ["record_id"], unique=False)
    op.create_table(
        "children",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("family_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("birth_date", sa.Date(), nullable=True),
        sa.Column(
            "primary_home", sa.Enum("A", "B", "both", name="primaryhome", native_enum=False, length=32), nullable=False
        ),
        sa.Column("allergies", sa.Text(), nullable=True),
        sa.Column("medication", sa.Text(), nullable=True),
        sa.Column("school", sa.Text(), nullable=True),
        sa.Column("clothing_sizes", sa.Text(), nullable=True),
        sa.Column("notes", sa.Text(), nullable=True),
        sa.Column("photo_url", sa.Text(), nullable=True),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_by", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(["created_by"], ["users.id"], name=op.f("fk_children_created_by")),
        sa.ForeignKeyConstraint(["deleted_by"], ["users.id"], name=op.f("fk_children_deleted_by")),
        sa.ForeignKeyConstraint(["family_id"], ["families.id"], name=op.f("fk_children_family_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_children")),
    )
    op.create_index(
        op.f("ix_children_family_id_created_at_id"), "children", ["family_id", "created_at", "id"], unique=False
    )
    op.create_table(
        "contacts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("family_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("role", sa.Text(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("child_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("notes", sa.Text(), nullable=True),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_by", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(["created_by"], ["users.id"], name=op.f("fk_contacts_created_by")),
        sa.ForeignKeyConstraint(["deleted_by"], ["users.id"], name=op.f("fk_contacts_deleted_by")),
        sa.ForeignKeyConstraint(["family_id"], ["families.id"], name=op.f("fk_contacts_family_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_contacts")),
    )
    op.create_index(op.f("ix_contacts_family_id_name_id"), "contacts", ["family_id", "name", "id"], unique=False)
    op.create_index(
        "ix_contacts_search_text",
        "contacts",
        [
            "family_id",
            sa.literal_column("normalize_search_text(ARRAY[name, role, phone, email, notes])").label("search_text"),
        ],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_with={"gin_pending_list_limit": 64},
    )
    op.create_table(
        "events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("family_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("all_day", sa.Boolean(), nullable=False),
        sa.Column("start_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("end_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("start_date", sa.Date(), nullable=True),
        sa.Column("end_date", sa.Date(), nullable=True),
        sa.Column("home", sa.Enum("A", "B", "none", name="eventhome", native_enum=False, length=32), nullable=False),
        sa.Column("child_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("notes", sa.Text(), nullable=True),
        sa.Column("repeat", sa.Enum("none", "weekly", name="repeat", native_enum=False, length=32), nullable=False),
        sa.Column("repeat_until", sa.Date(), nullable=True),
        sa.Column("source_request_id", sa.Uuid(), nullable=True),
        sa.Column(
            "first_date",
            sa.Date(),
            sa.Computed("COALESCE(start_date, (start_at AT TIME ZONE 'UTC')::date)", persisted=True),
            nullable=False,
        ),
        sa.Column(
            "last_date",
            sa.Date(),
            sa.Computed(
                "CASE WHEN repeat = 'weekly' THEN COALESCE(repeat_until + 7, '9999-12-31') ELSE COALESCE(end_date, (end_at AT TIME ZONE 'UTC')::date) END",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_by", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(["created_by"], ["users.id"], name=op.f("fk_events_created_by")),
        sa.ForeignKeyConstraint(["deleted_by"], ["users.id"], name=op.f("fk_events_deleted_by")),
        sa.ForeignKeyConstraint(["family_id"], ["families.id"], name=op.f("fk_events_family_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_events")),
        sa.UniqueConstraint("source_request_id", name=op.f("uq_events_source_request_id")),
    )
    op.create_index(
        op.f("ix_events_family_id_created_at_id"), "events", ["family_id", "created_at", "id"], unique=False
    )
    op.create_index(
        op.f("ix_events_family_id_last_date_first_date"),
        "events",
        ["family_id", "last_date", "first_date"],
        unique=False,
    )
    op.create_index(
        "ix_events_search_text",
        "events",
        ["family_id", sa.literal_column("normalize_search_text(ARRAY[title, notes])").label("search_text")],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_with={"gin_pending_list_limit": 64},
    )
    op.create_table(
        "expense_series",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("family_id", sa.Uuid(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("next_date", sa.Date(), nullable=True),
        sa.ForeignKeyConstraint(
            ["family_id"], ["families.id"], name=op.f("fk_expense_series_family_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_expense_series")),
    )
    op.create_index(op.f("ix_expense_series_family_id"), "expense_series", ["family_id"], unique=False)
    op.create_index(op.f("ix_expense_series_next_date"), "expense_series", ["next_date"], unique=False)
    op.create_table(
        "files",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("family_id", sa.Uuid(), nullable=False),
        sa.Column("uploaded_by", sa.Uuid(), nullable=False),
        sa.Column(
            "mime_type",
            sa.Enum(
                "image/jpeg",
                "image/png",
                "image/heic",
                "application/pdf",
                name="mimetype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("width", sa.Integer(), nullable=True),
        sa.Column("height", sa.Integer(), nullable=True),
        sa.Column("storage_key", sa.Text(), nullable=False),
        sa.Column("thumbnail_key", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["family_id"], ["families.id"], name=op.f("fk_files_family_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["uploaded_by"], ["users.id"], name=op.f("fk_files_uploaded_by")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_files")),
    )
    op.create_index(
        op.f("ix_files_expires_at"),
        "files",
        ["expires_at"],
        unique=False,
        postgresql_where=sa.text("expires_at IS NOT NULL"),
    )
    op.create_index(op.f("ix_files_family_id"), "files", ["family_id"], unique=False)
    op.create_table(
        "invites",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("family_id", sa.Uuid(), nullable=False),
        sa.Column("code", sa.Text(), nullable=False),
        sa.Column(
            "role", sa.Enum("owner", "coparent", "guardian", name="role", native_enum=False, length=32), nullable=False
        ),
        sa.Column(
            "status",
            sa.Enum("open", "used", "revoked", "expired", name="invitestatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("used_by", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(["created_by"], ["users.id"], name=op.f("fk_invites_created_by")),
        sa.ForeignKeyConstraint(["family_id"], ["families.id"], name=op.f("fk_invites_family_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["used_by"], ["users.id"], name=op.f("fk_invites_used_by")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invites")),
        sa.UniqueConstraint("code", name=op.f("uq_invites_code")),
    )
    op.create_index(
        op.f("ix_invites_family_id_created_at_id"), "invites", ["family_id", "created_at", "id"], unique=False
    )
    op.create_table(
        "memberships",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("family_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "role", sa.Enum("owner", "coparent", "guardian", name="role", native_enum=False, length=32), nullable=False
        ),
        sa.Column(
            "status",
            sa.Enum("active", "removed", name="membershipstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("joined_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("left_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["family_id"], ["families.id"], name=op.f("fk_memberships_family_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_memberships_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_memberships")),
    )
    op.create_index(op.f("ix_memberships_family_id"), "memberships", ["family_id"], unique=False)
    op.create_index(
        "uq_memberships_active_parent_role",
        "memberships",
        ["family_id", "role"],
        unique=True,
        postgresql_where=sa.text("status = 'active' AND role <> 'guardian'"),
    )
    op.create_index(
        "uq_memberships_active_user",
        "memberships",
        ["user_id"],
        unique=True,
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_table(
        "packing_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("family_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("is_regular", sa.Boolean(), nullable=False),
        sa.Column("packed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_by", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(["created_by"], ["users.id"], name=op.f("fk_packing_items_created_by")),
        sa.ForeignKeyConstraint(["deleted_by"], ["users.id"], name=op.f("fk_packing_items_deleted_by")),
        sa.ForeignKeyConstraint(
            ["family_id"], ["families.id"], name=op.f("fk_packing_items_family_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_packing_items")),
    )
    op.create_index(
        op.f("ix_packing_items_family_id_created_at_id"),
        "packing_items",
        ["family_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "parent_requests",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("family_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("holiday", "pattern", "swap", name="requestkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("requester_home", sa.Enum("A", "B", name="home", native_enum=False, length=32), nullable=False),
        sa.Column("child_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=True),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum("pending", "approved", "declined", "withdrawn", name="requeststatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("responder_id", sa.Uuid(), nullable=True),
        sa.Column("response_note", sa.Text(), nullable=True),
        sa.Column("responded_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("destination", sa.Text(), nullable=True),
        sa.Column("home_sequence", sa.Text(), nullable=True),
        sa.Column("handover_time", sa.Text(), nullable=True),
        sa.Column("nights", postgresql.JSONB(astext_type=sa.Text()), nullable=True),
        sa.Column("previous_nights", postgresql.JSONB(astext_type=sa.Text()), nullable=True),
        sa.Column("handover_overrides", postgresql.JSONB(astext_type=sa.Text()), nullable=True),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_by", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(["created_by"], ["users.id"], name=op.f("fk_parent_requests_created_by")),
        sa.ForeignKeyConstraint(["deleted_by"], ["users.id"], name=op.f("fk_parent_requests_deleted_by")),
        sa.ForeignKeyConstraint(
            ["family_id"], ["families.id"], name=op.f("fk_parent_requests_family_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["responder_id"], ["users.id"], name=op.f("fk_parent_requests_responder_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_parent_requests")),
    )
    op.create_index(
        op.f("ix_parent_requests_family_id_status_end_date"),
        "parent_requests",
        ["family_id", "status", "end_date"],
        unique=False,
    )
    op.create_table(
        "purchases",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("family_id", sa.Uuid(), nullable=False),
        sa.Column("buyer_id", sa.Uuid(), nullable=False),
        sa.Column(
            "platform", sa.Enum("ios", "android", name="storeplatform", native_enum=False, length=32), nullable=False
        ),
        sa.Column("provider_ref", sa.Text(), nullable=False),
        sa.Column("amount", sa.Numeric(), nullable=True),
        sa.Column("currency", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum("pending", "paid", "failed", "refunded", name="purchasestatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["buyer_id"], ["users.id"], name=op.f("fk_purchases_buyer_id")),
        sa.ForeignKeyConstraint(
            ["family_id"], ["families.id"], name=op.f("fk_purchases_family_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["provider_ref"], ["store_transactions.provider_ref"], name=op.f("fk_purchases_provider_ref")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_purchases")),
        sa.UniqueConstraint("provider_ref", name=op.f("uq_purchases_provider_ref")),
    )
    op.create_index(
        op.f("ix_purchases_family_id_created_at_id"), "purchases", ["family_id", "created_at", "id"], unique=False
    )
    op.create_index(
        "uq_purchases_paid_family", "purchases", ["family_id"], unique=True, postgresql_where=sa.text("status = 'paid'")
    )
    op.create_table(
        "settlements",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("family_id", sa.Uuid(), nullable=False),
        sa.Column("expense_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("balances", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("undone_by", sa.Uuid(), nullable=True),
        sa.Column("undone_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["created_by"], ["users.id"], name=op.f("fk_settlements_created_by")),
        sa.ForeignKeyConstraint(
            ["family_id"], ["families.id"], name=op.f("fk_settlements_family_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["undone_by"], ["users.id"], name=op.f("fk_settlements_undone_by")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_settlements")),
    )
    op.create_index(
        op.f("ix_settlements_family_id_created_at_id"), "settlements", ["family_id", "created_at", "id"], unique=False
    )
    op.create_table(
        "snapshot_rows",
        sa.Column("export_id", sa.Uuid(), nullable=False),
        sa.Column("table_name", sa.Text(), nullable=False),
        sa.Column("content", sa.JSON(), nullable=False),
        sa.ForeignKeyConstraint(
            ["export_id"], ["pending_exports.id"], name=op.f("fk_snapshot_rows_export_id"), ondelete="CASCADE"
        ),
    )
    op.create_index(
        op.f("ix_snapshot_rows_export_id_table_name"), "snapshot_rows", ["export_id", "table_name"], unique=False
    )
    op.create_table(
        "threads",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("family_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Enum("family", "pair", name="threadkind", native_enum=False, length=32), nullable=False),
        sa.Column("pair_user_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("last_sequence", sa.Integer(), nullable=False),
        sa.Column("last_sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "cardinality(pair_user_ids) = CASE kind WHEN 'pair' THEN 2 ELSE 0 END", name=op.f("ck_threads_pair_size")
        ),
        sa.ForeignKeyConstraint(["family_id"], ["families.id"], name=op.f("fk_threads_family_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_threads")),
        sa.UniqueConstraint("family_id", "pair_user_ids", name=op.f("uq_threads_family_id_pair_user_ids")),
    )
    op.create_table(
        "calendar_feeds",
        sa.Column("membership_id", sa.Uuid(), nullable=False),
        sa.Column("family_id", sa.Uuid(), nullable=False),
        sa.Column("token_hash", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_used_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["family_id"], ["families.id"], name=op.f("fk_calendar_feeds_family_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["membership_id"], ["memberships.id"], name=op.f("fk_calendar_feeds_membership_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("membership_id", name=op.f("pk_calendar_feeds")),
        sa.UniqueConstraint("token_hash", name=op.f("uq_calendar_feeds_token_hash")),
    )
    op.create_index(op.f("ix_calendar_feeds_family_id"), "calendar_feeds", ["family_id"], unique=False)
    op.create_table(
        "documents",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("family_id", sa.Uuid(), nullable=False),
        sa.Column("child_id", sa.Uuid(), nullable=True),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column(
            "category",
            sa.Enum("medical", "school", "id", "other", name="documentcategory", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("file_url", sa.Text(), nullable=False),
        sa.Column(
            "mime_type",
            sa.Enum(
                "image/jpeg",
                "image/png",
                "image/heic",
                "application/pdf",
                name="mimetype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_by", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(["child_id"], ["children.id"], name=op.f("fk_documents_child_id"), ondelete="SET NULL"),
        sa.ForeignKeyConstraint(["created_by"], ["users.id"], name=op.f("fk_documents_created_by")),
        sa.ForeignKeyConstraint(["deleted_by"], ["users.id"], name=op.f("fk_documents_deleted_by")),
        sa.ForeignKeyConstraint(
            ["family_id"], ["families.id"], name=op.f("fk_documents_family_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_documents")),
    )
    op.create_index(op.f("ix_documents_child_id"), "documents", ["child_id"], unique=False)
    op.create_index(
        op.f("ix_documents_family_id_created_at_id"), "documents", ["family_id", "created_at", "id"], unique=False
    )
    op.create_index(
        "ix_documents_search_text",
        "documents",
        ["family_id", sa.literal_column("normalize_search_text(ARRAY[title])").label("search_text")],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_with={"gin_pending_list_limit": 64},
    )
    op.create_table(
        "expenses",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("family_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=True),
        sa.Column("amount", sa.Numeric(precision=10, scale=2), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "school",
                "clothing",
                "health",
                "activities",
                "other",
                name="expensecategory",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("child_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("receipt_url", sa.Text(), nullable=True),
        sa.Column("payer_id", sa.Uuid(), nullable=False),
        sa.Column("payer_share_pct", sa.Integer(), nullable=False),
        sa.Column("paid_by_guardian", sa.Boolean(), nullable=False),
        sa.Column("counterparty_id", sa.Uuid(), nullable=True),
        sa.Column("owed_amount", sa.Numeric(precision=10, scale=2), nullable=False),
        sa.Column("settlement_id", sa.Uuid(), nullable=True),
        sa.Column("settled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("series_id", sa.Uuid(), nullable=True),
        sa.Column("month_index", sa.Integer(), nullable=True),
        sa.Column("question", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_by", sa.Uuid(), nullable=True),
        sa.CheckConstraint("amount > 0 AND owed_amount BETWEEN 0 AND amount", name=op.f("ck_expenses_amount_range")),
        sa.CheckConstraint("counterparty_id <> payer_id", name=op.f("ck_expenses_distinct_parties")),
        sa.ForeignKeyConstraint(["counterparty_id"], ["users.id"], name=op.f("fk_expenses_counterparty_id")),
        sa.ForeignKeyConstraint(["created_by"], ["users.id"], name=op.f("fk_expenses_created_by")),
        sa.ForeignKeyConstraint(["deleted_by"], ["users.id"], name=op.f("fk_expenses_deleted_by")),
        sa.ForeignKeyConstraint(["family_id"], ["families.id"], name=op.f("fk_expenses_family_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["payer_id"], ["users.id"], name=op.f("fk_expenses_payer_id")),
        sa.ForeignKeyConstraint(["series_id"], ["expense_series.id"], name=op.f("fk_expenses_series_id")),
        sa.ForeignKeyConstraint(["settlement_id"], ["settlements.id"], name=op.f("fk_expenses_settlement_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_expenses")),
        sa.UniqueConstraint("series_id", "month_index", name=op.f("uq_expenses_series_id_month_index")),
    )
    op.create_index(
        op.f("ix_expenses_family_id_date_created_at_id"),
        "expenses",
        ["family_id", "date", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_expenses_search_text",
        "expenses",
        ["family_id", sa.literal_column("normalize_search_text(ARRAY[title, category])").label("search_text")],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_with={"gin_pending_list_limit": 64},
    )
    op.create_index(op.f("ix_expenses_settlement_id"), "expenses", ["settlement_id"], unique=False)
    op.create_index(
        "ix_expenses_unsettled",
        "expenses",
        ["family_id", "date", "created_at", "id"],
        unique=False,
        postgresql_include=["currency", "payer_id", "counterparty_id", "owed_amount"],
        postgresql_where=sa.text("deleted_at IS NULL AND settlement_id IS NULL"),
    )
    op.create_table(
        "file_attachments",
        sa.Column("file_id", sa.Uuid(), nullable=False),
        sa.Column("record_type", sa.Text(), nullable=False),
        sa.Column("record_id", sa.Uuid(), nullable=False),
        sa.Column("family_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["family_id"], ["families.id"], name=op.f("fk_file_attachments_family_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["file_id"], ["files.id"], name=op.f("fk_file_attachments_file_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("file_id", "record_type", "record_id", name=op.f("pk_file_attachments")),
    )
    op.create_index(op.f("ix_file_attachments_family_id"), "file_attachments", ["family_id"], unique=False)
    op.create_index(op.f("ix_file_attachments_record_id"), "file_attachments", ["record_id"], unique=False)
    op.create_table(
        "guardian_permissions",
        sa.Column("membership_id", sa.Uuid(), nullable=False),
        sa.Column(
            "area",
            sa.Enum(
                "calendar",
                "children",
                "timeline",
                "messages",
                "contacts",
                "documents",
                "wishlist",
                "expenses",
                name="area",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("level", sa.Enum("none", "view", "edit", name="level", native_enum=False, length=32), nullable=False),
        sa.ForeignKeyConstraint(
            ["membership_id"],
            ["memberships.id"],
            name=op.f("fk_guardian_permissions_membership_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("membership_id", "area", name=op.f("pk_guardian_permissions")),
    )
    op.create_table(
        "idempotency_keys",
        sa.Column("membership_id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["membership_id"], ["memberships.id"], name=op.f("fk_idempotency_keys_membership_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("membership_id", "key", name=op.f("pk_idempotency_keys")),
    )
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("family_id", sa.Uuid(), nullable=False),
        sa.Column("thread_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("attachment_url", sa.Text(), nullable=True),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("read_times", postgresql.JSONB(astext_type=sa.Text()), server_default="{}", nullable=False),
        sa.ForeignKeyConstraint(["family_id"], ["families.id"], name=op.f("fk_messages_family_id"), ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["sender_id"], ["users.id"], name=op.f("fk_messages_sender_id")),
        sa.ForeignKeyConstraint(["thread_id"], ["threads.id"], name=op.f("fk_messages_thread_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
        sa.UniqueConstraint("thread_id", "sent_at", name=op.f("uq_messages_thread_id_sent_at")),
    )
    op.create_index(op.f("ix_messages_family_id_sent_at_id"), "messages", ["family_id", "sent_at", "id"], unique=False)
    op.create_index(
        "ix_messages_search_text",
        "messages",
        ["family_id", sa.literal_column("normalize_search_text(ARRAY[text])").label("search_text")],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_with={"gin_pending_list_limit": 64},
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("family_id", sa.Uuid(), nullable=False),
        sa.Column("membership_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "messages",
                "requests",
                "calendar",
                "timeline",
                "expenses",
                "health",
                "deletions",
                "members",
                name="notificationkind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "area",
            sa.Enum(
                "calendar",
                "children",
                "timeline",
                "messages",
                "contacts",
                "documents",
                "wishlist",
                "expenses",
                name="area",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("record_type", sa.Text(), nullable=False),
        sa.Column("record_id", sa.Uuid(), nullable=False),
        sa.Column(
            "action",
            sa.Enum(
                "created",
                "updated",
                "deleted",
                "restored",
                "approved",
                "declined",
                "withdrawn",
                "joined",
                "left",
                "removed",
                name="auditaction",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column("label", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("unseen_since", sa.DateTime(timezone=True), nullable=True),
        sa.Column("needs_email", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["actor_id"], ["users.id"], name=op.f("fk_notifications_actor_id")),
        sa.ForeignKeyConstraint(
            ["family_id"], ["families.id"], name=op.f("fk_notifications_family_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["membership_id"], ["memberships.id"], name=op.f("fk_notifications_membership_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
        sa.UniqueConstraint("membership_id", "record_id", name=op.f("uq_notifications_membership_id_record_id")),
    )
    op.create_index(op.f("ix_notifications_family_id"), "notifications", ["family_id"], unique=False)
    op.create_index(
        op.f("ix_notifications_membership_id_created_at_id"),
        "notifications",
        ["membership_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_notifications_unseen_since"),
        "notifications",
        ["unseen_since"],
        unique=False,
        postgresql_where=sa.text("needs_email"),
    )
    op.create_table(
        "occurrence_exceptions",
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("week_index", sa.Integer(), nullable=False),
        sa.Column("family_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_deleted", sa.Boolean(), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_by", sa.Uuid(), nullable=True),
        sa.Column("overrides", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("edit_times", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("moved_first_date", sa.Date(), nullable=True),
        sa.Column("moved_last_date", sa.Date(), nullable=True),
        sa.ForeignKeyConstraint(["deleted_by"], ["users.id"], name=op.f("fk_occurrence_exceptions_deleted_by")),
        sa.ForeignKeyConstraint(
            ["event_id"], ["events.id"], name=op.f("fk_occurrence_exceptions_event_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["family_id"], ["families.id"], name=op.f("fk_occurrence_exceptions_family_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("event_id", "week_index", name=op.f("pk_occurrence_exceptions")),
    )
    op.create_index(op.f("ix_occurrence_exceptions_family_id"), "occurrence_exceptions", ["family_id"], unique=False)
    op.create_table(
        "read_positions",
        sa.Column("thread_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("read_through", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["thread_id"], ["threads.id"], name=op.f("fk_read_positions_thread_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_read_positions_user_id")),
        sa.PrimaryKeyConstraint("thread_id", "user_id", name=op.f("pk_read_positions")),
    )
    op.create_table(
        "timeline_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("family_id", sa.Uuid(), nullable=False),
        sa.Column("child_id", sa.Uuid(), nullable=False),
        sa.Column(
            "category",
            sa.Enum("health", "school", "milestone", "general", name="timelinecategory", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("photo_urls", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("edited_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_by", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["child_id"], ["children.id"], name=op.f("fk_timeline_entries_child_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["created_by"], ["users.id"], name=op.f("fk_timeline_entries_created_by")),
        sa.ForeignKeyConstraint(["deleted_by"], ["users.id"], name=op.f("fk_timeline_entries_deleted_by")),
        sa.ForeignKeyConstraint(
            ["family_id"], ["families.id"], name=op.f("fk_timeline_entries_family_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_timeline_entries")),
    )
    op.create_index(
        op.f("ix_timeline_entries_child_id_created_at_id"),
        "timeline_entries",
        ["child_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_timeline_entries_family_id_category_created_at_id"),
        "timeline_entries",
        ["family_id", "category", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_timeline_entries_family_id_created_at_id"),
        "timeline_entries",
        ["family_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        "ix_timeline_entries_search_text",
        "timeline_entries",
        ["family_id", sa.literal_column("normalize_search_text(ARRAY[body])").label("search_text")],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_with={"gin_pending_list_limit": 64},
    )
    op.create_table(
        "wishlist_items",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("family_id", sa.Uuid(), nullable=False),
        sa.Column("child_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("url", sa.Text(), nullable=True),
        sa.Column("est_price", sa.Numeric(precision=10, scale=2), nullable=True),
        sa.Column(
            "status", sa.Enum("wanted", "bought", name="wishliststatus", native_enum=False, length=32), nullable=False
        ),
        sa.Column("bought_by", sa.Uuid(), nullable=True),
        sa.Column("bought_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("expense_id", sa.Uuid(), nullable=True),
        sa.Column("created_by", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("deleted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deleted_by", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(["bought_by"], ["users.id"], name=op.f("fk_wishlist_items_bought_by")),
        sa.ForeignKeyConstraint(
            ["child_id"], ["children.id"], name=op.f("fk_wishlist_items_child_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["created_by"], ["users.id"], name=op.f("fk_wishlist_items_created_by")),
        sa.ForeignKeyConstraint(["deleted_by"], ["users.id"], name=op.f("fk_wishlist_items_deleted_by")),
        sa.ForeignKeyConstraint(
            ["expense_id"], ["expenses.id"], name=op.f("fk_wishlist_items_expense_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["family_id"], ["families.id"], name=op.f("fk_wishlist_items_family_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_wishlist_items")),
    )
    op.create_index(op.f("ix_wishlist_items_child_id"), "wishlist_items", ["child_id"], unique=False)
    op.create_index(op.f("ix_wishlist_items_expense_id"), "wishlist_items", ["expense_id"], unique=False)
    op.create_index(
        op.f("ix_wishlist_items_family_id_created_at_id"),
        "wishlist_items",
        ["family_id", "created_at", "id"],
        unique=False,
    )
