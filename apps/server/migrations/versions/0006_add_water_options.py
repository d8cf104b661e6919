"""Add water options, drip routines, canal intervals and drainage reports"""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"

DATE_COLUMNS = (
    "foundation_pruning_date",
    "fruit_pruning_date",
    "rest_start_date",
    "watering_limit_date",
)


def upgrade() -> None:
    op.add_column(
        "seasons",
        sa.Column("is_soil_shallow", sa.Boolean(), nullable=False, server_default="false"),
    )
    op.add_column("seasons", sa.Column("paddy_method", sa.String(40), nullable=True))
    op.add_column("seasons", sa.Column("watering_limit", sa.Integer(), nullable=True))
    for name in DATE_COLUMNS:
        op.add_column("seasons", sa.Column(name, sa.Date(), nullable=True))
    op.add_column(
        "irrigation_events",
        sa.Column("is_routine", sa.Boolean(), nullable=False, server_default="false"),
    )
    op.add_column(
        "irrigation_setups", sa.Column("canal_interval_days", sa.Integer(), nullable=True)
    )
    op.add_column("irrigation_setups", sa.Column("canal_turn_date", sa.Date(), nullable=True))
    op.create_table(
        "drainage_reports",
        sa.Column("field_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("percolation_mm", sa.Double(), nullable=True),
        sa.ForeignKeyConstraint(
            ["field_id"],
            ["fields.id"],
            name=op.f("fk_drainage_reports_field_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("field_id", "date", name=op.f("pk_drainage_reports")),
    )


def downgrade() -> None:
    op.drop_table("drainage_reports")
    op.drop_column("irrigation_setups", "canal_turn_date")
    op.drop_column("irrigation_setups", "canal_interval_days")
    op.drop_column("irrigation_events", "is_routine")
    for name in (*DATE_COLUMNS, "watering_limit", "paddy_method", "is_soil_shallow"):
        op.drop_column("seasons", name)
