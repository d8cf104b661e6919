"""Mark planned sowings."""

import sqlalchemy as sa
from alembic import op

revision = "0011"
down_revision = "0010"


def upgrade() -> None:
    op.add_column(
        "seasons",
        sa.Column("is_sowing_planned", sa.Boolean(), server_default="false", nullable=False),
    )
    op.execute("UPDATE seasons SET is_sowing_planned = true WHERE sowing_date > current_date")


def downgrade() -> None:
    op.drop_column("seasons", "is_sowing_planned")
