from pathlib import Path

import click
from flask.cli import AppGroup

from neerbhoomi.calls.scoring import Recording, load_recording, score_recordings
from neerbhoomi.localization import Language
from neerbhoomi.providers.errors import ProviderError
from neerbhoomi.runtime import get_providers

commands = AppGroup("speech", help="Check the speech engines.")


def load_recordings(directory: Path, language: Language) -> list[Recording]:
    recordings = []
    for path in sorted(directory.glob(f"{language}/*.wav", case_sensitive=False)):
        try:
            recordings.append(load_recording(path, language))
        except (OSError, ValueError) as error:
            click.echo(f"Skipped {path}: {error}", err=True)
    return recordings


@commands.command("score")
@click.argument("directory", type=click.Path(exists=True, file_okay=False, path_type=Path))
def score_recognizer(directory: Path) -> None:
    """Score recognition on DIRECTORY/{en,hi,ta}/NAME.wav, whose transcripts are NAME.txt."""
    voice_input = get_providers().speech_engines.voice_input
    if voice_input is None:
        raise click.ClickException("no speech recognizer is configured")
    recordings = {language: load_recordings(directory, language) for language in Language}
    if not any(recordings.values()):
        raise click.ClickException(f"{directory} has no usable recording in en/, hi/ or ta/")

    for language in filter(recordings.get, Language):
        try:
            score = score_recordings(voice_input.recognizer, recordings[language], language)
        except ProviderError as error:
            raise click.ClickException(str(error)) from None
        click.echo(
            f"{language}: {len(recordings[language])} recordings, "
            f"word error rate {score.word_error_rate:.1%}, "
            f"language identified {score.language_accuracy:.1%}, "
            f"latency p50 {score.latency_p50_ms:.0f} ms, p95 {score.latency_p95_ms:.0f} ms"
        )
