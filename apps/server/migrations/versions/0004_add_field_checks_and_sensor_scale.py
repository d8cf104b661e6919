"""Add soil checks, inspections and the scale of a sensor"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.create_table(
        "soil_checks",
        sa.Column("field_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("feel", sa.String(40), nullable=False),
        sa.ForeignKeyConstraint(
            ["field_id"], ["fields.id"], name=op.f("fk_soil_checks_field_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("field_id", "date", name=op.f("pk_soil_checks")),
    )
    op.create_table(
        "inspections",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("field_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("outcome", sa.String(40), nullable=False),
        sa.Column("positions", postgresql.JSONB(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["field_id"], ["fields.id"], name=op.f("fk_inspections_field_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_inspections")),
    )
    op.create_index(op.f("ix_inspections_field_id"), "inspections", ["field_id"])
    # An existing sensor's scale is detected at its next sync, which converts its stored readings.
    op.add_column("sensors", sa.Column("scale", sa.String(40), nullable=True))
    op.add_column("sensor_readings", sa.Column("relative_pct", sa.Double(), nullable=True))


def downgrade() -> None:
    op.execute(
        "UPDATE sensor_readings SET moisture_pct = relative_pct WHERE relative_pct IS NOT NULL"
    )
    op.drop_column("sensor_readings", "relative_pct")
    op.drop_column("sensors", "scale")
    op.drop_table("inspections")
    op.drop_table("soil_checks")
