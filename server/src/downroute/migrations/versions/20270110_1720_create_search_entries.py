"""Create search entries"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "e2a87d4c1f60"
down_revision = "b94d6e20c8a1"

VECTOR_SQL = (
    "to_tsvector('forum', "
    "regexp_replace({row}title || ' ' || {row}body, '<@[0-9a-f-]{{36}}>|[[:punct:]]', ' ', 'g'))"
)
TRIGGER_SQL = """
    CREATE FUNCTION store_search_entry() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
        DELETE FROM search_entries WHERE post_id = NEW.id;
        INSERT INTO search_entries (post_id, created_at, author_id, topic_category, words)
        SELECT NEW.id, NEW.created_at, NEW.author_id, NEW.topic_category, strip({vector})
        WHERE NOT NEW.is_hidden;
        RETURN NULL;
    END $$;

    CREATE TRIGGER store_search_entry AFTER INSERT OR UPDATE ON posts FOR EACH ROW
    WHEN (NEW.type = 'topic') EXECUTE FUNCTION store_search_entry();
"""
BACKFILL_SQL = """
    INSERT INTO search_entries (post_id, created_at, author_id, topic_category, words)
    SELECT id, created_at, author_id, topic_category, strip(search_vector) FROM posts
    WHERE type = 'topic' AND NOT is_hidden ORDER BY created_at
"""
INDEX_COLUMNS = {
    "ix_search_entries_order": ["created_at", "post_id"],
    "ix_search_entries_category": ["topic_category", "created_at", "post_id"],
    "ix_search_entries_author_id": ["author_id"],
}


def upgrade() -> None:
    op.create_table(
        "search_entries",
        sa.Column("post_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=True),
        sa.Column("topic_category", sa.Text(), nullable=False),
        sa.Column("words", postgresql.TSVECTOR(), nullable=False),
        sa.ForeignKeyConstraint(
            ["post_id"], ["posts.id"], name=op.f("fk_search_entries_post_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("post_id", name=op.f("pk_search_entries")),
    )
    # CREATE TRIGGER blocks writes until the commit, so the backfill misses none.
    op.execute(TRIGGER_SQL.format(vector=VECTOR_SQL.format(row="NEW.")))
    op.execute(BACKFILL_SQL)
    for name, columns in INDEX_COLUMNS.items():
        op.create_index(name, "search_entries", columns)
    op.create_index("ix_search_entries_words", "search_entries", ["words"], postgresql_using="gin")
    op.execute("ANALYZE search_entries")
    op.drop_column("posts", "search_vector")


def downgrade() -> None:
    op.execute("DROP FUNCTION store_search_entry CASCADE")
    op.drop_table("search_entries")
    vector = sa.Computed(f"CASE WHEN type = 'topic' THEN {VECTOR_SQL.format(row='')} END", True)
    op.add_column("posts", sa.Column("search_vector", postgresql.TSVECTOR(), vector))
    condition = sa.text("search_vector IS NOT NULL")
    op.create_index(
        "ix_posts_search",
        "posts",
        ["search_vector"],
        postgresql_using="gin",
        postgresql_where=condition,
    )
    op.create_index(
        "ix_posts_search_order", "posts", ["created_at", "id"], postgresql_where=condition
    )
