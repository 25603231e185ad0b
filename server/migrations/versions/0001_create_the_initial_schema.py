"""Create the initial schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.schema import SchemaItem

revision = "0001"
down_revision = None

TIMESTAMP = sa.DateTime(timezone=True)
QUANTITY = sa.Numeric(9, 3)


def upgrade() -> None:
    create_account_tables()
    create_member_tables()
    create_record_tables()
    create_medicine_tables()


def downgrade() -> None:
    op.execute(
        "DROP TABLE stock_entries, dose_events, schedule_versions, medicines, lab_readings,"
        " record_pages, records, tombstones, member_invitations, member_removals, members,"
        " rate_limit_events, sign_in_codes, refresh_tokens, auth_sessions, users"
    )


def build_cascade_key(table_name: str) -> sa.ForeignKey:
    return sa.ForeignKey(f"{table_name}.id", ondelete="CASCADE")


def build_parent_key(column_name: str, parent_table: str) -> list[SchemaItem]:
    parent_columns = [f"{parent_table}.member_id", f"{parent_table}.id"]
    return [
        sa.Column(column_name, sa.Uuid, nullable=False),
        sa.ForeignKeyConstraint(["member_id", column_name], parent_columns, ondelete="CASCADE"),
        sa.Index(None, "member_id", column_name),
    ]


def create_synced_table(table_name: str, *items: SchemaItem) -> None:
    op.create_table(
        table_name,
        sa.Column("member_id", sa.Uuid, build_cascade_key("members"), primary_key=True),
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("version", sa.BigInteger, nullable=False),
        sa.Index(None, "member_id", "version", unique=True),
        *items,
    )


def create_account_tables() -> None:
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("email", sa.Text, unique=True),
        sa.Column("phone", sa.Text, unique=True),
        sa.Column("display_name", sa.Text),
        sa.Column("text_size", sa.String(32), nullable=False),
        sa.Column("disclaimer_accepted_at", sa.BigInteger),
        sa.Column("created_at", TIMESTAMP, server_default=sa.func.now(), nullable=False),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("user_id", sa.Uuid, build_cascade_key("users"), nullable=False, index=True),
        sa.Column("last_used_token_hash", sa.LargeBinary),
        sa.Column("expires_at", TIMESTAMP, nullable=False),
    )
    op.create_table(
        "refresh_tokens",
        sa.Column("token_hash", sa.LargeBinary, primary_key=True),
        sa.Column(
            "auth_session_id",
            sa.Uuid,
            build_cascade_key("auth_sessions"),
            nullable=False,
            index=True,
        ),
        sa.Column("predecessor_hash", sa.LargeBinary),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("destination", sa.Text, primary_key=True),
        sa.Column("code_hash", sa.Text, nullable=False),
        sa.Column("failure_count", sa.BigInteger, nullable=False),
        sa.Column("expires_at", TIMESTAMP, nullable=False),
    )
    op.create_table(
        "rate_limit_events",
        sa.Column("id", sa.BigInteger, sa.Identity(), primary_key=True),
        sa.Column("key", sa.LargeBinary, nullable=False),
        sa.Column("expires_at", TIMESTAMP, nullable=False),
        sa.Index(None, "key", "expires_at"),
    )


def create_member_tables() -> None:
    op.create_table(
        "members",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("owner_user_id", sa.Uuid, build_cascade_key("users"), nullable=False, index=True),
        sa.Column("name", sa.Text, nullable=False),
        sa.Column("relation", sa.String(32), nullable=False),
        sa.Column("birth_year", sa.BigInteger),
        sa.Column("time_zone", sa.Text, nullable=False),
        sa.Column("allergies", sa.Text),
        sa.Column("conditions", sa.Text),
        sa.Column("emergency_contact", sa.Text),
        sa.Column("version", sa.BigInteger, nullable=False),
        sa.Column("row_count", sa.BigInteger, nullable=False),
        sa.Column("created_at", TIMESTAMP, server_default=sa.func.now(), nullable=False),
        sa.Column("link_status", sa.String(32), nullable=False),
        sa.Column("linked_user_id", sa.Uuid, sa.ForeignKey("users.id"), index=True),
        sa.Column("is_linked_user_patient", sa.Boolean, nullable=False),
        sa.Column("owner_synced_version", sa.BigInteger, nullable=False),
        sa.Column("owner_synced_at", TIMESTAMP),
        sa.Column("linked_user_synced_version", sa.BigInteger, nullable=False),
        sa.Column("linked_user_synced_at", TIMESTAMP),
    )
    op.create_table(
        "member_removals",
        sa.Column("user_id", sa.Uuid, build_cascade_key("users"), primary_key=True),
        sa.Column("member_id", sa.Uuid, primary_key=True, index=True),
        sa.Column(
            "replaced_by_member_id",
            sa.Uuid,
            sa.ForeignKey("members.id", ondelete="SET NULL"),
            index=True,
        ),
    )
    op.create_table(
        "member_invitations",
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("member_id", sa.Uuid, build_cascade_key("members"), nullable=False, unique=True),
        sa.Column("code_hash", sa.LargeBinary, nullable=False, unique=True),
        sa.Column("expires_at", TIMESTAMP, nullable=False),
        sa.Column("claimant_user_id", sa.Uuid, build_cascade_key("users"), index=True),
        sa.Column("is_claimant_patient", sa.Boolean, nullable=False),
        sa.Column("is_declined", sa.Boolean, nullable=False),
    )
    op.create_table(
        "tombstones",
        sa.Column("member_id", sa.Uuid, build_cascade_key("members"), primary_key=True),
        sa.Column("entity_type", sa.Text, primary_key=True),
        sa.Column("id", sa.Uuid, primary_key=True),
        sa.Column("version", sa.BigInteger),
        sa.Index(None, "member_id", "version", unique=True),
    )


def create_record_tables() -> None:
    create_synced_table(
        "records",
        sa.Column("title", sa.Text, nullable=False),
        sa.Column("type", sa.Text, nullable=False),
        sa.Column("record_date", sa.Date, nullable=False),
        sa.Column("doctor_name", sa.Text),
        sa.Column("facility", sa.Text),
        sa.Column("notes", sa.Text),
        sa.Column("source", sa.Text, nullable=False),
        sa.Column("created_at", sa.BigInteger, nullable=False),
        sa.Column("updated_at", sa.BigInteger, nullable=False),
    )
    create_synced_table(
        "record_pages",
        *build_parent_key("record_id", "records"),
        sa.Column("mime_type", sa.Text, nullable=False),
        sa.Column("size_bytes", sa.BigInteger, nullable=False),
        sa.Column("order", sa.BigInteger, nullable=False),
        sa.Column("storage_key", sa.Uuid, unique=True),
        sa.Column("file_id", sa.Uuid, index=True),
    )
    create_synced_table(
        "lab_readings",
        *build_parent_key("record_id", "records"),
        sa.Column("label", sa.Text, nullable=False),
        sa.Column("value", sa.Double, nullable=False),
        sa.Column("unit", sa.Text, nullable=False),
        sa.Column("taken_on", sa.Date, nullable=False),
        sa.Column("created_at", sa.BigInteger, nullable=False),
    )


def create_medicine_tables() -> None:
    create_synced_table(
        "medicines",
        sa.Column("name", sa.Text, nullable=False),
        sa.Column("record_id", sa.Uuid),
        sa.Column("meal_relation", sa.Text, nullable=False),
        sa.Column("instructions", sa.Text),
        sa.Column("color", sa.Text, nullable=False),
        sa.Column("is_stock_tracked", sa.Boolean, nullable=False),
        sa.Column("refill_threshold", QUANTITY, nullable=False),
        sa.Column("created_at", sa.BigInteger, nullable=False),
        sa.ForeignKeyConstraint(["member_id", "record_id"], ["records.member_id", "records.id"]),
    )
    create_synced_table(
        "schedule_versions",
        *build_parent_key("medicine_id", "medicines"),
        sa.Column("sequence_number", sa.BigInteger, nullable=False),
        sa.Column("replaced_version_ids", sa.ARRAY(sa.Uuid), nullable=False),
        sa.Column("effective_from", sa.Text, nullable=False),
        sa.Column("mode", sa.Text, nullable=False),
        sa.Column("strength", sa.Text),
        sa.Column("form", sa.Text, nullable=False),
        sa.Column("dose_unit", sa.Text, nullable=False),
        sa.Column("start_date", sa.Date, nullable=False),
        sa.Column("end_date", sa.Date),
        sa.Column("max_dose_count", sa.BigInteger),
        sa.Column("course_started_at", sa.Text),
        sa.Column("as_needed_dose_qty", QUANTITY),
        sa.Column("schedules", JSONB, nullable=False),
        sa.Column("created_at", sa.BigInteger, nullable=False),
        sa.Column("created_by_user_id", sa.Uuid, nullable=False),
    )
    create_synced_table(
        "dose_events",
        *build_parent_key("medicine_id", "medicines"),
        sa.Column("dose_id", sa.Uuid, nullable=False),
        sa.Column("dose_time_id", sa.Uuid),
        sa.Column("status", sa.Text, nullable=False),
        sa.Column("local_date", sa.Date, nullable=False),
        sa.Column("time_of_day", sa.Text, nullable=False),
        sa.Column("scheduled_at", sa.BigInteger, nullable=False),
        sa.Column("dose_qty", QUANTITY, nullable=False),
        sa.Column("dose_unit", sa.Text, nullable=False),
        sa.Column("strength", sa.Text),
        sa.Column("form", sa.Text, nullable=False),
        sa.Column("taken_at", sa.BigInteger),
        sa.Column("acted_at", sa.BigInteger, nullable=False),
        sa.Column("acted_by_user_id", sa.Uuid, nullable=False),
    )
    create_synced_table(
        "stock_entries",
        *build_parent_key("medicine_id", "medicines"),
        sa.Column("reason", sa.Text, nullable=False),
        sa.Column("quantity", QUANTITY, nullable=False),
        sa.Column("at", sa.BigInteger, nullable=False),
        sa.Column("created_at", sa.BigInteger, nullable=False),
    )
