from sqlalchemy import Index, Text, text
from sqlalchemy.orm import Mapped, mapped_column

from neerbhoomi.infrastructure.database import Base

# Byte order, in which a B-tree index serves prefix searches.
KEY_TYPE = Text(collation="C")


class PlaceName(Base):
    """One spelling of a village or town. A place with several spellings has several rows."""

    __tablename__ = "place_names"
    __table_args__ = (
        Index(
            "ix_place_names_position",
            text("point(lon, lat)"),
            postgresql_using="gist",
            postgresql_where=text("is_precise AND is_primary"),
        ),
    )

    id: Mapped[int] = mapped_column(primary_key=True)
    spelling_key: Mapped[str] = mapped_column(KEY_TYPE, index=True)
    phonetic_key: Mapped[str] = mapped_column(KEY_TYPE, index=True)
    # False for an alternative spelling of `name`.
    is_primary: Mapped[bool]
    source: Mapped[str]
    name: Mapped[str]
    district: Mapped[str]
    state: Mapped[str]
    lat: Mapped[float]
    lon: Mapped[float]
    is_precise: Mapped[bool]
    pin_code: Mapped[str] = mapped_column(index=True)
    population: Mapped[int]
