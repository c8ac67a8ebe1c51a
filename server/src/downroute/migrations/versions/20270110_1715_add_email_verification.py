"""Add email verification"""

import sqlalchemy as sa
from alembic import op

revision = "b94d6e20c8a1"
down_revision = "7c1f0a9be35d"


def upgrade() -> None:
    op.add_column(
        "users",
        sa.Column("is_email_verified", sa.Boolean(), server_default=sa.false(), nullable=False),
    )


def downgrade() -> None:
    op.drop_column("users", "is_email_verified")
