"""Add field operations"""

import sqlalchemy as sa
from alembic import op

revision = "0009"
down_revision = "0008"


def upgrade() -> None:
    op.create_table(
        "field_operations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("field_id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("kind", sa.String(40), nullable=False),
        sa.Column("product_code", sa.Text(), nullable=True),
        sa.Column("amount_kg", sa.Double(), nullable=True),
        sa.Column("waiting_days", sa.Integer(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["field_id"],
            ["fields.id"],
            name=op.f("fk_field_operations_field_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_field_operations")),
    )
    op.create_index(op.f("ix_field_operations_field_id"), "field_operations", ["field_id"])


def downgrade() -> None:
    op.drop_table("field_operations")
