from neerbhoomi.providers.push import PushOutcome

COMMAND = ["push", "send", "ExponentPushToken[operator]"]


def test_command_sends_to_given_token(app, push_sender):
    app.test_cli_runner().invoke(args=COMMAND)

    assert [message.token for message in push_sender.messages] == ["ExponentPushToken[operator]"]


def test_command_fails_for_unregistered_token(app, push_sender):
    push_sender.ticket_outcome = PushOutcome.UNREGISTERED_TOKEN

    assert app.test_cli_runner().invoke(args=COMMAND).exit_code == 1
