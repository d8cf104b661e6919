"""Create schema"""

from alembic import op

from neerbhoomi.database import Base

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.execute("CREATE EXTENSION IF NOT EXISTS btree_gin")
    Base.metadata.create_all(op.get_bind())
