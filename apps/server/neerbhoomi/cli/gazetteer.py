from pathlib import Path

import click
from flask.cli import AppGroup

from neerbhoomi.gazetteer.bundle import BUNDLE_SOURCE, read_bundled_places
from neerbhoomi.gazetteer.geonames import read_geonames_places
from neerbhoomi.gazetteer.storage import replace_places
from neerbhoomi.infrastructure.database import db

commands = AppGroup("gazetteer", help="Load the places that farmers can search for.")


@commands.command("load")
def load_bundle() -> None:
    """Load the bundled villages and towns."""
    place_count = replace_places(BUNDLE_SOURCE, read_bundled_places())
    db.session.commit()
    click.echo(f"Loaded {place_count:,} places.")


@commands.command("import")
@click.argument("file", type=click.Path(exists=True, dir_okay=False, path_type=Path))
def import_geonames(file: Path) -> None:
    """Add the places of GeoNames' IN.zip or IN.txt, replacing an earlier import."""
    bundled_places = list(read_bundled_places())
    known_names = {(place.name, place.district) for place in bundled_places if place.is_precise}
    try:
        new_places = [
            place
            for place in read_geonames_places(file, bundled_places)
            if (place.name, place.district) not in known_names
        ]
    except ValueError as error:
        raise click.ClickException(f"{file}: {error}") from None
    if not new_places:
        raise click.ClickException(f"{file}: the bundle has all its places, so nothing was changed")
    place_count = replace_places("geonames", new_places)
    db.session.commit()
    click.echo(f"Imported {place_count:,} places.")
