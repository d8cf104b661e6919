"""Require the end of a weather cell's lease"""

from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.execute("UPDATE weather_cells SET locked_until = 'epoch' WHERE locked_until IS NULL")
    op.alter_column("weather_cells", "locked_until", nullable=False)


def downgrade() -> None:
    op.alter_column("weather_cells", "locked_until", nullable=True)
