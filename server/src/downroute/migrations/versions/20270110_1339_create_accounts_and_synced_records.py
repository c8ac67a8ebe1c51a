"""Create accounts and synced records"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "fea052cb8e7a"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "airports",
        sa.Column("icao", sa.Text(), nullable=False),
        sa.Column("iata", sa.Text(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lon", sa.Double(), nullable=False),
        sa.Column("elevation_ft", sa.Integer(), nullable=True),
        sa.Column("country", sa.Text(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("is_military", sa.Boolean(), nullable=False),
        sa.Column("has_atis", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("icao", name=op.f("pk_airports")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("display_name", sa.Text(), nullable=True),
        sa.Column(
            "rank",
            sa.Enum(
                "captain",
                "first_officer",
                "second_officer",
                "other",
                name="rank",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("home_base", sa.Text(), nullable=True),
        sa.Column("airline", sa.Text(), nullable=True),
        sa.Column("avatar_id", sa.Uuid(), nullable=True),
        sa.Column("cover_id", sa.Uuid(), nullable=True),
        sa.Column("is_moderator", sa.Boolean(), nullable=False),
        sa.Column("pro_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.CheckConstraint("email !~ '[A-Z]'", name=op.f("ck_users_email_is_lowercase")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_index(op.f("ix_users_avatar_id"), "users", ["avatar_id"], unique=False)
    op.create_index(op.f("ix_users_cover_id"), "users", ["cover_id"], unique=False)
    op.create_table(
        "duties",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "flight",
                "standby",
                "reserve",
                "training",
                "off",
                "annual_leave",
                "sick_leave",
                name="dutytype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=True),
        sa.Column("report_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "source",
            sa.Enum("import", "manual", name="dutysource", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("import_key", sa.Text(), nullable=True),
        sa.Column("import_uid", sa.Text(), nullable=True),
        sa.Column("is_all_day", sa.Boolean(), nullable=False),
        sa.Column("is_augmented", sa.Boolean(), nullable=False),
        sa.Column("is_report_estimated", sa.Boolean(), nullable=False),
        sa.Column("is_end_estimated", sa.Boolean(), nullable=False),
        sa.Column("called_out_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "standby_type",
            sa.Enum("standby", "reserve", name="standbytype", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("standby_start_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("standby_end_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("sectors", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.CheckConstraint("end_at > report_at", name=op.f("ck_duties_ends_after_report")),
        sa.CheckConstraint(
            "num_nulls(called_out_at, standby_type, standby_start_at, standby_end_at) IN (0, 4)",
            name=op.f("ck_duties_call_out_is_complete"),
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_duties_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_duties")),
        sa.UniqueConstraint(
            "user_id",
            "import_key",
            deferrable=True,
            initially="DEFERRED",
            name=op.f("uq_duties_user_id_import_key"),
        ),
    )
    op.create_index(
        op.f("ix_duties_user_id_version"), "duties", ["user_id", "version"], unique=False
    )
    op.create_table(
        "email_codes",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum("sign_in", "password_reset", name="codepurpose", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_email_codes_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "purpose", name=op.f("pk_email_codes")),
    )
    op.create_table(
        "idempotency_keys",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("request_hash", sa.Text(), nullable=False),
        sa.Column("response_body", sa.Text(), nullable=True),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_idempotency_keys_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "key", name=op.f("pk_idempotency_keys")),
    )
    op.create_index(
        op.f("ix_idempotency_keys_created_at"), "idempotency_keys", ["created_at"], unique=False
    )
    op.create_table(
        "log_entries",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("sector_id", sa.Uuid(), nullable=True),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("aircraft_type", sa.Text(), nullable=False),
        sa.Column("registration", sa.Text(), nullable=False),
        sa.Column("dep", sa.Text(), nullable=False),
        sa.Column("arr", sa.Text(), nullable=False),
        sa.Column("off_block", sa.DateTime(timezone=True), nullable=False),
        sa.Column("on_block", sa.DateTime(timezone=True), nullable=False),
        sa.Column("block_min", sa.Integer(), nullable=False),
        sa.Column("night_min", sa.Integer(), nullable=False),
        sa.Column("is_night_overridden", sa.Boolean(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("pic", "copilot", "dual", name="pilotrole", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("pic_name", sa.Text(), nullable=False),
        sa.Column("landings_day", sa.Integer(), nullable=False),
        sa.Column("landings_night", sa.Integer(), nullable=False),
        sa.Column("remarks", sa.Text(), nullable=False),
        sa.CheckConstraint(
            "block_min BETWEEN 1 AND 1440", name=op.f("ck_log_entries_block_time_in_range")
        ),
        sa.CheckConstraint(
            "night_min BETWEEN 0 AND block_min",
            name=op.f("ck_log_entries_night_time_within_block_time"),
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_log_entries_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_log_entries")),
        sa.UniqueConstraint("user_id", "sector_id", name=op.f("uq_log_entries_user_id_sector_id")),
    )
    op.create_index(
        op.f("ix_log_entries_user_id_version"), "log_entries", ["user_id", "version"], unique=False
    )
    op.create_table(
        "media_files",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=True),
        sa.Column(
            "purpose",
            sa.Enum(
                "avatar", "cover", "document", name="mediapurpose", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column("unused_since", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_media_files_owner_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_media_files")),
    )
    op.create_index(op.f("ix_media_files_owner_id"), "media_files", ["owner_id"], unique=False)
    op.create_table(
        "previous_experience",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("block_min", sa.Integer(), nullable=False),
        sa.Column("pic_min", sa.Integer(), nullable=False),
        sa.Column("copilot_min", sa.Integer(), nullable=False),
        sa.Column("dual_min", sa.Integer(), nullable=False),
        sa.Column("night_min", sa.Integer(), nullable=False),
        sa.Column("landings_day", sa.Integer(), nullable=False),
        sa.Column("landings_night", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_previous_experience_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_previous_experience")),
    )
    op.create_table(
        "reminders",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("report", "expiry", name="reminderkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("fire_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "scheduled", "sent", "muted", name="reminderstate", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_reminders_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reminders")),
        sa.UniqueConstraint(
            "user_id",
            "target_id",
            "kind",
            "fire_at",
            name=op.f("uq_reminders_user_id_target_id_kind_fire_at"),
        ),
    )
    op.create_index(
        op.f("ix_reminders_fire_at"),
        "reminders",
        ["fire_at"],
        unique=False,
        postgresql_where=sa.text("state = 'scheduled'"),
    )
    op.create_table(
        "sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sessions")),
    )
    op.create_index(op.f("ix_sessions_user_id"), "sessions", ["user_id"], unique=False)
    op.create_table(
        "sync_counters",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("value", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_sync_counters_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_sync_counters")),
    )
    op.create_table(
        "tombstones",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "duty", "logEntry", "document", name="recordkind", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_tombstones_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", "kind", name=op.f("pk_tombstones")),
    )
    op.create_index(
        op.f("ix_tombstones_user_id_version"), "tombstones", ["user_id", "version"], unique=False
    )
    op.create_table(
        "user_settings",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("content", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_user_settings_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_user_settings")),
    )
    op.create_table(
        "device_tokens",
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column(
            "platform",
            sa.Enum("ios", "android", name="deviceplatform", native_enum=False, length=32),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["sessions.id"],
            name=op.f("fk_device_tokens_session_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_device_tokens_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("token", name=op.f("pk_device_tokens")),
    )
    op.create_index(
        op.f("ix_device_tokens_session_id"), "device_tokens", ["session_id"], unique=False
    )
    op.create_index(op.f("ix_device_tokens_user_id"), "device_tokens", ["user_id"], unique=False)
    op.create_table(
        "documents",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "licence",
                "medical",
                "passport",
                "rating",
                "other",
                name="documenttype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("number", sa.Text(), nullable=False),
        sa.Column("issue_date", sa.Date(), nullable=True),
        sa.Column("expiry_date", sa.Date(), nullable=True),
        sa.Column("photo_id", sa.Uuid(), nullable=True),
        sa.CheckConstraint(
            "expiry_date >= issue_date", name=op.f("ck_documents_expires_after_issue")
        ),
        sa.ForeignKeyConstraint(
            ["photo_id"], ["media_files.id"], name=op.f("fk_documents_photo_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_documents_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_documents")),
    )
    op.create_index(op.f("ix_documents_photo_id"), "documents", ["photo_id"], unique=False)
    op.create_index(
        op.f("ix_documents_user_id_version"), "documents", ["user_id", "version"], unique=False
    )
    # users and media_files refer to each other.
    for column in ("avatar_id", "cover_id"):
        op.create_foreign_key(
            op.f(f"fk_users_{column}"),
            "users",
            "media_files",
            [column],
            ["id"],
            ondelete="SET NULL",
        )


def downgrade() -> None:
    for column in ("avatar_id", "cover_id"):
        op.drop_constraint(op.f(f"fk_users_{column}"), "users")
    op.drop_index(op.f("ix_documents_user_id_version"), table_name="documents")
    op.drop_index(op.f("ix_documents_photo_id"), table_name="documents")
    op.drop_table("documents")
    op.drop_index(op.f("ix_device_tokens_user_id"), table_name="device_tokens")
    op.drop_index(op.f("ix_device_tokens_session_id"), table_name="device_tokens")
    op.drop_table("device_tokens")
    op.drop_table("user_settings")
    op.drop_index(op.f("ix_tombstones_user_id_version"), table_name="tombstones")
    op.drop_table("tombstones")
    op.drop_table("sync_counters")
    op.drop_index(op.f("ix_sessions_user_id"), table_name="sessions")
    op.drop_table("sessions")
    op.drop_index(
        op.f("ix_reminders_fire_at"),
        table_name="reminders",
        postgresql_where=sa.text("state = 'scheduled'"),
    )
    op.drop_table("reminders")
    op.drop_table("previous_experience")
    op.drop_index(op.f("ix_media_files_owner_id"), table_name="media_files")
    op.drop_table("media_files")
    op.drop_index(op.f("ix_log_entries_user_id_version"), table_name="log_entries")
    op.drop_table("log_entries")
    op.drop_index(op.f("ix_idempotency_keys_created_at"), table_name="idempotency_keys")
    op.drop_table("idempotency_keys")
    op.drop_table("email_codes")
    op.drop_index(op.f("ix_duties_user_id_version"), table_name="duties")
    op.drop_table("duties")
    op.drop_index(op.f("ix_users_cover_id"), table_name="users")
    op.drop_index(op.f("ix_users_avatar_id"), table_name="users")
    op.drop_table("users")
    op.drop_table("airports")
