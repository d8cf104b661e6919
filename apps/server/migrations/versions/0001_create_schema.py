"""Create schema"""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS btree_gin")
    op.create_table(
        "app_updates",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "platform",
            sa.Enum("android", "ios", name="platform", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("runtime_version", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("manifest", "directive", name="updatekind", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("signature", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_app_updates")),
        sa.UniqueConstraint(
            "platform",
            "runtime_version",
            "created_at",
            name=op.f("uq_app_updates_platform_runtime_version_created_at"),
        ),
    )
    op.create_table(
        "copernicus_tokens",
        sa.Column("username", sa.Text(), nullable=False),
        sa.Column("access_token", sa.Text(), nullable=False),
        sa.Column("refresh_token", sa.Text(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("username", name=op.f("pk_copernicus_tokens")),
    )
    op.create_table(
        "markets",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("town", sa.Text(), nullable=False),
        sa.Column("district", sa.Text(), nullable=False),
        sa.Column("town_phonetic_key", sa.Text(), nullable=False),
        sa.Column("district_phonetic_key", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lon", sa.Double(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_markets")),
        sa.UniqueConstraint("key", name=op.f("uq_markets_key")),
    )
    op.create_index(
        op.f("ix_markets_district_phonetic_key"), "markets", ["district_phonetic_key"], unique=False
    )
    op.create_index(
        op.f("ix_markets_town_phonetic_key"), "markets", ["town_phonetic_key"], unique=False
    )
    op.create_table(
        "metric_counters",
        sa.Column(
            "name",
            sa.Enum("errors", "received_bytes", name="countername", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "provider",
            sa.Enum(
                "copernicus",
                "expo_push",
                "language_model",
                "open_meteo",
                "smtp",
                "tts",
                "whisper",
                name="providername",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("value", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint("name", "provider", name=op.f("pk_metric_counters")),
    )
    op.create_table(
        "one_time_codes",
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum("sign_in", "deletion", name="codepurpose", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("code_hash", sa.Text(), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("phone", "purpose", name=op.f("pk_one_time_codes")),
    )
    op.create_table(
        "place_names",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("spelling_key", sa.Text(collation="C"), nullable=False),
        sa.Column("phonetic_key", sa.Text(collation="C"), nullable=False),
        sa.Column("is_primary", sa.Boolean(), nullable=False),
        sa.Column("source", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("district", sa.Text(), nullable=False),
        sa.Column("state", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lon", sa.Double(), nullable=False),
        sa.Column("is_precise", sa.Boolean(), nullable=False),
        sa.Column("pin_code", sa.Text(), nullable=False),
        sa.Column("population", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_place_names")),
    )
    op.create_index(
        op.f("ix_place_names_phonetic_key"), "place_names", ["phonetic_key"], unique=False
    )
    op.create_index(op.f("ix_place_names_pin_code"), "place_names", ["pin_code"], unique=False)
    op.create_index(
        "ix_place_names_position",
        "place_names",
        [sa.literal_column("point(lon, lat)")],
        unique=False,
        postgresql_using="gist",
        postgresql_where=sa.text("is_precise AND is_primary"),
    )
    op.create_index(
        op.f("ix_place_names_spelling_key"), "place_names", ["spelling_key"], unique=False
    )
    op.create_table(
        "rate_limit_counters",
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("used_count", sa.Double(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("subject", "name", name=op.f("pk_rate_limit_counters")),
    )
    op.create_index(
        op.f("ix_rate_limit_counters_expires_at"),
        "rate_limit_counters",
        ["expires_at"],
        unique=False,
    )
    op.create_table(
        "satellite_areas",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("south", sa.Integer(), nullable=False),
        sa.Column("west", sa.Integer(), nullable=False),
        sa.Column("next_search_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("first_searched_date", sa.Date(), nullable=True),
        sa.Column("searched_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_satellite_areas")),
        sa.UniqueConstraint("south", "west", name=op.f("uq_satellite_areas_south_west")),
    )
    op.create_index(
        op.f("ix_satellite_areas_next_search_at"),
        "satellite_areas",
        ["next_search_at"],
        unique=False,
    )
    op.create_table(
        "satellite_products",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("description", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_satellite_products")),
    )
    op.create_table(
        "update_assets",
        sa.Column("hash", sa.Text(), nullable=False),
        sa.Column("content_type", sa.Text(), nullable=False),
        sa.Column("gzip_content", sa.LargeBinary(), nullable=False),
        sa.PrimaryKeyConstraint("hash", name=op.f("pk_update_assets")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "language",
            sa.Enum("en", "hi", "ta", name="language", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "theme",
            sa.Enum("system", "light", "dark", name="theme", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "area_unit",
            sa.Enum(
                "hectare",
                "acre",
                "guntha",
                "cent",
                "kanal",
                "bigha",
                name="areaunit",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("bighas_per_acre", sa.Double(), nullable=True),
        sa.Column("push_token", sa.Text(), nullable=True),
        sa.Column("push_session_id", sa.Uuid(), nullable=True),
        sa.Column("weather_alerts_enabled", sa.Boolean(), nullable=False),
        sa.Column("watering_reminder_enabled", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("phone", name=op.f("uq_users_phone")),
    )
    op.create_index(op.f("ix_users_push_token"), "users", ["push_token"], unique=False)
    op.create_table(
        "weather_cells",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lon", sa.Double(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("first_needed_date", sa.Date(), nullable=False),
        sa.Column("next_refresh_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("locked_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("failure_count", sa.Integer(), nullable=False),
        sa.Column("fetched_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("viewed_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_weather_cells")),
        sa.UniqueConstraint("key", name=op.f("uq_weather_cells_key")),
    )
    op.create_index(
        op.f("ix_weather_cells_next_refresh_at"), "weather_cells", ["next_refresh_at"], unique=False
    )
    op.create_table(
        "conversation_words",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("word", sa.Text(), nullable=False),
        sa.Column("phonetic_key", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_conversation_words_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("user_id", "word", name=op.f("pk_conversation_words")),
    )
    op.create_table(
        "fields",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("boundary", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("area_ha", sa.Double(), nullable=False),
        sa.Column("centroid_lat", sa.Double(), nullable=False),
        sa.Column("centroid_lon", sa.Double(), nullable=False),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column(
            "soil_type",
            sa.Enum(
                "alluvial",
                "black",
                "red",
                "laterite",
                "sandy",
                "clay",
                "loamy",
                name="soiltype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("soil_detected", sa.Boolean(), nullable=False),
        sa.Column(
            "irrigation_type",
            sa.Enum(
                "drip",
                "sprinkler",
                "flood",
                "rainfed",
                "manual",
                name="irrigationtype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_fields_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_fields")),
    )
    op.create_index(op.f("ix_fields_user_id"), "fields", ["user_id"], unique=False)
    op.create_table(
        "market_prices",
        sa.Column("market_id", sa.Integer(), nullable=False),
        sa.Column("crop_code", sa.Text(), nullable=False),
        sa.Column("form", sa.Text(), nullable=False),
        sa.Column("variety", sa.Text(), nullable=False),
        sa.Column("grade", sa.Text(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("modal_price", sa.Double(), nullable=False),
        sa.Column("min_price", sa.Double(), nullable=True),
        sa.Column("max_price", sa.Double(), nullable=True),
        sa.ForeignKeyConstraint(
            ["market_id"],
            ["markets.id"],
            name=op.f("fk_market_prices_market_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint(
            "market_id",
            "crop_code",
            "form",
            "variety",
            "grade",
            "date",
            name=op.f("pk_market_prices"),
        ),
    )
    op.create_index(
        op.f("ix_market_prices_crop_code_market_id_date"),
        "market_prices",
        ["crop_code", "market_id", "date"],
        unique=False,
    )
    op.create_table(
        "satellite_area_products",
        sa.Column("area_id", sa.Integer(), nullable=False),
        sa.Column("product_id", sa.Text(), nullable=False),
        sa.Column("footprint", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["area_id"],
            ["satellite_areas.id"],
            name=op.f("fk_satellite_area_products_area_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["product_id"],
            ["satellite_products.id"],
            name=op.f("fk_satellite_area_products_product_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("area_id", "product_id", name=op.f("pk_satellite_area_products")),
    )
    op.create_index(
        op.f("ix_satellite_area_products_product_id"),
        "satellite_area_products",
        ["product_id"],
        unique=False,
    )
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_user_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_sessions")),
    )
    op.create_index(
        op.f("ix_user_sessions_expires_at"), "user_sessions", ["expires_at"], unique=False
    )
    op.create_index(op.f("ix_user_sessions_user_id"), "user_sessions", ["user_id"], unique=False)
    op.create_table(
        "weather_days",
        sa.Column("cell_id", sa.Integer(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("is_forecast", sa.Boolean(), nullable=False),
        sa.Column("t_min_c", sa.Double(), nullable=True),
        sa.Column("t_max_c", sa.Double(), nullable=True),
        sa.Column("humidity_pct", sa.Double(), nullable=True),
        sa.Column("wind_km_h", sa.Double(), nullable=True),
        sa.Column("gust_km_h", sa.Double(), nullable=True),
        sa.Column("rain_mm", sa.Double(), nullable=True),
        sa.Column("rain_probability_pct", sa.Double(), nullable=True),
        sa.Column("solar_radiation_mj_m2", sa.Double(), nullable=True),
        sa.Column("et0_mm", sa.Double(), nullable=True),
        sa.Column("weather_code", sa.Integer(), nullable=True),
        sa.Column("pass_cloud_pct", sa.Double(), nullable=True),
        sa.Column(
            "hours", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.ForeignKeyConstraint(
            ["cell_id"],
            ["weather_cells.id"],
            name=op.f("fk_weather_days_cell_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("cell_id", "date", name=op.f("pk_weather_days")),
    )
    op.create_table(
        "alerts",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("field_id", sa.Uuid(), nullable=False),
        sa.Column(
            "topic",
            sa.Enum("weather", "watering", name="alerttopic", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "type",
            sa.Enum("storm", "heavyRain", name="warningtype", native_enum=False, length=40),
            nullable=True,
        ),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("sent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("ticket_id", sa.Text(), nullable=True),
        sa.Column("push_token", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["field_id"], ["fields.id"], name=op.f("fk_alerts_field_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_alerts")),
        sa.UniqueConstraint(
            "field_id", "topic", "date", name=op.f("uq_alerts_field_id_topic_date")
        ),
    )
    op.create_index(
        "ix_alerts_awaiting_receipt",
        "alerts",
        ["id"],
        unique=False,
        postgresql_where=sa.text("ticket_id IS NOT NULL"),
    )
    op.create_index(
        "ix_alerts_unsent",
        "alerts",
        ["topic", "next_attempt_at"],
        unique=False,
        postgresql_where=sa.text("next_attempt_at IS NOT NULL"),
    )
    op.create_table(
        "conversations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("field_id", sa.Uuid(), nullable=True),
        sa.Column(
            "language",
            sa.Enum("en", "hi", "ta", name="language", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("summary", sa.Text(), nullable=False),
        sa.Column("topic", sa.Text(), nullable=True),
        sa.Column("search_words", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("turn_count", sa.Integer(), nullable=False),
        sa.Column("duration_seconds", sa.Double(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_turn_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "end_reason",
            sa.Enum(
                "hang_up",
                "time_limit",
                "connection_lost",
                "signed_out",
                "superseded",
                name="callendreason",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("call_started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("heartbeat_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("connection_id", sa.Text(), nullable=True),
        sa.Column("dialogue_state", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["field_id"], ["fields.id"], name=op.f("fk_conversations_field_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_conversations_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_conversations")),
    )
    op.create_index(op.f("ix_conversations_field_id"), "conversations", ["field_id"], unique=False)
    op.create_index(
        op.f("ix_conversations_heartbeat_at"),
        "conversations",
        ["heartbeat_at"],
        unique=False,
        postgresql_where=sa.text("ended_at IS NULL"),
    )
    op.create_index(
        op.f("ix_conversations_user_id_last_turn_at_id"),
        "conversations",
        ["user_id", "last_turn_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_conversations_user_id_search_words"),
        "conversations",
        ["user_id", "search_words"],
        unique=False,
        postgresql_using="gin",
    )
    op.create_table(
        "field_weather_cells",
        sa.Column("field_id", sa.Uuid(), nullable=False),
        sa.Column("cell_id", sa.Integer(), nullable=False),
        sa.Column("deferred_first_date", sa.Date(), nullable=True),
        sa.ForeignKeyConstraint(
            ["cell_id"], ["weather_cells.id"], name=op.f("fk_field_weather_cells_cell_id")
        ),
        sa.ForeignKeyConstraint(
            ["field_id"],
            ["fields.id"],
            name=op.f("fk_field_weather_cells_field_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("field_id", name=op.f("pk_field_weather_cells")),
    )
    op.create_index(
        op.f("ix_field_weather_cells_cell_id"), "field_weather_cells", ["cell_id"], unique=False
    )
    op.create_table(
        "insight_rewordings",
        sa.Column("field_id", sa.Uuid(), nullable=False),
        sa.Column("insight_id", sa.Uuid(), nullable=False),
        sa.Column(
            "language",
            sa.Enum("en", "hi", "ta", name="language", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("catalog_summary", sa.Text(), nullable=False),
        sa.Column("summary", sa.Text(), nullable=True),
        sa.Column("requested_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["field_id"],
            ["fields.id"],
            name=op.f("fk_insight_rewordings_field_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("field_id", name=op.f("pk_insight_rewordings")),
    )
    op.create_table(
        "irrigation_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("field_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("mm", sa.Double(), nullable=False),
        sa.Column("duration_minutes", sa.Double(), nullable=True),
        sa.Column("flow_litres_per_hour", sa.Double(), nullable=True),
        sa.Column("fills_soil", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["field_id"],
            ["fields.id"],
            name=op.f("fk_irrigation_events_field_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_irrigation_events")),
    )
    op.create_index(
        op.f("ix_irrigation_events_field_id_date"),
        "irrigation_events",
        ["field_id", "date"],
        unique=False,
    )
    op.create_table(
        "irrigation_setups",
        sa.Column("field_id", sa.Uuid(), nullable=False),
        sa.Column("drum_litres", sa.Double(), nullable=True),
        sa.Column("drum_fill_seconds", sa.Double(), nullable=True),
        sa.Column("horsepower", sa.Double(), nullable=True),
        sa.Column("lift_m", sa.Double(), nullable=True),
        sa.Column("row_spacing_m", sa.Double(), nullable=True),
        sa.Column("plant_spacing_m", sa.Double(), nullable=True),
        sa.Column("emitters_per_plant", sa.Double(), nullable=True),
        sa.Column("emitter_litres_per_hour", sa.Double(), nullable=True),
        sa.Column("power_hours_per_day", sa.Double(), nullable=True),
        sa.Column("canal_weekdays", postgresql.ARRAY(sa.SmallInteger()), nullable=False),
        sa.ForeignKeyConstraint(
            ["field_id"],
            ["fields.id"],
            name=op.f("fk_irrigation_setups_field_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("field_id", name=op.f("pk_irrigation_setups")),
    )
    op.create_table(
        "rain_corrections",
        sa.Column("field_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("rain_mm", sa.Double(), nullable=False),
        sa.ForeignKeyConstraint(
            ["field_id"],
            ["fields.id"],
            name=op.f("fk_rain_corrections_field_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("field_id", "date", name=op.f("pk_rain_corrections")),
    )
    op.create_table(
        "seasons",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("field_id", sa.Uuid(), nullable=False),
        sa.Column("crop_code", sa.Text(), nullable=False),
        sa.Column("sowing_date", sa.Date(), nullable=False),
        sa.Column("duration_days", sa.Integer(), nullable=False),
        sa.Column("end_date", sa.Date(), nullable=True),
        sa.Column(
            "status",
            sa.Enum("active", "closed", name="seasonstatus", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("zones", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["field_id"], ["fields.id"], name=op.f("fk_seasons_field_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_seasons")),
    )
    op.create_index(op.f("ix_seasons_field_id"), "seasons", ["field_id"], unique=False)
    op.create_index(
        "uq_seasons_active_field_id",
        "seasons",
        ["field_id"],
        unique=True,
        postgresql_where=sa.text("status = 'active'"),
    )
    op.create_table(
        "sensors",
        sa.Column("field_id", sa.Uuid(), nullable=False),
        sa.Column("device_id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=True),
        sa.Column("lon", sa.Double(), nullable=True),
        sa.Column("battery_pct", sa.Integer(), nullable=True),
        sa.Column("paired_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("last_sync", sa.DateTime(timezone=True), nullable=True),
        sa.Column("dismissed_jump_date", sa.Date(), nullable=True),
        sa.ForeignKeyConstraint(
            ["field_id"], ["fields.id"], name=op.f("fk_sensors_field_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("field_id", name=op.f("pk_sensors")),
    )
    op.create_table(
        "conversation_turns",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("field_id", sa.Uuid(), nullable=True),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column(
            "role",
            sa.Enum("user", "assistant", name="turnrole", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column(
            "language",
            sa.Enum("en", "hi", "ta", name="language", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_searchable", sa.Boolean(), nullable=False),
        sa.Column("intent", sa.Text(), nullable=True),
        sa.Column("is_answered", sa.Boolean(), nullable=False),
        sa.Column("cards", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("is_interrupted", sa.Boolean(), nullable=False),
        sa.Column("is_saved", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["conversation_id"],
            ["conversations.id"],
            name=op.f("fk_conversation_turns_conversation_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["field_id"],
            ["fields.id"],
            name=op.f("fk_conversation_turns_field_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"],
            ["users.id"],
            name=op.f("fk_conversation_turns_user_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_conversation_turns")),
        sa.UniqueConstraint(
            "conversation_id",
            "position",
            name=op.f("uq_conversation_turns_conversation_id_position"),
        ),
    )
    op.create_index(
        op.f("ix_conversation_turns_field_id"), "conversation_turns", ["field_id"], unique=False
    )
    op.create_index(
        op.f("ix_conversation_turns_user_id_at"),
        "conversation_turns",
        ["user_id", "at"],
        unique=False,
        postgresql_where=sa.text("is_saved"),
    )
    op.create_index(
        op.f("ix_conversation_turns_user_id_intent_at"),
        "conversation_turns",
        ["user_id", "intent", "at"],
        unique=False,
    )
    op.create_table(
        "log_confirmations",
        sa.Column("season_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("is_since_sowing", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["season_id"],
            ["seasons.id"],
            name=op.f("fk_log_confirmations_season_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("season_id", name=op.f("pk_log_confirmations")),
    )
    op.create_table(
        "satellite_scenes",
        sa.Column("id", sa.Uuid(), server_default=sa.text("gen_random_uuid()"), nullable=False),
        sa.Column("season_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "ready",
                "cloudy",
                "failed",
                name="scenestatus",
                native_enum=False,
                length=40,
            ),
            server_default="pending",
            nullable=False,
        ),
        sa.Column("cloud_pct", sa.Double(), nullable=True),
        sa.Column("index_values", sa.LargeBinary(), nullable=True),
        sa.Column("coverage_pct", sa.Double(), nullable=True),
        sa.Column("processing_version", sa.Double(), nullable=True),
        sa.Column("processed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("product_id", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["season_id"],
            ["seasons.id"],
            name=op.f("fk_satellite_scenes_season_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_satellite_scenes")),
        sa.UniqueConstraint("season_id", "date", name=op.f("uq_satellite_scenes_season_id_date")),
    )
    op.create_table(
        "scene_subscriptions",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("season_id", sa.Uuid(), nullable=False),
        sa.Column("area_id", sa.Integer(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lon", sa.Double(), nullable=False),
        sa.Column("first_date", sa.Date(), nullable=False),
        sa.Column(
            "search_status",
            sa.Enum("pending", "done", "failed", name="searchstatus", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("is_urgent", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(
            ["area_id"], ["satellite_areas.id"], name=op.f("fk_scene_subscriptions_area_id")
        ),
        sa.ForeignKeyConstraint(
            ["season_id"],
            ["seasons.id"],
            name=op.f("fk_scene_subscriptions_season_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_scene_subscriptions")),
        sa.UniqueConstraint("season_id", name=op.f("uq_scene_subscriptions_season_id")),
    )
    op.create_index(
        op.f("ix_scene_subscriptions_area_id_search_status"),
        "scene_subscriptions",
        ["area_id", "search_status"],
        unique=False,
    )
    op.create_index(
        "ix_scene_subscriptions_urgent",
        "scene_subscriptions",
        ["id"],
        unique=False,
        postgresql_where=sa.text("is_urgent"),
    )
    op.create_table(
        "sensor_days",
        sa.Column("field_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("moisture_pct", sa.Double(), nullable=True),
        sa.Column("temp_c", sa.Double(), nullable=True),
        sa.Column("set_aside_count", sa.Integer(), nullable=False),
        sa.Column(
            "set_aside_reason",
            sa.Enum(
                "future_dated",
                "out_of_soil",
                "implausible",
                "stuck",
                name="setasidereason",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(
            ["field_id"],
            ["sensors.field_id"],
            name=op.f("fk_sensor_days_field_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("field_id", "date", name=op.f("pk_sensor_days")),
    )
    op.create_table(
        "sensor_readings",
        sa.Column("field_id", sa.Uuid(), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("moisture_pct", sa.Double(), nullable=False),
        sa.Column("temp_c", sa.Double(), nullable=True),
        sa.Column(
            "set_aside_reason",
            sa.Enum(
                "future_dated",
                "out_of_soil",
                "implausible",
                "stuck",
                name="setasidereason",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(
            ["field_id"],
            ["sensors.field_id"],
            name=op.f("fk_sensor_readings_field_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("field_id", "at", name=op.f("pk_sensor_readings")),
    )
    op.create_table(
        "scene_requests",
        sa.Column("subscription_id", sa.Integer(), nullable=False),
        sa.Column("product_id", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column(
            "requested_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["product_id"],
            ["satellite_products.id"],
            name=op.f("fk_scene_requests_product_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["subscription_id"],
            ["scene_subscriptions.id"],
            name=op.f("fk_scene_requests_subscription_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("subscription_id", "product_id", name=op.f("pk_scene_requests")),
    )
    op.create_index(
        op.f("ix_scene_requests_product_id_lat"),
        "scene_requests",
        ["product_id", "lat"],
        unique=False,
    )


def downgrade() -> None:
    op.drop_table("scene_requests")
    op.drop_table("sensor_readings")
    op.drop_table("sensor_days")
    op.drop_table("scene_subscriptions")
    op.drop_table("satellite_scenes")
    op.drop_table("log_confirmations")
    op.drop_table("conversation_turns")
    op.drop_table("sensors")
    op.drop_table("seasons")
    op.drop_table("rain_corrections")
    op.drop_table("irrigation_setups")
    op.drop_table("irrigation_events")
    op.drop_table("insight_rewordings")
    op.drop_table("field_weather_cells")
    op.drop_table("conversations")
    op.drop_table("alerts")
    op.drop_table("weather_days")
    op.drop_table("user_sessions")
    op.drop_table("satellite_area_products")
    op.drop_table("market_prices")
    op.drop_table("fields")
    op.drop_table("conversation_words")
    op.drop_table("weather_cells")
    op.drop_table("users")
    op.drop_table("update_assets")
    op.drop_table("satellite_products")
    op.drop_table("satellite_areas")
    op.drop_table("rate_limit_counters")
    op.drop_table("place_names")
    op.drop_table("one_time_codes")
    op.drop_table("metric_counters")
    op.drop_table("markets")
    op.drop_table("copernicus_tokens")
    op.drop_table("app_updates")
