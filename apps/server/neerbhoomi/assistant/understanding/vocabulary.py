"""Every name that the assistant can recognize."""

from collections import defaultdict
from collections.abc import Iterator, Mapping
from functools import cache
from pathlib import Path
from typing import Any, NamedTuple

import yaml

from neerbhoomi.knowledge_base.loader import load_knowledge_base
from neerbhoomi.knowledge_base.models.base import Term
from neerbhoomi.knowledge_base.models.remedies import Product

DATA_DIRECTORY = Path(__file__).parent.parent / "data"


class Name(NamedTuple):
    category: str
    code: str
    text: str


def read_data_file(path: Path) -> Any:  # noqa: ANN401
    """Return the content of path with every scalar as a string, "no" and "0.5" included."""
    return yaml.load(path.read_bytes(), yaml.CBaseLoader)


@cache
def load_crop_terms() -> dict[str, Term]:
    """Return the crops with a guide and those without.

    The latter are recognized so that a question on coffee is not answered for the field's wheat.
    """
    other_crops = map(Term.model_validate, read_data_file(DATA_DIRECTORY / "other_crops.yaml"))
    knowledge = load_knowledge_base()
    return {**{crop.code: crop for crop in other_crops}, **knowledge.minor_crops, **knowledge.crops}


def list_variety_names() -> Iterator[Name]:
    """Yield each variety of only one crop, such as PBW 826, with the code of that crop."""
    codes_by_name = defaultdict(set)
    for code, crop in load_knowledge_base().crops.items():
        for name in (name for entry in crop.varieties for name in entry.names):
            codes_by_name[name].add(code)
    for name, codes in codes_by_name.items():
        if len(codes) == 1:
            yield Name("variety", codes.pop(), name)


def list_names() -> Iterator[Name]:
    knowledge = load_knowledge_base()
    terms_by_category: dict[str, Mapping[str, Term]] = {
        "crop": load_crop_terms(),
        "problem": knowledge.problems,
        "group": knowledge.problem_groups,
        "symptom": knowledge.symptoms,
        "scheme": knowledge.schemes,
        "scheme_question": {
            f"{scheme.code}.{question.code}": question
            for scheme in knowledge.schemes.values()
            for question in scheme.questions
        },
        "topic": knowledge.topics,
        "season": knowledge.seasons,
        "ingredient": knowledge.ingredients,
        "banned_pesticide": knowledge.banned_pesticides,
    }
    for category, terms in terms_by_category.items():
        for code, term in terms.items():
            brands = (*term.brands, *term.ambiguous_brands) if isinstance(term, Product) else ()
            yield from (Name(category, code, text) for text in (*term.all_names, *brands))
    yield from list_variety_names()
    for path in sorted(DATA_DIRECTORY.glob("vocabulary/*.yaml")):
        for category, texts_by_code in read_data_file(path).items():
            for code, texts in texts_by_code.items():
                yield from (Name(category, code, text.strip()) for text in texts.split(","))
