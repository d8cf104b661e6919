"""Whether a clause's words are enough evidence for an answer."""

from neerbhoomi.assistant.replies import Intent
from neerbhoomi.assistant.state import Request
from neerbhoomi.assistant.understanding.sentences import Sentence
from neerbhoomi.knowledge_base.loader import load_knowledge_base

MIN_UNEXPLAINED_COUNT = 2
MAX_UNEXPLAINED_FRACTION = 1 / 3
# Each of these fixes the answer, whatever else the clause says.
DECISIVE_SLOTS = ("problem_codes", "topic_codes", "scheme_code", "ingredient_code", "day_count")
DECISIVE_ATTRIBUTES = ("spacing", "seed_treatment", "ndvi", "waiting_period", "rainfast")
# Beside these, an unexplained word is usually a town.
LOCAL_ATTRIBUTES = ("weather", "rain", "price", "market", "place")
# With a crop, each of these is a whole question.
CROP_QUESTION_ATTRIBUTES = ("variety", "fertilizer", "weed", "sowing", "seed_rate", "growth")
NEUTRAL_ATTRIBUTES = frozenset({"now", "time", "next"})


def has_weak_evidence(request: Request, sentence: Sentence) -> bool:
    """Return whether the usual answer of the clause's area would be a guess."""
    if (
        request.intent is Intent.OUT_OF_SCOPE
        or request.has_any_slot(*DECISIVE_SLOTS)
        or request.has_any(*LOCAL_ATTRIBUTES, *DECISIVE_ATTRIBUTES)
        or (request.crop_code and request.has_any(*CROP_QUESTION_ATTRIBUTES))
    ):
        return False
    # "Seed" alone does not tell a variety from a seed rate or a treatment.
    is_bare_seed = set(request.attributes) - NEUTRAL_ATTRIBUTES == {"seed"}
    if is_bare_seed and not request.crop_code:
        return True
    count = len(sentence.list_unexplained_indices())
    # The unexplained words of a description are those that tell one cause from another.
    is_partial_description = request.intent is Intent.SYMPTOM_DIAGNOSIS and (
        len(sentence.collect_word_indices("symptom")) <= 1
        and len(request.unexplained_words) >= MIN_UNEXPLAINED_COUNT
    )
    is_mostly_unexplained = count > MAX_UNEXPLAINED_FRACTION * len(sentence.words)
    return is_partial_description or (count >= MIN_UNEXPLAINED_COUNT and is_mostly_unexplained)


def is_product_uncertain(request: Request, sentence: Sentence) -> bool:
    """Return whether a dose would rest only on a pesticide's name that was corrected."""
    if request.ingredient_code is None or request.problem_codes:
        return False
    return load_knowledge_base().ingredients[request.ingredient_code].is_chemical_pesticide and all(
        map(sentence.is_corrected, sentence.list_mentions("ingredient"))
    )
