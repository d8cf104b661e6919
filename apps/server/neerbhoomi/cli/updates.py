from pathlib import Path

import click
from flask.cli import AppGroup

from neerbhoomi.infrastructure.database import db
from neerbhoomi.updates.errors import UpdateError
from neerbhoomi.updates.exports import read_export
from neerbhoomi.updates.models import AppUpdate, UpdateKind
from neerbhoomi.updates.releases import check_api_url, publish_export, roll_back_updates
from neerbhoomi.updates.retention import delete_superseded_updates
from neerbhoomi.updates.signing import load_private_key

commands = AppGroup("updates", help="Publish and roll back background updates of the app.")

private_key_option = click.option(
    "--private-key",
    "private_key_path",
    required=True,
    type=click.Path(exists=True, dir_okay=False, path_type=Path),
    help="The PEM key of the certificate that the app was built with.",
)


def print_updates(updates: list[AppUpdate]) -> None:
    for update in updates:
        is_manifest = update.kind is UpdateKind.MANIFEST
        target = f"update {update.id}" if is_manifest else "the bundle of its build"
        click.echo(f"{update.platform} {update.runtime_version} now gets {target}.")


@commands.command("publish")
@click.argument("directory", type=click.Path(exists=True, file_okay=False, path_type=Path))
@private_key_option
@click.option(
    "--api-url",
    help="The API address that the export must have. By default, that of the previous update.",
)
def publish_directory(directory: Path, private_key_path: Path, api_url: str | None) -> None:
    """Publish the export in DIRECTORY to every phone with its runtime version."""
    try:
        private_key = load_private_key(private_key_path)
        exports = read_export(directory)
        check_api_url(exports[0], api_url)
        updates = [publish_export(export, private_key) for export in exports]
    except UpdateError as error:
        raise click.ClickException(str(error)) from None
    delete_superseded_updates()
    db.session.commit()
    click.echo(f"The update uses the API at {exports[0].api_url}.")
    print_updates(updates)


@commands.command("roll-back")
@click.argument("runtime_version")
@private_key_option
def roll_back_version(runtime_version: str, private_key_path: Path) -> None:
    """Return the phones with RUNTIME_VERSION to the previous update, or to their build."""
    try:
        updates = roll_back_updates(runtime_version, load_private_key(private_key_path))
    except UpdateError as error:
        raise click.ClickException(str(error)) from None
    db.session.commit()
    print_updates(updates)
