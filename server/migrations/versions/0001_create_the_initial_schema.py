"""Create the initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "rate_limit_events",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("key", sa.LargeBinary(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_rate_limit_events")),
    )
    op.create_index(
        op.f("ix_rate_limit_events_key_expires_at"),
        "rate_limit_events",
        ["key", "expires_at"],
        unique=False,
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("destination", sa.Text(), nullable=False),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("failure_count", sa.BigInteger(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("destination", name=op.f("pk_sign_in_codes")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column("display_name", sa.Text(), nullable=True),
        sa.Column(
            "text_size",
            sa.Enum("large", "xlarge", name="textsize", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("disclaimer_accepted_at", sa.BigInteger(), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
        sa.UniqueConstraint("phone", name=op.f("uq_users_phone")),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("last_used_token_hash", sa.LargeBinary(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
    op.create_table(
        "members",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_user_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "relation",
            sa.Enum(
                "self",
                "parent",
                "spouse",
                "child",
                "other",
                name="relation",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("birth_year", sa.BigInteger(), nullable=True),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("allergies", sa.Text(), nullable=True),
        sa.Column("conditions", sa.Text(), nullable=True),
        sa.Column("emergency_contact", sa.Text(), nullable=True),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("row_count", sa.BigInteger(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column(
            "link_status",
            sa.Enum("none", "linked", "unlinked", name="linkstatus", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("linked_user_id", sa.Uuid(), nullable=True),
        sa.Column("is_linked_user_patient", sa.Boolean(), nullable=False),
        sa.Column("owner_synced_version", sa.BigInteger(), nullable=False),
        sa.Column("owner_synced_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("linked_user_synced_version", sa.BigInteger(), nullable=False),
        sa.Column("linked_user_synced_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["linked_user_id"], ["users.id"], name=op.f("fk_members_linked_user_id")
        ),
        sa.ForeignKeyConstraint(
            ["owner_user_id"],
            ["users.id"],
            name=op.f("fk_members_owner_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_members")),
    )
    op.create_index(op.f("ix_members_linked_user_id"), "members", ["linked_user_id"], unique=False)
    op.create_index(op.f("ix_members_owner_user_id"), "members", ["owner_user_id"], unique=False)
    op.create_table(
        "member_invitations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("code_hash", sa.LargeBinary(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("claimant_user_id", sa.Uuid(), nullable=True),
        sa.Column("is_claimant_patient", sa.Boolean(), nullable=False),
        sa.Column("is_declined", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["claimant_user_id"],
            ["users.id"],
            name=op.f("fk_member_invitations_claimant_user_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("fk_member_invitations_member_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_member_invitations")),
        sa.UniqueConstraint("code_hash", name=op.f("uq_member_invitations_code_hash")),
        sa.UniqueConstraint("member_id", name=op.f("uq_member_invitations_member_id")),
    )
    op.create_index(
        op.f("ix_member_invitations_claimant_user_id"),
        "member_invitations",
        ["claimant_user_id"],
        unique=False,
    )
    op.create_table(
        "member_removals",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("replaced_by_member_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["replaced_by_member_id"],
            ["members.id"],
            name=op.f("fk_member_removals_replaced_by_member_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_member_removals_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "member_id", name=op.f("pk_member_removals")),
    )
    op.create_index(
        op.f("ix_member_removals_member_id"), "member_removals", ["member_id"], unique=False
    )
    op.create_index(
        op.f("ix_member_removals_replaced_by_member_id"),
        "member_removals",
        ["replaced_by_member_id"],
        unique=False,
    )
    op.create_table(
        "records",
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column("record_date", sa.Date(), nullable=False),
        sa.Column("doctor_name", sa.Text(), nullable=True),
        sa.Column("facility", sa.Text(), nullable=True),
        sa.Column("notes", sa.Text(), nullable=True),
        sa.Column("source", sa.Text(), nullable=False),
        sa.Column("created_at", sa.BigInteger(), nullable=False),
        sa.Column("updated_at", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_records_member_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("member_id", "id", name=op.f("pk_records")),
    )
    op.create_index(
        op.f("ix_records_member_id_version"), "records", ["member_id", "version"], unique=True
    )
    op.create_table(
        "refresh_tokens",
        sa.Column("token_hash", sa.LargeBinary(), nullable=False),
        sa.Column("auth_session_id", sa.Uuid(), nullable=False),
        sa.Column("predecessor_hash", sa.LargeBinary(), nullable=True),
        sa.ForeignKeyConstraint(
            ["auth_session_id"],
            ["auth_sessions.id"],
            name=op.f("fk_refresh_tokens_auth_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("token_hash", name=op.f("pk_refresh_tokens")),
    )
    op.create_index(
        op.f("ix_refresh_tokens_auth_session_id"),
        "refresh_tokens",
        ["auth_session_id"],
        unique=False,
    )
    op.create_table(
        "tombstones",
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("entity_type", sa.Text(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=True),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_tombstones_member_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("member_id", "entity_type", "id", name=op.f("pk_tombstones")),
    )
    op.create_index(
        op.f("ix_tombstones_member_id_version"), "tombstones", ["member_id", "version"], unique=True
    )
    op.create_table(
        "lab_readings",
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("record_id", sa.Uuid(), nullable=False),
        sa.Column("label", sa.Text(), nullable=False),
        sa.Column("value", sa.Double(), nullable=False),
        sa.Column("unit", sa.Text(), nullable=False),
        sa.Column("taken_on", sa.Date(), nullable=False),
        sa.Column("created_at", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id", "record_id"],
            ["records.member_id", "records.id"],
            name=op.f("fk_lab_readings_member_id_record_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("fk_lab_readings_member_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("member_id", "id", name=op.f("pk_lab_readings")),
    )
    op.create_index(
        op.f("ix_lab_readings_member_id_record_id"),
        "lab_readings",
        ["member_id", "record_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_lab_readings_member_id_version"),
        "lab_readings",
        ["member_id", "version"],
        unique=True,
    )
    op.create_table(
        "medicines",
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("record_id", sa.Uuid(), nullable=True),
        sa.Column("meal_relation", sa.Text(), nullable=False),
        sa.Column("instructions", sa.Text(), nullable=True),
        sa.Column("color", sa.Text(), nullable=False),
        sa.Column("is_stock_tracked", sa.Boolean(), nullable=False),
        sa.Column("refill_threshold", sa.Numeric(precision=9, scale=3), nullable=False),
        sa.Column("created_at", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id", "record_id"],
            ["records.member_id", "records.id"],
            name=op.f("fk_medicines_member_id_record_id"),
        ),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_medicines_member_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("member_id", "id", name=op.f("pk_medicines")),
    )
    op.create_index(
        op.f("ix_medicines_member_id_version"), "medicines", ["member_id", "version"], unique=True
    )
    op.create_table(
        "record_pages",
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("record_id", sa.Uuid(), nullable=False),
        sa.Column("mime_type", sa.Text(), nullable=False),
        sa.Column("size_bytes", sa.BigInteger(), nullable=False),
        sa.Column("order", sa.BigInteger(), nullable=False),
        sa.Column("storage_key", sa.Uuid(), nullable=True),
        sa.Column("file_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["member_id", "record_id"],
            ["records.member_id", "records.id"],
            name=op.f("fk_record_pages_member_id_record_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("fk_record_pages_member_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("member_id", "id", name=op.f("pk_record_pages")),
        sa.UniqueConstraint("storage_key", name=op.f("uq_record_pages_storage_key")),
    )
    op.create_index(op.f("ix_record_pages_file_id"), "record_pages", ["file_id"], unique=False)
    op.create_index(
        op.f("ix_record_pages_member_id_record_id"),
        "record_pages",
        ["member_id", "record_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_record_pages_member_id_version"),
        "record_pages",
        ["member_id", "version"],
        unique=True,
    )
    op.create_table(
        "dose_events",
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("dose_id", sa.Uuid(), nullable=False),
        sa.Column("medicine_id", sa.Uuid(), nullable=False),
        sa.Column("dose_time_id", sa.Uuid(), nullable=True),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("local_date", sa.Date(), nullable=False),
        sa.Column("time_of_day", sa.Text(), nullable=False),
        sa.Column("scheduled_at", sa.BigInteger(), nullable=False),
        sa.Column("dose_qty", sa.Numeric(precision=9, scale=3), nullable=False),
        sa.Column("dose_unit", sa.Text(), nullable=False),
        sa.Column("strength", sa.Text(), nullable=True),
        sa.Column("form", sa.Text(), nullable=False),
        sa.Column("taken_at", sa.BigInteger(), nullable=True),
        sa.Column("acted_at", sa.BigInteger(), nullable=False),
        sa.Column("acted_by_user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id", "medicine_id"],
            ["medicines.member_id", "medicines.id"],
            name=op.f("fk_dose_events_member_id_medicine_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["member_id"], ["members.id"], name=op.f("fk_dose_events_member_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("member_id", "id", name=op.f("pk_dose_events")),
    )
    op.create_index(
        op.f("ix_dose_events_member_id_medicine_id"),
        "dose_events",
        ["member_id", "medicine_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_dose_events_member_id_version"),
        "dose_events",
        ["member_id", "version"],
        unique=True,
    )
    op.create_table(
        "schedule_versions",
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("medicine_id", sa.Uuid(), nullable=False),
        sa.Column("sequence_number", sa.BigInteger(), nullable=False),
        sa.Column("replaced_version_ids", sa.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("effective_from", sa.Text(), nullable=False),
        sa.Column("mode", sa.Text(), nullable=False),
        sa.Column("strength", sa.Text(), nullable=True),
        sa.Column("form", sa.Text(), nullable=False),
        sa.Column("dose_unit", sa.Text(), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=True),
        sa.Column("max_dose_count", sa.BigInteger(), nullable=True),
        sa.Column("course_started_at", sa.Text(), nullable=True),
        sa.Column("as_needed_dose_qty", sa.Numeric(precision=9, scale=3), nullable=True),
        sa.Column("schedules", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.BigInteger(), nullable=False),
        sa.Column("created_by_user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id", "medicine_id"],
            ["medicines.member_id", "medicines.id"],
            name=op.f("fk_schedule_versions_member_id_medicine_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("fk_schedule_versions_member_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("member_id", "id", name=op.f("pk_schedule_versions")),
    )
    op.create_index(
        op.f("ix_schedule_versions_member_id_medicine_id"),
        "schedule_versions",
        ["member_id", "medicine_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_schedule_versions_member_id_version"),
        "schedule_versions",
        ["member_id", "version"],
        unique=True,
    )
    op.create_table(
        "stock_entries",
        sa.Column("member_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("medicine_id", sa.Uuid(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("quantity", sa.Numeric(precision=9, scale=3), nullable=False),
        sa.Column("at", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["member_id", "medicine_id"],
            ["medicines.member_id", "medicines.id"],
            name=op.f("fk_stock_entries_member_id_medicine_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["member_id"],
            ["members.id"],
            name=op.f("fk_stock_entries_member_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("member_id", "id", name=op.f("pk_stock_entries")),
    )
    op.create_index(
        op.f("ix_stock_entries_member_id_medicine_id"),
        "stock_entries",
        ["member_id", "medicine_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_stock_entries_member_id_version"),
        "stock_entries",
        ["member_id", "version"],
        unique=True,
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_stock_entries_member_id_version"), table_name="stock_entries")
    op.drop_index(op.f("ix_stock_entries_member_id_medicine_id"), table_name="stock_entries")
    op.drop_table("stock_entries")
    op.drop_index(op.f("ix_schedule_versions_member_id_version"), table_name="schedule_versions")
    op.drop_index(
        op.f("ix_schedule_versions_member_id_medicine_id"), table_name="schedule_versions"
    )
    op.drop_table("schedule_versions")
    op.drop_index(op.f("ix_dose_events_member_id_version"), table_name="dose_events")
    op.drop_index(op.f("ix_dose_events_member_id_medicine_id"), table_name="dose_events")
    op.drop_table("dose_events")
    op.drop_index(op.f("ix_record_pages_member_id_version"), table_name="record_pages")
    op.drop_index(op.f("ix_record_pages_member_id_record_id"), table_name="record_pages")
    op.drop_index(op.f("ix_record_pages_file_id"), table_name="record_pages")
    op.drop_table("record_pages")
    op.drop_index(op.f("ix_medicines_member_id_version"), table_name="medicines")
    op.drop_table("medicines")
    op.drop_index(op.f("ix_lab_readings_member_id_version"), table_name="lab_readings")
    op.drop_index(op.f("ix_lab_readings_member_id_record_id"), table_name="lab_readings")
    op.drop_table("lab_readings")
    op.drop_index(op.f("ix_tombstones_member_id_version"), table_name="tombstones")
    op.drop_table("tombstones")
    op.drop_index(op.f("ix_refresh_tokens_auth_session_id"), table_name="refresh_tokens")
    op.drop_table("refresh_tokens")
    op.drop_index(op.f("ix_records_member_id_version"), table_name="records")
    op.drop_table("records")
    op.drop_index(op.f("ix_member_removals_replaced_by_member_id"), table_name="member_removals")
    op.drop_index(op.f("ix_member_removals_member_id"), table_name="member_removals")
    op.drop_table("member_removals")
    op.drop_index(op.f("ix_member_invitations_claimant_user_id"), table_name="member_invitations")
    op.drop_table("member_invitations")
    op.drop_index(op.f("ix_members_owner_user_id"), table_name="members")
    op.drop_index(op.f("ix_members_linked_user_id"), table_name="members")
    op.drop_table("members")
    op.drop_index(op.f("ix_auth_sessions_user_id"), table_name="auth_sessions")
    op.drop_table("auth_sessions")
    op.drop_table("users")
    op.drop_table("sign_in_codes")
    op.drop_index(op.f("ix_rate_limit_events_key_expires_at"), table_name="rate_limit_events")
    op.drop_table("rate_limit_events")
