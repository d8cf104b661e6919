"""Add harvests, and copy the conditions of the closed seasons"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0007"
down_revision = "0006"

COPY_CONDITIONS = """
    UPDATE seasons SET is_current = false, conditions = jsonb_build_object(
        'soil_type', soil_type,
        'irrigation_type', irrigation_type,
        'area_ha', area_ha,
        'sensor_zone_id', NULL,
        'sensor_moisture_pct', '{}'::jsonb,
        'weather', (
            SELECT coalesce(jsonb_object_agg(date, jsonb_build_array(et0_mm, rain_mm)), '{}')
            FROM weather_days JOIN field_weather_cells USING (cell_id)
            WHERE field_id = fields.id AND date BETWEEN sowing_date - 60 AND end_date
        )
    )
    FROM fields WHERE fields.id = seasons.field_id AND status = 'closed'
"""
# Stored seasons can overlap. The later one then keeps the waterings since its sowing.
SET_START_DATES = """
    UPDATE seasons SET start_date = least(previous_end_date, sowing_date)
    FROM (
        SELECT id, max(end_date) FILTER (WHERE sowing_date <= end_date) OVER (
            PARTITION BY field_id ORDER BY end_date, created_at
            ROWS BETWEEN UNBOUNDED PRECEDING AND 1 PRECEDING
        ) AS previous_end_date
        FROM seasons
    ) AS ordered
    WHERE ordered.id = seasons.id AND previous_end_date IS NOT NULL
"""


def list_columns() -> list[sa.Column]:
    return [
        sa.Column("start_date", sa.Date()),
        sa.Column("is_current", sa.Boolean(), nullable=False, server_default="true"),
        sa.Column("is_harvested", sa.Boolean(), nullable=False, server_default="false"),
        sa.Column("yield_kg", sa.Double()),
        sa.Column("usual_watering_count", sa.Integer()),
        sa.Column("usual_watering_minutes", sa.Double()),
        sa.Column("conditions", postgresql.JSONB()),
    ]


def replace_unique_index(condition: str) -> None:
    name = "uq_seasons_active_field_id"
    op.drop_index(name, "seasons")
    op.create_index(name, "seasons", ["field_id"], unique=True, postgresql_where=sa.text(condition))


def upgrade() -> None:
    for column in list_columns():
        op.add_column("seasons", column)
    op.execute(COPY_CONDITIONS)
    op.execute(SET_START_DATES)
    replace_unique_index("is_current")


def downgrade() -> None:
    op.execute("UPDATE seasons SET status = 'active', end_date = NULL WHERE is_current")
    replace_unique_index("status = 'active'")
    for column in list_columns():
        op.drop_column("seasons", column.name)
