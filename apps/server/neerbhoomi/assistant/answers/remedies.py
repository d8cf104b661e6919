"""The control of one problem: non-chemical practices first, then a product and its dose."""

from collections.abc import Sequence

from neerbhoomi.assistant.answers.answer import Answer
from neerbhoomi.assistant.answers.fallbacks import render_missing_product
from neerbhoomi.assistant.answers.product_warnings import (
    render_remedy_precaution,
    render_remedy_warning,
)
from neerbhoomi.assistant.answers.wording import (
    format_range,
    format_reference_area,
    format_sources,
    get_reference_area_ha,
)
from neerbhoomi.assistant.context import Context
from neerbhoomi.assistant.replies import AnswerCard
from neerbhoomi.assistant.state import Request
from neerbhoomi.knowledge_base.models.base import Range
from neerbhoomi.knowledge_base.models.problems import Problem
from neerbhoomi.knowledge_base.models.remedies import Dose, Remedy
from neerbhoomi.localization.formatting import format_quantity
from neerbhoomi.localization.sentences import capitalize_first

# A knapsack sprayer.
TANK_LITRES = 15
UNIT_BY_SYMBOL = {"ml": "millilitre", "g": "gram", "kg": "kilogram"}


def render_dose(context: Context, dose: Dose | None) -> str:
    if dose is None:
        return context.translate("problems.dose.label")
    symbol, basis = dose.unit.split("_per_")
    if basis == "litre":
        amount = format_range(context, dose.amount, UNIT_BY_SYMBOL[symbol])
        tank = format_range(context, dose.amount, UNIT_BY_SYMBOL[symbol], TANK_LITRES)
        return context.translate(
            "problems.dose.per_litre", amount=amount, tank=tank, litres=TANK_LITRES
        )
    area_ha, area = get_reference_area_ha(context), format_reference_area(context)
    amount = format_range(context, dose.amount, UNIT_BY_SYMBOL[symbol], area_ha)
    if (litres := dose.water_litres_per_hectare) is None:
        return context.translate("problems.dose.per_area", amount=amount, area=area)
    water = format_range(context, Range(minimum=litres, maximum=litres), "litre", area_ha)
    return context.translate("problems.dose.in_water", amount=amount, area=area, water=water)


def render_remedy(context: Context, remedy: Remedy) -> str:
    """Return one sentence, in lower case so that a condition can precede it."""
    dose = remedy.dose
    names = (context.get_text(remedy.ingredient.name), dose.formulation if dose else None)
    instruction = context.translate(
        f"problems.method.{remedy.method}",
        product=" ".join(filter(None, names)),
        dose=render_dose(context, dose),
    )
    if dose is None or dose.waiting_days is None:
        return context.translate("general.sentence", text=instruction)
    days = format_quantity(context.language, dose.waiting_days, "day")
    return context.translate("problems.waiting", instruction=instruction, days=days)


def list_registered_remedies(context: Context, problem: Problem) -> list[Remedy]:
    """Return the remedies, the one named first. A product is registered for named crops only."""
    if context.crop_code not in problem.crop_codes:
        return []
    remedies = problem.list_remedies(context.crop_code)
    return sorted(
        remedies, key=lambda item: item.ingredient.code != context.request.ingredient_code
    )


def list_legal_remedies(context: Context, problem: Problem) -> list[Remedy]:
    """Return the registered remedies whose waiting period ends before the harvest."""
    remedies = list_registered_remedies(context, problem)
    return [remedy for remedy in remedies if render_remedy_warning(context, remedy) is None]


def render_problem_title(context: Context, name: str) -> str:
    return context.translate("problems.title", problem=name) if context.crop_code else name


def build_problem_card(
    context: Context, problem: Problem, evidence: Sequence[str] = ()
) -> AnswerCard:
    remedies = list_legal_remedies(context, problem)
    rows = [
        context.build_row("check", context.get_text(problem.question)),
        *(context.build_row("your_field", text) for text in evidence),
        *(context.build_row("first", context.get_text(item.text)) for item in problem.practices),
        *(
            context.build_row("alternative" if index else "product", render_remedy(context, remedy))
            for index, remedy in enumerate(remedies)
        ),
    ]
    if any(remedy.ingredient.kind != "nutrient" for remedy in remedies):
        rows.append(context.build_row("safety", context.translate("products.precautions.clothing")))
    dose_sources = [
        item.source for remedy in remedies if remedy.dose for item in remedy.dose.evidence
    ]
    return AnswerCard(
        kind="fertilizer" if problem.group.kind == "deficiency" else "pest",
        title=capitalize_first(render_problem_title(context, context.get_text(problem.name))),
        rows=tuple(rows),
        source=format_sources(context, [*problem.sources, *dose_sources]),
    )


def render_first_remedy(context: Context, problem: Problem) -> str | None:
    if remedies := list_legal_remedies(context, problem):
        text = render_remedy(context, remedies[0])
        is_nutrient = remedies[0].ingredient.kind == "nutrient"
        return text if is_nutrient else context.translate("problems.if_needed", remedy=text)
    if remedies := list_registered_remedies(context, problem):
        return render_remedy_warning(context, remedies[0])
    return render_missing_product(context) if problem.remedies else None


def answer_problem(
    context: Context, problem: Problem, opening: str | None = None, evidence: Sequence[str] = ()
) -> Answer:
    card = build_problem_card(context, problem, evidence)
    first_practice, *other_practices = (context.get_text(item.text) for item in problem.practices)
    remedy = render_first_remedy(context, problem)
    remedies = list_legal_remedies(context, problem)
    precaution = render_remedy_precaution(context, remedies[0]) if remedies else None
    if opening:
        sentences = [opening, first_practice, remedy, *other_practices]
    elif precaution:
        sentences = [f"{card.title}: {first_practice}", remedy]
    else:
        sentences = [f"{card.title}: {first_practice}", *other_practices[:1], remedy]
    return Answer(
        sentences,
        precaution=precaution,
        cards=[card],
        subject=card.title,
        reasons=evidence,
        suggestions=("spray",) if remedies else (),
        request=context.request.merge_slots(Request(problem_codes=(problem.code,))),
    )
