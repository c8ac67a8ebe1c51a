"""Store post totals"""

import sqlalchemy as sa
from alembic import op

revision = "7c1f0a9be35d"
down_revision = "eb6b23603662"

# Each adds the rows of `changed`, times the trigger's argument. The join skips a post that the
# same statement deleted, and the order prevents a deadlock between two multi-row statements.
TOTAL_FUNCTIONS_SQL = """
    CREATE FUNCTION add_votes_to_totals() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
        INSERT INTO post_totals (post_id, score)
        SELECT posts.id, sum(changed.value) * TG_ARGV[0]::int
        FROM changed JOIN posts ON posts.id = changed.post_id
        GROUP BY posts.id ORDER BY posts.id
        ON CONFLICT (post_id) DO UPDATE SET score = post_totals.score + excluded.score;
        RETURN NULL;
    END $$;

    CREATE FUNCTION add_replies_to_totals() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
        INSERT INTO post_totals (post_id, reply_count)
        SELECT posts.id, count(*) * TG_ARGV[0]::int
        FROM changed JOIN posts ON posts.id = changed.parent_id
        WHERE NOT changed.is_hidden
        GROUP BY posts.id ORDER BY posts.id
        ON CONFLICT (post_id)
        DO UPDATE SET reply_count = post_totals.reply_count + excluded.reply_count;
        RETURN NULL;
    END $$;

    CREATE FUNCTION apply_hiding_to_totals() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
        INSERT INTO post_totals (post_id, reply_count)
        VALUES (NEW.parent_id, OLD.is_hidden::int - NEW.is_hidden::int)
        ON CONFLICT (post_id)
        DO UPDATE SET reply_count = post_totals.reply_count + excluded.reply_count;
        RETURN NULL;
    END $$;
"""
TOTAL_TRIGGERS_SQL = """
    CREATE TRIGGER add_inserted AFTER INSERT ON votes REFERENCING NEW TABLE AS changed
    EXECUTE FUNCTION add_votes_to_totals('1');
    CREATE TRIGGER add_updated AFTER UPDATE ON votes REFERENCING NEW TABLE AS changed
    EXECUTE FUNCTION add_votes_to_totals('1');
    CREATE TRIGGER subtract_updated AFTER UPDATE ON votes REFERENCING OLD TABLE AS changed
    EXECUTE FUNCTION add_votes_to_totals('-1');
    CREATE TRIGGER subtract_deleted AFTER DELETE ON votes REFERENCING OLD TABLE AS changed
    EXECUTE FUNCTION add_votes_to_totals('-1');

    CREATE TRIGGER add_inserted AFTER INSERT ON posts REFERENCING NEW TABLE AS changed
    EXECUTE FUNCTION add_replies_to_totals('1');
    CREATE TRIGGER subtract_deleted AFTER DELETE ON posts REFERENCING OLD TABLE AS changed
    EXECUTE FUNCTION add_replies_to_totals('-1');
    CREATE TRIGGER apply_hiding AFTER UPDATE OF is_hidden ON posts FOR EACH ROW
    WHEN (NEW.parent_id IS NOT NULL AND OLD.is_hidden <> NEW.is_hidden)
    EXECUTE FUNCTION apply_hiding_to_totals();
"""
BACKFILL_SQL = """
    INSERT INTO post_totals (post_id, score, reply_count)
    SELECT post_id, sum(score), sum(reply_count) FROM (
        SELECT post_id, value AS score, 0 AS reply_count FROM votes
        UNION ALL
        SELECT parent_id, 0, 1 FROM posts WHERE parent_id IS NOT NULL AND NOT is_hidden
    ) AS changes
    GROUP BY post_id
"""


def create_totals() -> None:
    op.create_table(
        "post_totals",
        sa.Column("post_id", sa.Uuid(), nullable=False),
        sa.Column("score", sa.Integer(), server_default="0", nullable=False),
        sa.Column("reply_count", sa.Integer(), server_default="0", nullable=False),
        sa.ForeignKeyConstraint(
            ["post_id"], ["posts.id"], name=op.f("fk_post_totals_post_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("post_id", name=op.f("pk_post_totals")),
    )
    op.execute(TOTAL_FUNCTIONS_SQL)
    # CREATE TRIGGER blocks writes until the commit, so the backfill misses none.
    op.execute(TOTAL_TRIGGERS_SQL)
    op.execute(BACKFILL_SQL)


def create_post_index(name: str, columns: list[str], condition: str) -> None:
    op.create_index(name, "posts", columns, postgresql_where=sa.text(condition))


def upgrade() -> None:
    create_totals()
    create_post_index(
        "ix_posts_notes", ["icao", "flight_date", "created_at", "id"], "type = 'note'"
    )
    op.create_index("ix_notifications_list", "notifications", ["user_id", "created_at", "post_id"])
    op.drop_index("ix_notifications_user_id")
    op.drop_index("ix_posts_airport")
    create_post_index("ix_posts_airport", ["icao", "type", "created_at", "id"], "icao IS NOT NULL")


def downgrade() -> None:
    op.execute("DROP INDEX ix_posts_airport, ix_posts_notes")
    op.drop_index("ix_notifications_list")
    create_post_index("ix_posts_airport", ["icao", "type"], "icao IS NOT NULL")
    op.create_index("ix_notifications_user_id", "notifications", ["user_id"])
    op.execute(
        "DROP FUNCTION add_votes_to_totals, add_replies_to_totals, apply_hiding_to_totals CASCADE"
    )
    op.drop_table("post_totals")
