"""Create platform identities"""

import sqlalchemy as sa
from alembic import op

revision = "4d2aedcd2cfa"
down_revision = "f2aea047d283"


def upgrade() -> None:
    op.create_table(
        "sign_in_nonces",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sign_in_nonces")),
    )
    op.create_table(
        "platform_identities",
        sa.Column(
            "provider",
            sa.Enum("apple", "google", name="provider", native_enum=False, length=32),
            nullable=False,
        ),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_platform_identities_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("provider", "subject", name=op.f("pk_platform_identities")),
    )
    op.create_index(
        op.f("ix_platform_identities_user_id"), "platform_identities", ["user_id"], unique=False
    )


def downgrade() -> None:
    op.drop_index(op.f("ix_platform_identities_user_id"), table_name="platform_identities")
    op.drop_table("platform_identities")
    op.drop_table("sign_in_nonces")
