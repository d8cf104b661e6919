"""Move the push token to the session"""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.add_column("user_sessions", sa.Column("push_token", sa.Text(), nullable=True))
    op.create_index(op.f("ix_user_sessions_push_token"), "user_sessions", ["push_token"])
    op.execute(
        "UPDATE user_sessions SET push_token = users.push_token "
        "FROM users WHERE users.push_session_id = user_sessions.id"
    )

    op.add_column("alerts", sa.Column("session_id", sa.Uuid(), nullable=True))
    op.execute(
        "UPDATE alerts SET session_id = user_sessions.id FROM fields, users, user_sessions "
        "WHERE fields.id = alerts.field_id AND users.id = fields.user_id "
        "AND user_sessions.id = users.push_session_id"
    )
    op.create_foreign_key(
        op.f("fk_alerts_session_id"),
        "alerts",
        "user_sessions",
        ["session_id"],
        ["id"],
        ondelete="SET NULL",
    )
    op.create_index(op.f("ix_alerts_session_id"), "alerts", ["session_id"])
    op.drop_constraint(op.f("uq_alerts_field_id_topic_date"), "alerts")
    op.create_unique_constraint(
        op.f("uq_alerts_field_id_topic_date_session_id"),
        "alerts",
        ["field_id", "topic", "date", "session_id"],
    )

    op.drop_column("users", "push_token")
    op.drop_column("users", "push_session_id")


def downgrade() -> None:
    op.add_column("users", sa.Column("push_token", sa.Text(), nullable=True))
    op.add_column("users", sa.Column("push_session_id", sa.Uuid(), nullable=True))
    op.create_index(op.f("ix_users_push_token"), "users", ["push_token"])
    op.execute(
        "UPDATE users SET push_token = sessions.push_token, push_session_id = sessions.id "
        "FROM user_sessions AS sessions "
        "WHERE sessions.user_id = users.id AND sessions.push_token IS NOT NULL"
    )

    op.execute(
        "DELETE FROM alerts WHERE id NOT IN (SELECT DISTINCT ON (field_id, topic, date) id "
        "FROM alerts ORDER BY field_id, topic, date, sent_at)"
    )
    op.drop_column("alerts", "session_id")
    op.create_unique_constraint(
        op.f("uq_alerts_field_id_topic_date"), "alerts", ["field_id", "topic", "date"]
    )
    op.drop_column("user_sessions", "push_token")
