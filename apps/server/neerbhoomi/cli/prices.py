from pathlib import Path

import click
from flask.cli import AppGroup

from neerbhoomi.fields.time_zones import INDIA_TIME_ZONE
from neerbhoomi.infrastructure.clock import get_local_time
from neerbhoomi.infrastructure.database import db
from neerbhoomi.prices.exports import read_export
from neerbhoomi.prices.storage import ImportReport, store_export
from neerbhoomi.prices.tables import ExportError

commands = AppGroup("prices", help="Load the mandi prices that the assistant quotes.")


def print_report(path: Path, report: ImportReport) -> None:
    for line_number, reason in report.skipped_rows:
        click.echo(f"{path}:{line_number}: skipped: {reason}")
    if names := report.unlocated_market_names:
        click.echo(f"{path}: not in the gazetteer, so found by name only: {', '.join(names)}")
    click.echo(
        f"{path}: {report.stored_count:,} imported, {report.unchanged_count:,} unchanged, "
        f"{len(report.skipped_rows):,} skipped."
    )


@commands.command("import")
@click.argument(
    "files", nargs=-1, required=True, type=click.Path(exists=True, dir_okay=False, path_type=Path)
)
@click.option("--month-first", "is_month_first", is_flag=True, help="Read 03/12/2025 as 12 March.")
def import_prices(files: tuple[Path, ...], is_month_first: bool) -> None:
    """Import .csv, .xls or .xlsx exports of Agmarknet or data.gov.in, each file on its own."""
    today = get_local_time(INDIA_TIME_ZONE).date()
    errors = []
    for path in files:
        try:
            export = read_export(path, today, is_month_first=is_month_first)
        except ExportError as error:
            errors.append(f"{path}: {error}")
            continue
        report = store_export(export)
        db.session.commit()
        print_report(path, report)
        if not export.rows:
            errors.append(f"{path}: the file has no usable row")
    if errors:
        raise click.ClickException("\n".join(errors))
