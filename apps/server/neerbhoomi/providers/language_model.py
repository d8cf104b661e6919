from neerbhoomi.settings import Settings


class LanguageModel:
    pass


def create_language_model(settings: Settings) -> LanguageModel | None:
    return None
