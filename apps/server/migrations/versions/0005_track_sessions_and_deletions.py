"""Track the use and revocation of sessions, and deleted fields"""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.add_column("user_sessions", sa.Column("device_name", sa.Text()))
    op.add_column("user_sessions", sa.Column("last_seen_at", sa.DateTime(timezone=True)))
    # The sign-in is the only use that was recorded. The next request corrects it.
    op.execute("UPDATE user_sessions SET last_seen_at = expires_at - interval '180 days'")
    op.alter_column("user_sessions", "last_seen_at", nullable=False)

    op.add_column("users", sa.Column("last_active_at", sa.DateTime(timezone=True)))
    op.execute(
        "UPDATE users SET last_active_at = coalesce("
        "(SELECT max(last_seen_at) FROM user_sessions WHERE user_id = users.id), created_at)"
    )
    op.alter_column("users", "last_active_at", nullable=False)
    op.add_column("users", sa.Column("detached_at", sa.DateTime(timezone=True)))
    op.create_index(op.f("ix_users_detached_at"), "users", ["detached_at"])
    op.drop_constraint(op.f("uq_users_phone"), "users")
    op.create_index(
        "uq_users_attached_phone",
        "users",
        ["phone"],
        unique=True,
        postgresql_where=sa.text("detached_at IS NULL"),
    )

    reason_type = sa.Enum(
        "signed_out", "account_deleted", name="revocationreason", native_enum=False, length=40
    )
    op.create_table(
        "revoked_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("reason", reason_type, nullable=False),
        sa.Column("revoked_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_revoked_sessions")),
    )
    op.create_index(op.f("ix_revoked_sessions_revoked_at"), "revoked_sessions", ["revoked_at"])

    op.create_table(
        "deleted_fields",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_deleted_fields_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_deleted_fields")),
    )


def downgrade() -> None:
    op.drop_table("deleted_fields")
    op.drop_table("revoked_sessions")
    op.execute("DELETE FROM users WHERE detached_at IS NOT NULL")
    op.drop_column("users", "detached_at")
    op.drop_column("users", "last_active_at")
    op.create_unique_constraint(op.f("uq_users_phone"), "users", ["phone"])
    op.drop_column("user_sessions", "last_seen_at")
    op.drop_column("user_sessions", "device_name")
