import click
from flask.cli import AppGroup

from neerbhoomi.providers.errors import ProviderError
from neerbhoomi.providers.push import PushOutcome
from neerbhoomi.runtime import get_providers

commands = AppGroup("push", help="Check the delivery of push notifications.")


@commands.command("send")
@click.argument("token")
def send_test_notification(token: str) -> None:
    """Send a test notification to the phone with the Expo push token TOKEN."""
    try:
        ticket = get_providers().push_sender.send(token, "NeerBhoomi", "Notifications work.")
    except ProviderError as error:
        raise click.ClickException(str(error)) from None
    if ticket.outcome is not PushOutcome.ACCEPTED:
        raise click.ClickException(f"the message was not accepted: {ticket.outcome}")
    click.echo(f"Accepted with ticket {ticket.id}.")
