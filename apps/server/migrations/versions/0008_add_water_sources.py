"""Move pumps from the fields' set-ups to water sources"""

import sqlalchemy as sa
from alembic import op

revision = "0008"
down_revision = "0007"

PUMP_COLUMNS = ("drum_litres", "drum_fill_seconds", "horsepower", "lift_m", "power_hours_per_day")
PUMP = ", ".join(PUMP_COLUMNS)
# About 2 km. Equal values farther apart are two pumps of one size.
MAX_DISTANCE_DEG = 0.02

# A drum test that was entered for several neighbouring fields becomes one source, which takes the
# id of the oldest of them. Horsepower, lift and power hours are the same for most wells of a
# village, and fields that wrongly shared a source would be told to wait for each other.
MATCH_PUMPS = f"""
    CREATE TEMPORARY TABLE pump_matches ON COMMIT DROP AS
    WITH pumps AS (
        SELECT field_id, user_id, created_at, centroid_lat, centroid_lon,
            CASE WHEN num_nulls(drum_litres, drum_fill_seconds) = 0 THEN row({PUMP})::text
                ELSE field_id::text END AS pump
        FROM irrigation_setups JOIN fields ON fields.id = field_id
        WHERE num_nonnulls({PUMP}) > 0
    )
    SELECT DISTINCT ON (own.field_id) own.field_id, other.field_id AS source_id
    FROM pumps AS own JOIN pumps AS other USING (user_id, pump)
    WHERE abs(own.centroid_lat - other.centroid_lat) < {MAX_DISTANCE_DEG}
        AND abs(own.centroid_lon - other.centroid_lon) < {MAX_DISTANCE_DEG}
    ORDER BY own.field_id, other.created_at, other.field_id
"""


def create_foreign_key(table: str, column: str, target: str) -> sa.ForeignKeyConstraint:
    name = op.f(f"fk_{table}_{column}")
    return sa.ForeignKeyConstraint([column], [target], name=name, ondelete="CASCADE")


def upgrade() -> None:
    op.create_table(
        "water_sources",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=True),
        *(sa.Column(name, sa.Double(), nullable=True) for name in PUMP_COLUMNS),
        sa.Column("power_start_time", sa.Time(), nullable=True),
        create_foreign_key("water_sources", "user_id", "users.id"),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_water_sources")),
    )
    op.create_index(op.f("ix_water_sources_user_id"), "water_sources", ["user_id"])
    op.create_table(
        "field_water_sources",
        sa.Column("field_id", sa.Uuid(), nullable=False),
        sa.Column("source_id", sa.Uuid(), nullable=False),
        create_foreign_key("field_water_sources", "field_id", "fields.id"),
        create_foreign_key("field_water_sources", "source_id", "water_sources.id"),
        sa.PrimaryKeyConstraint("field_id", name=op.f("pk_field_water_sources")),
    )
    op.create_index(op.f("ix_field_water_sources_source_id"), "field_water_sources", ["source_id"])
    op.execute(MATCH_PUMPS)
    op.execute(f"""
        INSERT INTO water_sources (id, user_id, {PUMP})
        SELECT field_id, user_id, {PUMP} FROM irrigation_setups JOIN fields ON fields.id = field_id
        WHERE field_id IN (SELECT source_id FROM pump_matches)
    """)
    op.execute("INSERT INTO field_water_sources SELECT field_id, source_id FROM pump_matches")
    for name in PUMP_COLUMNS:
        op.drop_column("irrigation_setups", name)


def downgrade() -> None:
    for name in PUMP_COLUMNS:
        op.add_column("irrigation_setups", sa.Column(name, sa.Double(), nullable=True))
    op.execute(f"""
        INSERT INTO irrigation_setups (field_id, canal_weekdays, {PUMP})
        SELECT field_id, '{{}}', {PUMP}
        FROM field_water_sources JOIN water_sources ON id = source_id
        ON CONFLICT (field_id) DO UPDATE
        SET {", ".join(f"{name} = excluded.{name}" for name in PUMP_COLUMNS)}
    """)
    op.drop_table("field_water_sources")
    op.drop_table("water_sources")
