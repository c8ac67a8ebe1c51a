"""Create community"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "eb6b23603662"
down_revision = "4d2aedcd2cfa"


def create_search_configuration() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS unaccent")
    op.execute("CREATE TEXT SEARCH CONFIGURATION forum (COPY = english)")
    op.execute(
        "ALTER TEXT SEARCH CONFIGURATION forum "
        "ALTER MAPPING FOR word, hword, hword_part WITH unaccent, english_stem"
    )


def create_revocation_trigger() -> None:
    op.execute("""
        CREATE FUNCTION publish_revocation() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            PERFORM pg_notify(
                'realtime', json_build_object('type', 'revocation', 'session_id', OLD.id)::text
            );
            RETURN NULL;
        END $$
    """)
    op.execute("""
        CREATE TRIGGER publish_revocation AFTER DELETE ON sessions
        FOR EACH ROW EXECUTE FUNCTION publish_revocation()
    """)


def upgrade() -> None:
    create_search_configuration()
    create_revocation_trigger()
    op.create_table(
        "blocks",
        sa.Column("blocker_id", sa.Uuid(), nullable=False),
        sa.Column("blocked_id", sa.Uuid(), nullable=False),
        sa.CheckConstraint("blocker_id <> blocked_id", name=op.f("ck_blocks_is_not_self")),
        sa.ForeignKeyConstraint(
            ["blocked_id"], ["users.id"], name=op.f("fk_blocks_blocked_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["blocker_id"], ["users.id"], name=op.f("fk_blocks_blocker_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("blocker_id", "blocked_id", name=op.f("pk_blocks")),
    )
    op.create_index(op.f("ix_blocks_blocked_id"), "blocks", ["blocked_id"], unique=False)
    op.create_table(
        "follows",
        sa.Column("follower_id", sa.Uuid(), nullable=False),
        sa.Column("followee_id", sa.Uuid(), nullable=False),
        sa.CheckConstraint("follower_id <> followee_id", name=op.f("ck_follows_is_not_self")),
        sa.ForeignKeyConstraint(
            ["followee_id"], ["users.id"], name=op.f("fk_follows_followee_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["follower_id"], ["users.id"], name=op.f("fk_follows_follower_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("follower_id", "followee_id", name=op.f("pk_follows")),
    )
    op.create_index(op.f("ix_follows_followee_id"), "follows", ["followee_id"], unique=False)
    op.create_table(
        "posts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "topic",
                "reply",
                "note",
                "noise",
                "spot",
                name="posttype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("author_id", sa.Uuid(), nullable=True),
        sa.Column("title", sa.Text(), nullable=True),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("edited_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("is_hidden", sa.Boolean(), server_default="false", nullable=False),
        sa.Column(
            "topic_category",
            sa.Enum(
                "ops",
                "aircraft",
                "careers",
                "layovers",
                "training",
                "general",
                name="topiccategory",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("is_category_changed", sa.Boolean(), server_default="false", nullable=False),
        sa.Column(
            "search_vector",
            postgresql.TSVECTOR(),
            sa.Computed(
                "CASE WHEN type = 'topic' THEN to_tsvector('forum', "
                "regexp_replace(title || ' ' || body, "
                "'<@[0-9a-f-]{36}>|[[:punct:]]', ' ', 'g')) END",
                persisted=True,
            ),
            nullable=True,
        ),
        sa.Column("parent_id", sa.Uuid(), nullable=True),
        sa.Column("icao", sa.Text(), nullable=True),
        sa.Column(
            "note_category",
            sa.Enum(
                "taxi",
                "parking",
                "fuel",
                "procedures",
                name="notecategory",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("flight_date", sa.Date(), nullable=True),
        sa.Column(
            "spot_kind",
            sa.Enum("eat", "walk", "rest", name="spotkind", native_enum=False, length=32),
            nullable=True,
        ),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lon", sa.Double(), nullable=True),
        sa.CheckConstraint(
            """CASE type
                WHEN 'topic' THEN num_nulls(title, topic_category) = 0
                WHEN 'reply' THEN parent_id IS NOT NULL
                WHEN 'note' THEN num_nulls(icao, note_category, flight_date) = 0
                WHEN 'noise' THEN icao IS NOT NULL
                WHEN 'spot' THEN num_nulls(icao, title, spot_kind, lat, lon) = 0
                ELSE false END""",
            name=op.f("ck_posts_has_columns_of_type"),
        ),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_posts_author_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(["icao"], ["airports.icao"], name=op.f("fk_posts_icao")),
        sa.ForeignKeyConstraint(
            ["parent_id"], ["posts.id"], name=op.f("fk_posts_parent_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_posts")),
    )
    op.create_index(
        "ix_posts_airport",
        "posts",
        ["icao", "type"],
        unique=False,
        postgresql_where=sa.text("icao IS NOT NULL"),
    )
    op.create_index(
        "ix_posts_author",
        "posts",
        ["author_id", "type", "created_at", "id"],
        unique=False,
        postgresql_include=["topic_category", "is_hidden"],
    )
    op.create_index(
        "ix_posts_category",
        "posts",
        ["topic_category", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("type = 'topic'"),
    )
    op.create_index(
        "ix_posts_feed",
        "posts",
        ["created_at", "id"],
        unique=False,
        postgresql_where=sa.text("type = 'topic'"),
    )
    op.create_index(
        "ix_posts_replies",
        "posts",
        ["parent_id", "created_at", "id"],
        unique=False,
        postgresql_include=["author_id", "is_hidden"],
        postgresql_where=sa.text("parent_id IS NOT NULL"),
    )
    op.create_index(
        "ix_posts_search",
        "posts",
        ["search_vector"],
        unique=False,
        postgresql_using="gin",
        postgresql_where=sa.text("search_vector IS NOT NULL"),
    )
    op.create_index(
        "ix_posts_search_order",
        "posts",
        ["created_at", "id"],
        unique=False,
        postgresql_where=sa.text("search_vector IS NOT NULL"),
    )
    op.create_table(
        "confirmations",
        sa.Column("post_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["post_id"], ["posts.id"], name=op.f("fk_confirmations_post_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_confirmations_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("post_id", "user_id", name=op.f("pk_confirmations")),
    )
    op.create_index(op.f("ix_confirmations_user_id"), "confirmations", ["user_id"], unique=False)
    op.create_table(
        "mentions",
        sa.Column("post_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["post_id"], ["posts.id"], name=op.f("fk_mentions_post_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_mentions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("post_id", "user_id", name=op.f("pk_mentions")),
    )
    op.create_index(op.f("ix_mentions_user_id"), "mentions", ["user_id"], unique=False)
    op.create_table(
        "notifications",
        sa.Column("post_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("mention", "reply", name="notificationkind", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("is_read", sa.Boolean(), server_default="false", nullable=False),
        sa.ForeignKeyConstraint(
            ["post_id"], ["posts.id"], name=op.f("fk_notifications_post_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_notifications_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("post_id", "user_id", name=op.f("pk_notifications")),
    )
    op.create_index(op.f("ix_notifications_user_id"), "notifications", ["user_id"], unique=False)
    op.create_table(
        "reports",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("post_id", sa.Uuid(), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=True),
        sa.Column(
            "reason",
            sa.Enum(
                "inaccurate",
                "abusive",
                "spam",
                "private",
                "other",
                name="reportreason",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "state",
            sa.Enum(
                "open", "actioned", "dismissed", name="reportstate", native_enum=False, length=32
            ),
            server_default="open",
            nullable=False,
        ),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["post_id"], ["posts.id"], name=op.f("fk_reports_post_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["reporter_id"], ["users.id"], name=op.f("fk_reports_reporter_id"), ondelete="SET NULL"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reports")),
    )
    op.create_index(
        "ix_reports_open",
        "reports",
        ["post_id"],
        unique=False,
        postgresql_where=sa.text("state = 'open'"),
    )
    op.create_index(
        "ix_reports_post_id_reporter_id", "reports", ["post_id", "reporter_id"], unique=True
    )
    op.create_index(op.f("ix_reports_reporter_id"), "reports", ["reporter_id"], unique=False)
    op.create_table(
        "votes",
        sa.Column("post_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("value", sa.SmallInteger(), nullable=False),
        sa.CheckConstraint("value IN (-1, 1)", name=op.f("ck_votes_value_is_unit")),
        sa.ForeignKeyConstraint(
            ["post_id"], ["posts.id"], name=op.f("fk_votes_post_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_votes_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("post_id", "user_id", name=op.f("pk_votes")),
    )
    op.create_index(op.f("ix_votes_user_id"), "votes", ["user_id"], unique=False)


def downgrade() -> None:
    op.execute(
        "DROP TABLE votes, reports, notifications, mentions, confirmations, posts, follows, blocks"
    )
    op.execute("DROP FUNCTION publish_revocation CASCADE")
    op.execute("DROP TEXT SEARCH CONFIGURATION forum")
