"""Create the schema"""

import sqlalchemy as sa
import sqlmodel
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "sign_in_code",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("email", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("code_hash", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("is_used", sa.Boolean(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("sign_in_code_pkey")),
    )
    op.create_index(op.f("sign_in_code_email_index"), "sign_in_code", ["email"], unique=False)
    op.create_table(
        "user_account",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("display_name", sqlmodel.sql.sqltypes.AutoString(length=200), nullable=False),
        sa.Column(
            "plan",
            sa.Enum("free", "paid", name="plan", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("plan_expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("editable_project_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("deleted_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.CheckConstraint("plan IN ('free', 'paid')", name="user_account_plan_check"),
        sa.PrimaryKeyConstraint("id", name=op.f("user_account_pkey")),
        sa.UniqueConstraint("email", name=op.f("user_account_email_key")),
    )
    op.create_index(
        op.f("user_account_deleted_at_index"), "user_account", ["deleted_at"], unique=False
    )
    op.create_table(
        "auth_session",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["user_account.id"],
            name=op.f("auth_session_user_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("auth_session_pkey")),
    )
    op.create_index(op.f("auth_session_user_id_index"), "auth_session", ["user_id"], unique=False)
    op.create_table(
        "home",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("home_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("deleted_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("timestamps", postgresql.JSON(astext_type=sa.Text()), nullable=False),
        sa.Column("name", sqlmodel.sql.sqltypes.AutoString(length=200), nullable=False),
        sa.Column(
            "units",
            sa.Enum("imperial", "metric", name="unitsystem", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("currency", sqlmodel.sql.sqltypes.AutoString(length=3), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("head_revision", sa.BigInteger(), nullable=False),
        sa.Column("entity_revisions", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("closes_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.CheckConstraint("units IN ('imperial', 'metric')", name="home_units_check"),
        sa.ForeignKeyConstraint(
            ["home_id"], ["home.id"], name=op.f("home_home_id_fkey"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["user_account.id"], name=op.f("home_owner_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("home_pkey")),
    )
    op.create_index(op.f("home_closes_at_index"), "home", ["closes_at"], unique=False)
    op.create_index(
        op.f("home_home_id_revision_index"), "home", ["home_id", "revision"], unique=False
    )
    op.create_index(op.f("home_owner_id_index"), "home", ["owner_id"], unique=False)
    op.create_table(
        "inbound_message",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("received_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("sender_address", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("subject", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "outcome",
            sa.Enum(
                "pending",
                "updated",
                "unchanged",
                "cancellation_requested",
                "no_match",
                "other_sender",
                "duplicate",
                "not_an_order",
                "undone",
                "unreadable",
                name="mailoutcome",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("needs_attention", sa.Boolean(), nullable=False),
        sa.Column("text", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("sent_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("sent_on", sa.Date(), nullable=True),
        sa.Column("fingerprint", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("vendor", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("order_number", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "ordered",
                "shipped",
                "delivered",
                "delayed",
                "cancelled",
                name="orderstatus",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("tracking_number", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("carrier", sqlmodel.sql.sqltypes.AutoString(), nullable=True),
        sa.Column("delivery_estimate", sa.Date(), nullable=True),
        sa.CheckConstraint(
            "outcome IN ('pending', 'updated', 'unchanged', 'cancellation_requested', 'no_match', 'other_sender', 'duplicate', 'not_an_order', 'undone', 'unreadable')",
            name="inbound_message_outcome_check",
        ),
        sa.CheckConstraint(
            "status IN ('ordered', 'shipped', 'delivered', 'delayed', 'cancelled')",
            name="inbound_message_status_check",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["user_account.id"],
            name=op.f("inbound_message_user_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("inbound_message_pkey")),
    )
    op.create_index(
        op.f("inbound_message_fingerprint_index"), "inbound_message", ["fingerprint"], unique=False
    )
    op.create_index(
        op.f("inbound_message_user_id_received_at_index"),
        "inbound_message",
        ["user_id", "received_at"],
        unique=False,
    )
    op.create_table(
        "mailbox",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("local_part", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["user_account.id"], name=op.f("mailbox_user_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("mailbox_pkey")),
        sa.UniqueConstraint("local_part", name=op.f("mailbox_local_part_key")),
    )
    op.create_table(
        "member_mail",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("recipient", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("template_name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("template_values", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("is_sent", sa.Boolean(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["user_account.id"],
            name=op.f("member_mail_user_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("member_mail_pkey")),
    )
    op.create_index(
        op.f("member_mail_created_at_index"), "member_mail", ["created_at"], unique=False
    )
    op.create_index(op.f("member_mail_user_id_index"), "member_mail", ["user_id"], unique=False)
    op.create_table(
        "passkey",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("name", sqlmodel.sql.sqltypes.AutoString(length=200), nullable=False),
        sa.Column("credential_id", sa.LargeBinary(), nullable=False),
        sa.Column("public_key", sa.LargeBinary(), nullable=False),
        sa.Column("sign_count", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("last_used_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["user_account.id"], name=op.f("passkey_user_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("passkey_pkey")),
        sa.UniqueConstraint("credential_id", name=op.f("passkey_credential_id_key")),
    )
    op.create_index(op.f("passkey_user_id_index"), "passkey", ["user_id"], unique=False)
    op.create_table(
        "subscription",
        sa.Column("id", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["user_account.id"],
            name=op.f("subscription_user_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("subscription_pkey")),
    )
    op.create_index(op.f("subscription_user_id_index"), "subscription", ["user_id"], unique=False)
    op.create_table(
        "applied_mutation",
        sa.Column("home_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("applied_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["home_id"], ["home.id"], name=op.f("applied_mutation_home_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("home_id", "id", name=op.f("applied_mutation_pkey")),
    )
    op.create_table(
        "board",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("home_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("deleted_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("timestamps", postgresql.JSON(astext_type=sa.Text()), nullable=False),
        sa.Column("name", sqlmodel.sql.sqltypes.AutoString(length=200), nullable=False),
        sa.ForeignKeyConstraint(
            ["home_id"], ["home.id"], name=op.f("board_home_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("board_pkey")),
    )
    op.create_index(
        op.f("board_home_id_revision_index"), "board", ["home_id", "revision"], unique=False
    )
    op.create_table(
        "pending_message",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("envelope_sender", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("updated_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["id"], ["inbound_message.id"], name=op.f("pending_message_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pending_message_pkey")),
    )
    op.create_table(
        "professional",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("home_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("deleted_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("timestamps", postgresql.JSON(astext_type=sa.Text()), nullable=False),
        sa.Column("name", sqlmodel.sql.sqltypes.AutoString(length=200), nullable=False),
        sa.Column("trade", sqlmodel.sql.sqltypes.AutoString(length=200), nullable=False),
        sa.Column("phone", sqlmodel.sql.sqltypes.AutoString(length=200), nullable=True),
        sa.Column("project_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.ForeignKeyConstraint(
            ["home_id"], ["home.id"], name=op.f("professional_home_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("professional_pkey")),
    )
    op.create_index(
        op.f("professional_home_id_revision_index"),
        "professional",
        ["home_id", "revision"],
        unique=False,
    )
    op.create_table(
        "project",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("home_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("deleted_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("timestamps", postgresql.JSON(astext_type=sa.Text()), nullable=False),
        sa.Column("name", sqlmodel.sql.sqltypes.AutoString(length=200), nullable=False),
        sa.Column(
            "template_key",
            sa.Enum(
                "kitchen",
                "bathroom",
                "basement",
                "multiroom",
                name="templatekey",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("room_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("start_date", sa.Date(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "planning",
                "active",
                "completed",
                "archived",
                name="projectstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("budget_total", sa.BigInteger(), nullable=False),
        sa.Column("contingency_pct", sa.Float(), nullable=False),
        sa.Column("planned_duration_days", sa.Integer(), nullable=False),
        sa.Column("completed_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.CheckConstraint(
            "status IN ('planning', 'active', 'completed', 'archived')", name="project_status_check"
        ),
        sa.CheckConstraint(
            "template_key IN ('kitchen', 'bathroom', 'basement', 'multiroom')",
            name="project_template_key_check",
        ),
        sa.CheckConstraint(
            "budget_total >= 0 AND budget_total <= 1000000000000", name="project_budget_total_check"
        ),
        sa.CheckConstraint(
            "contingency_pct >= 0 AND contingency_pct <= 30", name="project_contingency_pct_check"
        ),
        sa.CheckConstraint(
            "planned_duration_days >= 0 AND planned_duration_days <= 36500",
            name="project_planned_duration_days_check",
        ),
        sa.ForeignKeyConstraint(
            ["home_id"], ["home.id"], name=op.f("project_home_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("project_pkey")),
    )
    op.create_index(
        op.f("project_home_id_revision_index"), "project", ["home_id", "revision"], unique=False
    )
    op.create_table(
        "push_token",
        sa.Column("token", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("muted_categories", postgresql.ARRAY(sa.String()), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["auth_session.id"],
            name=op.f("push_token_session_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("token", name=op.f("push_token_pkey")),
    )
    op.create_index(op.f("push_token_session_id_index"), "push_token", ["session_id"], unique=False)
    op.create_table(
        "recall_check",
        sa.Column("home_id", sa.Uuid(), nullable=False),
        sa.Column("data_version", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.ForeignKeyConstraint(
            ["home_id"], ["home.id"], name=op.f("recall_check_home_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("home_id", name=op.f("recall_check_pkey")),
    )
    op.create_table(
        "reminder",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("home_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("deleted_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("timestamps", postgresql.JSON(astext_type=sa.Text()), nullable=False),
        sa.Column("title", sqlmodel.sql.sqltypes.AutoString(length=200), nullable=False),
        sa.Column("interval_days", sa.Integer(), nullable=False),
        sa.Column("next_due", sa.Date(), nullable=False),
        sa.Column("snoozed_until", sa.Date(), nullable=True),
        sa.Column("suggestion_id", sqlmodel.sql.sqltypes.AutoString(length=200), nullable=True),
        sa.CheckConstraint(
            "interval_days >= 1 AND interval_days <= 36500", name="reminder_interval_days_check"
        ),
        sa.ForeignKeyConstraint(
            ["home_id"], ["home.id"], name=op.f("reminder_home_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("reminder_pkey")),
    )
    op.create_index(
        op.f("reminder_home_id_revision_index"), "reminder", ["home_id", "revision"], unique=False
    )
    op.create_table(
        "room",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("home_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("deleted_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("timestamps", postgresql.JSON(astext_type=sa.Text()), nullable=False),
        sa.Column("name", sqlmodel.sql.sqltypes.AutoString(length=200), nullable=False),
        sa.Column("length_ft", sa.Float(), nullable=True),
        sa.Column("width_ft", sa.Float(), nullable=True),
        sa.Column("height_ft", sa.Float(), nullable=True),
        sa.Column("openings_sq_ft", sa.Float(), nullable=False),
        sa.CheckConstraint("height_ft > 0 AND height_ft <= 200", name="room_height_ft_check"),
        sa.CheckConstraint("length_ft > 0 AND length_ft <= 200", name="room_length_ft_check"),
        sa.CheckConstraint(
            "openings_sq_ft >= 0 AND openings_sq_ft <= 1000000000", name="room_openings_sq_ft_check"
        ),
        sa.CheckConstraint("width_ft > 0 AND width_ft <= 200", name="room_width_ft_check"),
        sa.ForeignKeyConstraint(
            ["home_id"], ["home.id"], name=op.f("room_home_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("room_pkey")),
    )
    op.create_index(
        op.f("room_home_id_revision_index"), "room", ["home_id", "revision"], unique=False
    )
    op.create_table(
        "upload",
        sa.Column("storage_key", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("home_id", sa.Uuid(), nullable=False),
        sa.Column("uploader_id", sa.Uuid(), nullable=True),
        sa.Column("mime", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("has_thumbnail", sa.Boolean(), nullable=False),
        sa.Column("was_plan_paid", sa.Boolean(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.ForeignKeyConstraint(
            ["home_id"], ["home.id"], name=op.f("upload_home_id_fkey"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["uploader_id"],
            ["user_account.id"],
            name=op.f("upload_uploader_id_fkey"),
            ondelete="SET NULL",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("storage_key", name=op.f("upload_pkey")),
    )
    op.create_index(op.f("upload_home_id_index"), "upload", ["home_id"], unique=False)
    op.create_index(op.f("upload_uploader_id_index"), "upload", ["uploader_id"], unique=False)
    op.create_table(
        "activity_entry",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column(
            "source",
            sa.Enum("app", "mailbox", "server", name="actorsource", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "kind",
            sa.Enum(
                "project_start",
                "phase_added",
                "phase_removed",
                "phase_order",
                "phase_duration",
                "phase_lag",
                "proposal_pending",
                "proposal_approved",
                "proposal_rejected",
                "proposal_withdrawn",
                "item_status",
                "item_delivery",
                "item_lead_time",
                "item_estimate",
                "item_price",
                "budget_total",
                "budget_contingency",
                "expense_added",
                "expense_removed",
                "expense_amount",
                "labor_added",
                "labor_removed",
                "labor_amount",
                name="activitykind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("subject_id", sa.Uuid(), nullable=False),
        sa.Column("subject_name", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column("old_value", postgresql.JSONB(astext_type=sa.Text()), nullable=True),
        sa.Column("new_value", postgresql.JSONB(astext_type=sa.Text()), nullable=True),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.CheckConstraint(
            "kind IN ('project_start', 'phase_added', 'phase_removed', 'phase_order', 'phase_duration', 'phase_lag', 'proposal_pending', 'proposal_approved', 'proposal_rejected', 'proposal_withdrawn', 'item_status', 'item_delivery', 'item_lead_time', 'item_estimate', 'item_price', 'budget_total', 'budget_contingency', 'expense_added', 'expense_removed', 'expense_amount', 'labor_added', 'labor_removed', 'labor_amount')",
            name="activity_entry_kind_check",
        ),
        sa.CheckConstraint(
            "source IN ('app', 'mailbox', 'server')", name="activity_entry_source_check"
        ),
        sa.ForeignKeyConstraint(
            ["actor_id"],
            ["user_account.id"],
            name=op.f("activity_entry_actor_id_fkey"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["project_id"],
            ["project.id"],
            name=op.f("activity_entry_project_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("activity_entry_pkey")),
    )
    op.create_index(
        op.f("activity_entry_actor_id_index"), "activity_entry", ["actor_id"], unique=False
    )
    op.create_index(
        op.f("activity_entry_project_id_id_index"),
        "activity_entry",
        ["project_id", "id"],
        unique=False,
    )
    op.create_table(
        "budget_alert",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("home_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("deleted_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("timestamps", postgresql.JSON(astext_type=sa.Text()), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("total", "contingency", name="budgetalertkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("threshold_amount", sa.BigInteger(), nullable=False),
        sa.Column("is_dismissed", sa.Boolean(), nullable=False),
        sa.CheckConstraint("kind IN ('total', 'contingency')", name="budget_alert_kind_check"),
        sa.CheckConstraint(
            "threshold_amount >= 0 AND threshold_amount <= 1000000000000",
            name="budget_alert_threshold_amount_check",
        ),
        sa.ForeignKeyConstraint(
            ["home_id"], ["home.id"], name=op.f("budget_alert_home_id_fkey"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["project_id"],
            ["project.id"],
            name=op.f("budget_alert_project_id_fkey"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("budget_alert_pkey")),
    )
    op.create_index(
        op.f("budget_alert_home_id_revision_index"),
        "budget_alert",
        ["home_id", "revision"],
        unique=False,
    )
    op.create_index(
        op.f("budget_alert_project_id_index"), "budget_alert", ["project_id"], unique=False
    )
    op.create_table(
        "inspiration_pin",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("home_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("deleted_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("timestamps", postgresql.JSON(astext_type=sa.Text()), nullable=False),
        sa.Column("board_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("photo", "url", name="pinkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("storage_key", sqlmodel.sql.sqltypes.AutoString(length=200), nullable=True),
        sa.Column("mime", sqlmodel.sql.sqltypes.AutoString(length=200), nullable=False),
        sa.Column("aspect_ratio", sa.Float(), nullable=False),
        sa.Column("url", sqlmodel.sql.sqltypes.AutoString(length=4000), nullable=True),
        sa.Column("image_url", sqlmodel.sql.sqltypes.AutoString(length=4000), nullable=True),
        sa.Column("title", sqlmodel.sql.sqltypes.AutoString(length=200), nullable=True),
        sa.Column("room_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("item_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.CheckConstraint("kind IN ('photo', 'url')", name="inspiration_pin_kind_check"),
        sa.CheckConstraint(
            "aspect_ratio > 0 AND aspect_ratio <= 100000", name="inspiration_pin_aspect_ratio_check"
        ),
        sa.ForeignKeyConstraint(
            ["board_id"],
            ["board.id"],
            name=op.f("inspiration_pin_board_id_fkey"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["home_id"], ["home.id"], name=op.f("inspiration_pin_home_id_fkey"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("inspiration_pin_pkey")),
    )
    op.create_index(
        op.f("inspiration_pin_board_id_index"), "inspiration_pin", ["board_id"], unique=False
    )
    op.create_index(
        op.f("inspiration_pin_home_id_revision_index"),
        "inspiration_pin",
        ["home_id", "revision"],
        unique=False,
    )
    op.create_index(
        op.f("inspiration_pin_storage_key_index"), "inspiration_pin", ["storage_key"], unique=False
    )
    op.create_table(
        "labor_entry",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("home_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("deleted_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("timestamps", postgresql.JSON(astext_type=sa.Text()), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("name", sqlmodel.sql.sqltypes.AutoString(length=200), nullable=False),
        sa.Column("estimate", sa.BigInteger(), nullable=False),
        sa.Column("professional_id", sa.Uuid(), nullable=True),
        sa.CheckConstraint(
            "estimate >= 0 AND estimate <= 1000000000000", name="labor_entry_estimate_check"
        ),
        sa.ForeignKeyConstraint(
            ["home_id"], ["home.id"], name=op.f("labor_entry_home_id_fkey"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["professional_id"],
            ["professional.id"],
            name=op.f("labor_entry_professional_id_fkey"),
            ondelete="SET NULL",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["project_id"],
            ["project.id"],
            name=op.f("labor_entry_project_id_fkey"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("labor_entry_pkey")),
    )
    op.create_index(
        op.f("labor_entry_home_id_revision_index"),
        "labor_entry",
        ["home_id", "revision"],
        unique=False,
    )
    op.create_index(
        op.f("labor_entry_professional_id_index"), "labor_entry", ["professional_id"], unique=False
    )
    op.create_index(
        op.f("labor_entry_project_id_index"), "labor_entry", ["project_id"], unique=False
    )
    op.create_table(
        "membership",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("home_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("invite_email", sqlmodel.sql.sqltypes.AutoString(), nullable=False),
        sa.Column(
            "role",
            sa.Enum(
                "owner", "cohomeowner", "contractor", name="role", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("project_id", sa.Uuid(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "invited",
                "active",
                "revoked",
                name="membershipstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("inviter_id", sa.Uuid(), nullable=True),
        sa.Column("expires_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.CheckConstraint(
            "(role = 'contractor') = (project_id IS NOT NULL)", name="membership_project_id_check"
        ),
        sa.CheckConstraint(
            "role IN ('owner', 'cohomeowner', 'contractor')", name="membership_role_check"
        ),
        sa.CheckConstraint(
            "status IN ('invited', 'active', 'revoked')", name="membership_status_check"
        ),
        sa.ForeignKeyConstraint(
            ["home_id"], ["home.id"], name=op.f("membership_home_id_fkey"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["inviter_id"],
            ["user_account.id"],
            name=op.f("membership_inviter_id_fkey"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["project_id"],
            ["project.id"],
            name=op.f("membership_project_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["user_account.id"],
            name=op.f("membership_user_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("membership_pkey")),
    )
    op.create_index(op.f("membership_home_id_index"), "membership", ["home_id"], unique=False)
    op.create_index(
        op.f("membership_invite_email_index"), "membership", ["invite_email"], unique=False
    )
    op.create_index(op.f("membership_inviter_id_index"), "membership", ["inviter_id"], unique=False)
    op.create_index(op.f("membership_project_id_index"), "membership", ["project_id"], unique=False)
    op.create_index(op.f("membership_user_id_index"), "membership", ["user_id"], unique=False)
    op.create_table(
        "note",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("home_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("deleted_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("timestamps", postgresql.JSON(astext_type=sa.Text()), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("body", sqlmodel.sql.sqltypes.AutoString(length=100000), nullable=False),
        sa.Column("updated_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("base_hash", sqlmodel.sql.sqltypes.AutoString(length=200), nullable=True),
        sa.Column("conflict_of_note_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["conflict_of_note_id"],
            ["note.id"],
            name=op.f("note_conflict_of_note_id_fkey"),
            ondelete="SET NULL",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["home_id"], ["home.id"], name=op.f("note_home_id_fkey"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["project_id"],
            ["project.id"],
            name=op.f("note_project_id_fkey"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("note_pkey")),
    )
    op.create_index(
        op.f("note_conflict_of_note_id_index"), "note", ["conflict_of_note_id"], unique=False
    )
    op.create_index(
        op.f("note_home_id_revision_index"), "note", ["home_id", "revision"], unique=False
    )
    op.create_index(op.f("note_project_id_index"), "note", ["project_id"], unique=False)
    op.create_table(
        "phase",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("home_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("deleted_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("timestamps", postgresql.JSON(astext_type=sa.Text()), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("name", sqlmodel.sql.sqltypes.AutoString(length=200), nullable=False),
        sa.Column("order", sa.Float(), nullable=False),
        sa.Column("duration_days", sa.Integer(), nullable=False),
        sa.Column("lag_days", sa.Integer(), nullable=False),
        sa.Column("delivery_lag_days", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending", "in_progress", "done", name="phasestatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.CheckConstraint(
            "status IN ('pending', 'in_progress', 'done')", name="phase_status_check"
        ),
        sa.CheckConstraint(
            '"order" >= -1000000000000000.0 AND "order" <= 1000000000000000.0',
            name="phase_order_check",
        ),
        sa.CheckConstraint(
            "delivery_lag_days >= 0 AND delivery_lag_days <= 36500",
            name="phase_delivery_lag_days_check",
        ),
        sa.CheckConstraint(
            "duration_days >= 1 AND duration_days <= 365", name="phase_duration_days_check"
        ),
        sa.CheckConstraint("lag_days >= 0 AND lag_days <= 36500", name="phase_lag_days_check"),
        sa.ForeignKeyConstraint(
            ["home_id"], ["home.id"], name=op.f("phase_home_id_fkey"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["project_id"],
            ["project.id"],
            name=op.f("phase_project_id_fkey"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("phase_pkey")),
    )
    op.create_index(
        op.f("phase_home_id_revision_index"), "phase", ["home_id", "revision"], unique=False
    )
    op.create_index(op.f("phase_project_id_index"), "phase", ["project_id"], unique=False)
    op.create_table(
        "reminder_completion",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("home_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("deleted_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("timestamps", postgresql.JSON(astext_type=sa.Text()), nullable=False),
        sa.Column("reminder_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.ForeignKeyConstraint(
            ["home_id"],
            ["home.id"],
            name=op.f("reminder_completion_home_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["reminder_id"],
            ["reminder.id"],
            name=op.f("reminder_completion_reminder_id_fkey"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("reminder_completion_pkey")),
    )
    op.create_index(
        op.f("reminder_completion_home_id_revision_index"),
        "reminder_completion",
        ["home_id", "revision"],
        unique=False,
    )
    op.create_index(
        op.f("reminder_completion_reminder_id_index"),
        "reminder_completion",
        ["reminder_id"],
        unique=False,
    )
    op.create_table(
        "task",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("home_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("deleted_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("timestamps", postgresql.JSON(astext_type=sa.Text()), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("parent_id", sa.Uuid(), nullable=True),
        sa.Column("title", sqlmodel.sql.sqltypes.AutoString(length=200), nullable=False),
        sa.Column("done", sa.Boolean(), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=True),
        sa.Column("assignee_id", sa.Uuid(), nullable=True),
        sa.Column("order", sa.Float(), nullable=False),
        sa.CheckConstraint(
            '"order" >= -1000000000000000.0 AND "order" <= 1000000000000000.0',
            name="task_order_check",
        ),
        sa.ForeignKeyConstraint(
            ["assignee_id"],
            ["user_account.id"],
            name=op.f("task_assignee_id_fkey"),
            ondelete="SET NULL",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["home_id"], ["home.id"], name=op.f("task_home_id_fkey"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["parent_id"],
            ["task.id"],
            name=op.f("task_parent_id_fkey"),
            ondelete="SET NULL",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["project_id"],
            ["project.id"],
            name=op.f("task_project_id_fkey"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("task_pkey")),
    )
    op.create_index(op.f("task_assignee_id_index"), "task", ["assignee_id"], unique=False)
    op.create_index(
        op.f("task_home_id_revision_index"), "task", ["home_id", "revision"], unique=False
    )
    op.create_index(op.f("task_parent_id_index"), "task", ["parent_id"], unique=False)
    op.create_index(op.f("task_project_id_index"), "task", ["project_id"], unique=False)
    op.create_table(
        "date_proposal",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("home_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("deleted_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("timestamps", postgresql.JSON(astext_type=sa.Text()), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("phase_id", sa.Uuid(), nullable=False),
        sa.Column("new_start", sa.Date(), nullable=False),
        sa.Column("new_end", sa.Date(), nullable=False),
        sa.Column("reason", sqlmodel.sql.sqltypes.AutoString(length=2000), nullable=False),
        sa.Column("proposer_id", sa.Uuid(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "approved",
                "rejected",
                "withdrawn",
                name="proposalstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.CheckConstraint(
            "status IN ('pending', 'approved', 'rejected', 'withdrawn')",
            name="date_proposal_status_check",
        ),
        sa.ForeignKeyConstraint(
            ["home_id"], ["home.id"], name=op.f("date_proposal_home_id_fkey"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["phase_id"],
            ["phase.id"],
            name=op.f("date_proposal_phase_id_fkey"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["project_id"],
            ["project.id"],
            name=op.f("date_proposal_project_id_fkey"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["proposer_id"],
            ["user_account.id"],
            name=op.f("date_proposal_proposer_id_fkey"),
            ondelete="SET NULL",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("date_proposal_pkey")),
    )
    op.create_index(
        op.f("date_proposal_home_id_revision_index"),
        "date_proposal",
        ["home_id", "revision"],
        unique=False,
    )
    op.create_index(
        op.f("date_proposal_phase_id_index"), "date_proposal", ["phase_id"], unique=False
    )
    op.create_index(
        op.f("date_proposal_project_id_index"), "date_proposal", ["project_id"], unique=False
    )
    op.create_index(
        op.f("date_proposal_proposer_id_index"), "date_proposal", ["proposer_id"], unique=False
    )
    op.create_table(
        "item",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("home_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("deleted_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("timestamps", postgresql.JSON(astext_type=sa.Text()), nullable=False),
        sa.Column("vendor", sqlmodel.sql.sqltypes.AutoString(length=200), nullable=True),
        sa.Column("warranty_until", sa.Date(), nullable=True),
        sa.Column("paint_color", sqlmodel.sql.sqltypes.AutoString(length=200), nullable=True),
        sa.Column("paint_brand", sqlmodel.sql.sqltypes.AutoString(length=200), nullable=True),
        sa.Column("paint_code", sqlmodel.sql.sqltypes.AutoString(length=200), nullable=True),
        sa.Column("paint_sheen", sqlmodel.sql.sqltypes.AutoString(length=200), nullable=True),
        sa.Column("paint_surface", sqlmodel.sql.sqltypes.AutoString(length=200), nullable=True),
        sa.Column("paint_swatch", sqlmodel.sql.sqltypes.AutoString(length=7), nullable=True),
        sa.Column("is_appliance", sa.Boolean(), nullable=False),
        sa.Column("brand", sqlmodel.sql.sqltypes.AutoString(length=200), nullable=True),
        sa.Column("model_number", sqlmodel.sql.sqltypes.AutoString(length=200), nullable=True),
        sa.Column("serial_number", sqlmodel.sql.sqltypes.AutoString(length=200), nullable=True),
        sa.Column(
            "recall_status",
            sa.Enum(
                "none", "possible", "confirmed", name="recallstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("dismissed_recall_numbers", postgresql.ARRAY(sa.String()), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("phase_id", sa.Uuid(), nullable=True),
        sa.Column("room_id", sa.Uuid(), nullable=True),
        sa.Column("template_item_id", sqlmodel.sql.sqltypes.AutoString(length=200), nullable=True),
        sa.Column("name", sqlmodel.sql.sqltypes.AutoString(length=200), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "cabinetry",
                "countertop",
                "tile",
                "flooring",
                "paint",
                "plumbing",
                "electrical",
                "appliance",
                "fixture",
                "lumber",
                "other",
                name="itemcategory",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("quantity", sa.Float(), nullable=False),
        sa.Column("unit", sqlmodel.sql.sqltypes.AutoString(length=200), nullable=False),
        sa.Column(
            "calc_kind",
            sa.Enum(
                "none",
                "floor_area",
                "tile",
                "flooring",
                "paint",
                name="calckind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "calc_surface",
            sa.Enum(
                "floor",
                "walls",
                "ceiling",
                "custom",
                name="calcsurface",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("custom_area_sq_ft", sa.Float(), nullable=True),
        sa.Column("overage_pct", sa.Float(), nullable=False),
        sa.Column("is_diagonal", sa.Boolean(), nullable=False),
        sa.Column("box_coverage_sq_ft", sa.Float(), nullable=True),
        sa.Column("coat_count", sa.Integer(), nullable=False),
        sa.Column("paint_coverage_sq_ft", sa.Float(), nullable=False),
        sa.Column("is_quantity_manual", sa.Boolean(), nullable=False),
        sa.Column("lead_time_days", sa.Integer(), nullable=True),
        sa.Column("est_cost", sa.BigInteger(), nullable=False),
        sa.Column("actual_cost", sa.BigInteger(), nullable=True),
        sa.Column("product_url", sqlmodel.sql.sqltypes.AutoString(length=4000), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "to_order",
                "ordered",
                "shipped",
                "delivered",
                "installed",
                name="itemstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("order_number", sqlmodel.sql.sqltypes.AutoString(length=200), nullable=True),
        sa.Column("order_date", sa.Date(), nullable=True),
        sa.Column("tracking_number", sqlmodel.sql.sqltypes.AutoString(length=200), nullable=True),
        sa.Column("carrier", sqlmodel.sql.sqltypes.AutoString(length=200), nullable=True),
        sa.Column("delivery_estimate", sa.Date(), nullable=True),
        sa.Column("is_blocking", sa.Boolean(), nullable=False),
        sa.Column("received_quantity", sa.Float(), nullable=True),
        sa.Column("missing_quantity", sa.Float(), nullable=True),
        sa.Column("damaged_quantity", sa.Float(), nullable=True),
        sa.Column("return_deadline", sa.Date(), nullable=True),
        sa.Column("replaces_item_id", sa.Uuid(), nullable=True),
        sa.Column("recall_numbers", postgresql.ARRAY(sa.String()), nullable=False),
        sa.Column(
            "recall_checked_brand", sqlmodel.sql.sqltypes.AutoString(length=200), nullable=True
        ),
        sa.Column(
            "recall_checked_model", sqlmodel.sql.sqltypes.AutoString(length=200), nullable=True
        ),
        sa.Column("mail_updated_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.CheckConstraint(
            "calc_kind IN ('none', 'floor_area', 'tile', 'flooring', 'paint')",
            name="item_calc_kind_check",
        ),
        sa.CheckConstraint(
            "calc_surface IN ('floor', 'walls', 'ceiling', 'custom')",
            name="item_calc_surface_check",
        ),
        sa.CheckConstraint(
            "category IN ('cabinetry', 'countertop', 'tile', 'flooring', 'paint', 'plumbing', 'electrical', 'appliance', 'fixture', 'lumber', 'other')",
            name="item_category_check",
        ),
        sa.CheckConstraint(
            "recall_status IN ('none', 'possible', 'confirmed')", name="item_recall_status_check"
        ),
        sa.CheckConstraint(
            "status IN ('to_order', 'ordered', 'shipped', 'delivered', 'installed')",
            name="item_status_check",
        ),
        sa.CheckConstraint(
            "actual_cost >= 0 AND actual_cost <= 1000000000000", name="item_actual_cost_check"
        ),
        sa.CheckConstraint(
            "box_coverage_sq_ft > 0 AND box_coverage_sq_ft <= 1000000000",
            name="item_box_coverage_sq_ft_check",
        ),
        sa.CheckConstraint("coat_count >= 1 AND coat_count <= 100", name="item_coat_count_check"),
        sa.CheckConstraint(
            "custom_area_sq_ft >= 0 AND custom_area_sq_ft <= 1000000000",
            name="item_custom_area_sq_ft_check",
        ),
        sa.CheckConstraint(
            "damaged_quantity >= 0 AND damaged_quantity <= 1000000000",
            name="item_damaged_quantity_check",
        ),
        sa.CheckConstraint(
            "est_cost >= 0 AND est_cost <= 1000000000000", name="item_est_cost_check"
        ),
        sa.CheckConstraint(
            "lead_time_days >= 0 AND lead_time_days <= 36500", name="item_lead_time_days_check"
        ),
        sa.CheckConstraint(
            "missing_quantity >= 0 AND missing_quantity <= 1000000000",
            name="item_missing_quantity_check",
        ),
        sa.CheckConstraint(
            "overage_pct >= 0 AND overage_pct <= 100", name="item_overage_pct_check"
        ),
        sa.CheckConstraint(
            "paint_coverage_sq_ft > 0 AND paint_coverage_sq_ft <= 1000000000",
            name="item_paint_coverage_sq_ft_check",
        ),
        sa.CheckConstraint("quantity >= 0 AND quantity <= 1000000000", name="item_quantity_check"),
        sa.CheckConstraint(
            "received_quantity >= 0 AND received_quantity <= 1000000000",
            name="item_received_quantity_check",
        ),
        sa.ForeignKeyConstraint(
            ["home_id"], ["home.id"], name=op.f("item_home_id_fkey"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["phase_id"],
            ["phase.id"],
            name=op.f("item_phase_id_fkey"),
            ondelete="SET NULL",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["project_id"],
            ["project.id"],
            name=op.f("item_project_id_fkey"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["replaces_item_id"],
            ["item.id"],
            name=op.f("item_replaces_item_id_fkey"),
            ondelete="SET NULL",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["room_id"],
            ["room.id"],
            name=op.f("item_room_id_fkey"),
            ondelete="SET NULL",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("item_pkey")),
    )
    op.create_index(
        op.f("item_home_id_revision_index"), "item", ["home_id", "revision"], unique=False
    )
    op.create_index(op.f("item_phase_id_index"), "item", ["phase_id"], unique=False)
    op.create_index(op.f("item_project_id_index"), "item", ["project_id"], unique=False)
    op.create_index(op.f("item_replaces_item_id_index"), "item", ["replaces_item_id"], unique=False)
    op.create_index(op.f("item_room_id_index"), "item", ["room_id"], unique=False)
    op.create_table(
        "labor_payment",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("home_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("deleted_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("timestamps", postgresql.JSON(astext_type=sa.Text()), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column("labor_entry_id", sa.Uuid(), nullable=False),
        sa.Column("name", sqlmodel.sql.sqltypes.AutoString(length=200), nullable=False),
        sa.Column("amount", sa.BigInteger(), nullable=False),
        sa.Column("due_date", sa.Date(), nullable=True),
        sa.Column("due_phase_id", sa.Uuid(), nullable=True),
        sa.CheckConstraint(
            "amount >= 0 AND amount <= 1000000000000", name="labor_payment_amount_check"
        ),
        sa.ForeignKeyConstraint(
            ["due_phase_id"],
            ["phase.id"],
            name=op.f("labor_payment_due_phase_id_fkey"),
            ondelete="SET NULL",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["home_id"], ["home.id"], name=op.f("labor_payment_home_id_fkey"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["labor_entry_id"],
            ["labor_entry.id"],
            name=op.f("labor_payment_labor_entry_id_fkey"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["project_id"],
            ["project.id"],
            name=op.f("labor_payment_project_id_fkey"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("labor_payment_pkey")),
    )
    op.create_index(
        op.f("labor_payment_due_phase_id_index"), "labor_payment", ["due_phase_id"], unique=False
    )
    op.create_index(
        op.f("labor_payment_home_id_revision_index"),
        "labor_payment",
        ["home_id", "revision"],
        unique=False,
    )
    op.create_index(
        op.f("labor_payment_labor_entry_id_index"),
        "labor_payment",
        ["labor_entry_id"],
        unique=False,
    )
    op.create_index(
        op.f("labor_payment_project_id_index"), "labor_payment", ["project_id"], unique=False
    )
    op.create_table(
        "file_doc",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("home_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("deleted_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("timestamps", postgresql.JSON(astext_type=sa.Text()), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=True),
        sa.Column("item_id", sa.Uuid(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum(
                "receipt",
                "warranty",
                "manual",
                "permit",
                "damage",
                "other",
                name="filekind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("name", sqlmodel.sql.sqltypes.AutoString(length=200), nullable=False),
        sa.Column("storage_key", sqlmodel.sql.sqltypes.AutoString(length=200), nullable=True),
        sa.Column("mime", sqlmodel.sql.sqltypes.AutoString(length=200), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("archived", sa.Boolean(), nullable=False),
        sa.Column("is_shared_with_contractors", sa.Boolean(), nullable=False),
        sa.Column("created_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=False),
        sa.Column("uploader_id", sa.Uuid(), nullable=True),
        sa.CheckConstraint(
            "kind IN ('receipt', 'warranty', 'manual', 'permit', 'damage', 'other')",
            name="file_doc_kind_check",
        ),
        sa.CheckConstraint(
            "size_bytes >= 0 AND size_bytes <= 26214400", name="file_doc_size_bytes_check"
        ),
        sa.ForeignKeyConstraint(
            ["home_id"], ["home.id"], name=op.f("file_doc_home_id_fkey"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["item_id"],
            ["item.id"],
            name=op.f("file_doc_item_id_fkey"),
            ondelete="SET NULL",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["project_id"],
            ["project.id"],
            name=op.f("file_doc_project_id_fkey"),
            ondelete="SET NULL",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["uploader_id"],
            ["user_account.id"],
            name=op.f("file_doc_uploader_id_fkey"),
            ondelete="SET NULL",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("file_doc_pkey")),
    )
    op.create_index(
        op.f("file_doc_home_id_revision_index"), "file_doc", ["home_id", "revision"], unique=False
    )
    op.create_index(op.f("file_doc_item_id_index"), "file_doc", ["item_id"], unique=False)
    op.create_index(op.f("file_doc_project_id_index"), "file_doc", ["project_id"], unique=False)
    op.create_index(op.f("file_doc_storage_key_index"), "file_doc", ["storage_key"], unique=False)
    op.create_index(op.f("file_doc_uploader_id_index"), "file_doc", ["uploader_id"], unique=False)
    op.create_table(
        "message_match",
        sa.Column("message_id", sa.Uuid(), nullable=False),
        sa.Column("item_id", sa.Uuid(), nullable=False),
        sa.Column("previous_values", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("new_values", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["item_id"], ["item.id"], name=op.f("message_match_item_id_fkey"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["message_id"],
            ["inbound_message.id"],
            name=op.f("message_match_message_id_fkey"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("message_id", "item_id", name=op.f("message_match_pkey")),
    )
    op.create_index(op.f("message_match_item_id_index"), "message_match", ["item_id"], unique=False)
    op.create_table(
        "expense",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("home_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("deleted_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("timestamps", postgresql.JSON(astext_type=sa.Text()), nullable=False),
        sa.Column("project_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "material",
                "labor",
                "contractor",
                "other",
                name="expensekind",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("category", sqlmodel.sql.sqltypes.AutoString(length=200), nullable=False),
        sa.Column("description", sqlmodel.sql.sqltypes.AutoString(length=200), nullable=False),
        sa.Column("amount", sa.BigInteger(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("item_id", sa.Uuid(), nullable=True),
        sa.Column("professional_id", sa.Uuid(), nullable=True),
        sa.Column("labor_entry_id", sa.Uuid(), nullable=True),
        sa.Column("labor_payment_id", sa.Uuid(), nullable=True),
        sa.Column("receipt_file_id", sa.Uuid(), nullable=True),
        sa.CheckConstraint(
            "kind IN ('material', 'labor', 'contractor', 'other')", name="expense_kind_check"
        ),
        sa.CheckConstraint(
            "amount >= -1000000000000 AND amount <= 1000000000000", name="expense_amount_check"
        ),
        sa.ForeignKeyConstraint(
            ["home_id"], ["home.id"], name=op.f("expense_home_id_fkey"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["item_id"],
            ["item.id"],
            name=op.f("expense_item_id_fkey"),
            ondelete="SET NULL",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["labor_entry_id"],
            ["labor_entry.id"],
            name=op.f("expense_labor_entry_id_fkey"),
            ondelete="SET NULL",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["labor_payment_id"],
            ["labor_payment.id"],
            name=op.f("expense_labor_payment_id_fkey"),
            ondelete="SET NULL",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["professional_id"],
            ["professional.id"],
            name=op.f("expense_professional_id_fkey"),
            ondelete="SET NULL",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["project_id"],
            ["project.id"],
            name=op.f("expense_project_id_fkey"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["receipt_file_id"],
            ["file_doc.id"],
            name=op.f("expense_receipt_file_id_fkey"),
            ondelete="SET NULL",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("expense_pkey")),
    )
    op.create_index(
        op.f("expense_home_id_revision_index"), "expense", ["home_id", "revision"], unique=False
    )
    op.create_index(op.f("expense_item_id_index"), "expense", ["item_id"], unique=False)
    op.create_index(
        op.f("expense_labor_entry_id_index"), "expense", ["labor_entry_id"], unique=False
    )
    op.create_index(
        op.f("expense_labor_payment_id_index"), "expense", ["labor_payment_id"], unique=False
    )
    op.create_index(
        op.f("expense_professional_id_index"), "expense", ["professional_id"], unique=False
    )
    op.create_index(op.f("expense_project_id_index"), "expense", ["project_id"], unique=False)
    op.create_index(
        op.f("expense_receipt_file_id_index"), "expense", ["receipt_file_id"], unique=False
    )
    op.create_table(
        "record_entry",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("home_id", sa.Uuid(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.Column("deleted_at", sqlmodel.sql.sqltypes.UTCDateTime(), nullable=True),
        sa.Column("timestamps", postgresql.JSON(astext_type=sa.Text()), nullable=False),
        sa.Column("vendor", sqlmodel.sql.sqltypes.AutoString(length=200), nullable=True),
        sa.Column("warranty_until", sa.Date(), nullable=True),
        sa.Column("paint_color", sqlmodel.sql.sqltypes.AutoString(length=200), nullable=True),
        sa.Column("paint_brand", sqlmodel.sql.sqltypes.AutoString(length=200), nullable=True),
        sa.Column("paint_code", sqlmodel.sql.sqltypes.AutoString(length=200), nullable=True),
        sa.Column("paint_sheen", sqlmodel.sql.sqltypes.AutoString(length=200), nullable=True),
        sa.Column("paint_surface", sqlmodel.sql.sqltypes.AutoString(length=200), nullable=True),
        sa.Column("paint_swatch", sqlmodel.sql.sqltypes.AutoString(length=7), nullable=True),
        sa.Column("is_appliance", sa.Boolean(), nullable=False),
        sa.Column("brand", sqlmodel.sql.sqltypes.AutoString(length=200), nullable=True),
        sa.Column("model_number", sqlmodel.sql.sqltypes.AutoString(length=200), nullable=True),
        sa.Column("serial_number", sqlmodel.sql.sqltypes.AutoString(length=200), nullable=True),
        sa.Column(
            "recall_status",
            sa.Enum(
                "none", "possible", "confirmed", name="recallstatus", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("dismissed_recall_numbers", postgresql.ARRAY(sa.String()), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "purchase", "paint", "professional", name="recordkind", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("name", sqlmodel.sql.sqltypes.AutoString(length=200), nullable=False),
        sa.Column("room_id", sa.Uuid(), nullable=True),
        sa.Column("project_id", sa.Uuid(), nullable=True),
        sa.Column("source_id", sa.Uuid(), nullable=True),
        sa.Column("template_item_id", sqlmodel.sql.sqltypes.AutoString(length=200), nullable=True),
        sa.Column(
            "category",
            sa.Enum(
                "cabinetry",
                "countertop",
                "tile",
                "flooring",
                "paint",
                "plumbing",
                "electrical",
                "appliance",
                "fixture",
                "lumber",
                "other",
                name="itemcategory",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("date", sa.Date(), nullable=True),
        sa.Column("price", sa.BigInteger(), nullable=True),
        sa.Column("quantity", sa.Float(), nullable=True),
        sa.Column("unit", sqlmodel.sql.sqltypes.AutoString(length=200), nullable=True),
        sa.Column("receipt_file_id", sa.Uuid(), nullable=True),
        sa.Column("trade", sqlmodel.sql.sqltypes.AutoString(length=200), nullable=True),
        sa.Column("phone", sqlmodel.sql.sqltypes.AutoString(length=200), nullable=True),
        sa.Column("notes", sqlmodel.sql.sqltypes.AutoString(length=100000), nullable=True),
        sa.Column("recall_numbers", postgresql.ARRAY(sa.String()), nullable=False),
        sa.Column(
            "recall_checked_brand", sqlmodel.sql.sqltypes.AutoString(length=200), nullable=True
        ),
        sa.Column(
            "recall_checked_model", sqlmodel.sql.sqltypes.AutoString(length=200), nullable=True
        ),
        sa.CheckConstraint(
            "category IN ('cabinetry', 'countertop', 'tile', 'flooring', 'paint', 'plumbing', 'electrical', 'appliance', 'fixture', 'lumber', 'other')",
            name="record_entry_category_check",
        ),
        sa.CheckConstraint(
            "kind IN ('purchase', 'paint', 'professional')", name="record_entry_kind_check"
        ),
        sa.CheckConstraint(
            "recall_status IN ('none', 'possible', 'confirmed')",
            name="record_entry_recall_status_check",
        ),
        sa.CheckConstraint(
            "price >= 0 AND price <= 1000000000000", name="record_entry_price_check"
        ),
        sa.CheckConstraint(
            "quantity >= 0 AND quantity <= 1000000000", name="record_entry_quantity_check"
        ),
        sa.ForeignKeyConstraint(
            ["home_id"], ["home.id"], name=op.f("record_entry_home_id_fkey"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["project_id"],
            ["project.id"],
            name=op.f("record_entry_project_id_fkey"),
            ondelete="SET NULL",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["receipt_file_id"],
            ["file_doc.id"],
            name=op.f("record_entry_receipt_file_id_fkey"),
            ondelete="SET NULL",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["room_id"],
            ["room.id"],
            name=op.f("record_entry_room_id_fkey"),
            ondelete="SET NULL",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("record_entry_pkey")),
    )
    op.create_index(
        op.f("record_entry_home_id_revision_index"),
        "record_entry",
        ["home_id", "revision"],
        unique=False,
    )
    op.create_index(
        op.f("record_entry_project_id_index"), "record_entry", ["project_id"], unique=False
    )
    op.create_index(
        op.f("record_entry_receipt_file_id_index"),
        "record_entry",
        ["receipt_file_id"],
        unique=False,
    )
    op.create_index(op.f("record_entry_room_id_index"), "record_entry", ["room_id"], unique=False)


def downgrade() -> None:
    op.drop_index(op.f("record_entry_room_id_index"), table_name="record_entry")
    op.drop_index(op.f("record_entry_receipt_file_id_index"), table_name="record_entry")
    op.drop_index(op.f("record_entry_project_id_index"), table_name="record_entry")
    op.drop_index(op.f("record_entry_home_id_revision_index"), table_name="record_entry")
    op.drop_table("record_entry")
    op.drop_index(op.f("expense_receipt_file_id_index"), table_name="expense")
    op.drop_index(op.f("expense_project_id_index"), table_name="expense")
    op.drop_index(op.f("expense_professional_id_index"), table_name="expense")
    op.drop_index(op.f("expense_labor_payment_id_index"), table_name="expense")
    op.drop_index(op.f("expense_labor_entry_id_index"), table_name="expense")
    op.drop_index(op.f("expense_item_id_index"), table_name="expense")
    op.drop_index(op.f("expense_home_id_revision_index"), table_name="expense")
    op.drop_table("expense")
    op.drop_index(op.f("message_match_item_id_index"), table_name="message_match")
    op.drop_table("message_match")
    op.drop_index(op.f("file_doc_uploader_id_index"), table_name="file_doc")
    op.drop_index(op.f("file_doc_storage_key_index"), table_name="file_doc")
    op.drop_index(op.f("file_doc_project_id_index"), table_name="file_doc")
    op.drop_index(op.f("file_doc_item_id_index"), table_name="file_doc")
    op.drop_index(op.f("file_doc_home_id_revision_index"), table_name="file_doc")
    op.drop_table("file_doc")
    op.drop_index(op.f("labor_payment_project_id_index"), table_name="labor_payment")
    op.drop_index(op.f("labor_payment_labor_entry_id_index"), table_name="labor_payment")
    op.drop_index(op.f("labor_payment_home_id_revision_index"), table_name="labor_payment")
    op.drop_index(op.f("labor_payment_due_phase_id_index"), table_name="labor_payment")
    op.drop_table("labor_payment")
    op.drop_index(op.f("item_room_id_index"), table_name="item")
    op.drop_index(op.f("item_replaces_item_id_index"), table_name="item")
    op.drop_index(op.f("item_project_id_index"), table_name="item")
    op.drop_index(op.f("item_phase_id_index"), table_name="item")
    op.drop_index(op.f("item_home_id_revision_index"), table_name="item")
    op.drop_table("item")
    op.drop_index(op.f("date_proposal_proposer_id_index"), table_name="date_proposal")
    op.drop_index(op.f("date_proposal_project_id_index"), table_name="date_proposal")
    op.drop_index(op.f("date_proposal_phase_id_index"), table_name="date_proposal")
    op.drop_index(op.f("date_proposal_home_id_revision_index"), table_name="date_proposal")
    op.drop_table("date_proposal")
    op.drop_index(op.f("task_project_id_index"), table_name="task")
    op.drop_index(op.f("task_parent_id_index"), table_name="task")
    op.drop_index(op.f("task_home_id_revision_index"), table_name="task")
    op.drop_index(op.f("task_assignee_id_index"), table_name="task")
    op.drop_table("task")
    op.drop_index(op.f("reminder_completion_reminder_id_index"), table_name="reminder_completion")
    op.drop_index(
        op.f("reminder_completion_home_id_revision_index"), table_name="reminder_completion"
    )
    op.drop_table("reminder_completion")
    op.drop_index(op.f("phase_project_id_index"), table_name="phase")
    op.drop_index(op.f("phase_home_id_revision_index"), table_name="phase")
    op.drop_table("phase")
    op.drop_index(op.f("note_project_id_index"), table_name="note")
    op.drop_index(op.f("note_home_id_revision_index"), table_name="note")
    op.drop_index(op.f("note_conflict_of_note_id_index"), table_name="note")
    op.drop_table("note")
    op.drop_index(op.f("membership_user_id_index"), table_name="membership")
    op.drop_index(op.f("membership_project_id_index"), table_name="membership")
    op.drop_index(op.f("membership_inviter_id_index"), table_name="membership")
    op.drop_index(op.f("membership_invite_email_index"), table_name="membership")
    op.drop_index(op.f("membership_home_id_index"), table_name="membership")
    op.drop_table("membership")
    op.drop_index(op.f("labor_entry_project_id_index"), table_name="labor_entry")
    op.drop_index(op.f("labor_entry_professional_id_index"), table_name="labor_entry")
    op.drop_index(op.f("labor_entry_home_id_revision_index"), table_name="labor_entry")
    op.drop_table("labor_entry")
    op.drop_index(op.f("inspiration_pin_storage_key_index"), table_name="inspiration_pin")
    op.drop_index(op.f("inspiration_pin_home_id_revision_index"), table_name="inspiration_pin")
    op.drop_index(op.f("inspiration_pin_board_id_index"), table_name="inspiration_pin")
    op.drop_table("inspiration_pin")
    op.drop_index(op.f("budget_alert_project_id_index"), table_name="budget_alert")
    op.drop_index(op.f("budget_alert_home_id_revision_index"), table_name="budget_alert")
    op.drop_table("budget_alert")
    op.drop_index(op.f("activity_entry_project_id_id_index"), table_name="activity_entry")
    op.drop_index(op.f("activity_entry_actor_id_index"), table_name="activity_entry")
    op.drop_table("activity_entry")
    op.drop_index(op.f("upload_uploader_id_index"), table_name="upload")
    op.drop_index(op.f("upload_home_id_index"), table_name="upload")
    op.drop_table("upload")
    op.drop_index(op.f("room_home_id_revision_index"), table_name="room")
    op.drop_table("room")
    op.drop_index(op.f("reminder_home_id_revision_index"), table_name="reminder")
    op.drop_table("reminder")
    op.drop_table("recall_check")
    op.drop_index(op.f("push_token_session_id_index"), table_name="push_token")
    op.drop_table("push_token")
    op.drop_index(op.f("project_home_id_revision_index"), table_name="project")
    op.drop_table("project")
    op.drop_index(op.f("professional_home_id_revision_index"), table_name="professional")
    op.drop_table("professional")
    op.drop_table("pending_message")
    op.drop_index(op.f("board_home_id_revision_index"), table_name="board")
    op.drop_table("board")
    op.drop_table("applied_mutation")
    op.drop_index(op.f("subscription_user_id_index"), table_name="subscription")
    op.drop_table("subscription")
    op.drop_index(op.f("passkey_user_id_index"), table_name="passkey")
    op.drop_table("passkey")
    op.drop_index(op.f("member_mail_user_id_index"), table_name="member_mail")
    op.drop_index(op.f("member_mail_created_at_index"), table_name="member_mail")
    op.drop_table("member_mail")
    op.drop_table("mailbox")
    op.drop_index(op.f("inbound_message_user_id_received_at_index"), table_name="inbound_message")
    op.drop_index(op.f("inbound_message_fingerprint_index"), table_name="inbound_message")
    op.drop_table("inbound_message")
    op.drop_index(op.f("home_owner_id_index"), table_name="home")
    op.drop_index(op.f("home_home_id_revision_index"), table_name="home")
    op.drop_index(op.f("home_closes_at_index"), table_name="home")
    op.drop_table("home")
    op.drop_index(op.f("auth_session_user_id_index"), table_name="auth_session")
    op.drop_table("auth_session")
    op.drop_index(op.f("user_account_deleted_at_index"), table_name="user_account")
    op.drop_table("user_account")
    op.drop_index(op.f("sign_in_code_email_index"), table_name="sign_in_code")
    op.drop_table("sign_in_code")
