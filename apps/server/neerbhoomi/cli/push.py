import click
from flask.cli import AppGroup

from neerbhoomi.providers.checks import check_push
from neerbhoomi.providers.errors import ProviderError
from neerbhoomi.runtime import get_providers

commands = AppGroup("push", help="Check the delivery of push notifications.")


@commands.command("send")
@click.argument("token")
def send_test_notification(token: str) -> None:
    """Send a test notification to the phone with the Expo push token TOKEN."""
    try:
        click.echo(f"{check_push(get_providers().push_sender, token)}.")
    except ProviderError as error:
        raise click.ClickException(str(error)) from None
