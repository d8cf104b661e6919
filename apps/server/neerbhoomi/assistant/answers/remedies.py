"""The control of one problem: a registered dose if there is one, and otherwise its practices."""

from collections.abc import Sequence
from dataclasses import replace

from neerbhoomi.assistant.answers.answer import Answer
from neerbhoomi.assistant.answers.dose_questions import (
    TREATMENT_SUGGESTIONS,
    answer_dose_question,
    build_treatment_request,
    choose_treatment,
    is_tried,
    render_other_product_notice,
)
from neerbhoomi.assistant.answers.doses import (
    build_remedy_details,
    list_mixing_notes,
    render_treatment,
)
from neerbhoomi.assistant.answers.fallbacks import render_missing_product
from neerbhoomi.assistant.answers.product_warnings import (
    render_remedy_precaution,
    render_remedy_warning,
)
from neerbhoomi.assistant.answers.wording import format_sources, list_area_notices
from neerbhoomi.assistant.context import Context
from neerbhoomi.assistant.kinds import Kind
from neerbhoomi.assistant.replies import AnswerCard
from neerbhoomi.assistant.state import Request
from neerbhoomi.knowledge_base.models.problems import Problem
from neerbhoomi.knowledge_base.treatments import Treatment, list_treatments
from neerbhoomi.localization.sentences import capitalize_first

MAX_CARD_TREATMENT_COUNT = 5


def list_legal_treatments(context: Context, problem: Problem) -> list[Treatment]:
    """Return the treatments that pass the product check, and that are of the sort asked for."""
    # A fungicide does bees no harm.
    is_biological_only = context.request.has_any("organic") or (
        context.request.has_any("bees")
        and problem.group.kind == "pest"
        and context.request.kind is not Kind.PRODUCT_SAFETY
    )
    treatments = [
        treatment
        for treatment in list_treatments(problem, context.crop_code)
        if render_remedy_warning(context, treatment) is None
        and not is_tried(context.request, treatment)
        and (treatment.ingredient.kind == "biological" or not is_biological_only)
    ]
    is_soil_requested = context.request.has_any("soil")
    return sorted(
        treatments, key=lambda item: is_soil_requested and item.method not in ("soil", "drench")
    )


def render_problem_title(context: Context, name: str) -> str:
    return context.translate("problems.title", problem=name) if context.crop_code else name


def build_problem_card(
    context: Context, problem: Problem, evidence: Sequence[str], chosen: Treatment | None = None
) -> AnswerCard:
    treatments = sorted(list_legal_treatments(context, problem), key=lambda item: item != chosen)
    treatments = treatments[:MAX_CARD_TREATMENT_COUNT]
    texts = (
        " ".join([render_treatment(context, item), *list_mixing_notes(context, item)])
        for item in treatments
    )
    rows = [
        context.build_row("check", context.get_text(problem.question)),
        *(context.build_row("your_field", text) for text in evidence),
        *(context.build_row("first", context.get_text(item.text)) for item in problem.practices),
    ]
    for index, (treatment, text) in enumerate(zip(treatments, texts, strict=True)):
        precaution = render_remedy_precaution(context, treatment) or ""
        label_name = "alternative" if index else "product"
        rows.append(context.build_row(label_name, f"{text} {precaution}".strip()))
    dose_sources = [source for item in treatments for source in item.sources]
    return AnswerCard(
        kind="fertilizer" if problem.group.kind == "deficiency" else "pest",
        title=capitalize_first(render_problem_title(context, context.get_text(problem.name))),
        rows=tuple(rows),
        source=format_sources(context, [*dose_sources, *problem.sources]),
        remedy=build_remedy_details(context, chosen) if chosen else None,
    )


def list_untreated_sentences(context: Context, problem: Problem, title: str) -> list[str | None]:
    """Give the practices, and say why no product follows."""
    first, *others = (context.get_text(item.text) for item in problem.practices)
    asks_for_other = context.request.kind is Kind.PRODUCT_OTHER and list_legal_treatments(
        context, problem
    )
    if asks_for_other or context.request.tried_codes:
        return [context.translate("doses.no_other"), first]
    reason = None
    if not context.request.has_any("organic"):
        if treatments := list_treatments(problem, context.crop_code):
            reason = render_remedy_warning(context, treatments[0])
        elif any(list_treatments(problem, code) for code in problem.crop_codes):
            reason = render_missing_product(context)
    return [f"{title}: {first}", *others[:1], reason]


def list_treatment_sentences(
    context: Context, problem: Problem, treatment: Treatment
) -> list[str | None]:
    practice = context.get_text(problem.practices[0].text)
    text = render_treatment(context, treatment)
    if context.request.kind is Kind.PRODUCT_OTHER:
        return [text]
    if context.request.kind is Kind.PEST_PREVENT and treatment.ingredient.is_chemical_pesticide:
        return [practice, context.translate("problems.if_needed", remedy=text)]
    if problem.is_practice_first:
        # A disease of the soil is prevented at sowing better than it is cured.
        seed_texts = (
            render_treatment(context, item)
            for item in list_legal_treatments(context, problem)
            if item.method == "seed_treatment" and treatment.method == "soil"
        )
        return [practice, text, next(seed_texts, None)]
    if treatment.ingredient.kind == "hormone":
        return [text, context.translate("doses.hormone_limit"), practice]
    is_cure = treatment.ingredient.is_chemical_pesticide and problem.group.code != "virus"
    return [text] if is_cure else [text, practice]


def answer_problem(
    context: Context, problem: Problem, opening: str | None = None, evidence: Sequence[str] = ()
) -> Answer:
    request = context.request.merge_slots(Request(problem_codes=(problem.code,)))
    context = replace(context, request=request)
    treatment = choose_treatment(request, list_legal_treatments(context, problem))
    if treatment and (fact := answer_dose_question(context, treatment)):
        return fact
    card = build_problem_card(context, problem, evidence, treatment)
    reasons = [*evidence, *(context.get_text(item.text) for item in problem.practices[:2])]
    answer = Answer([], cards=[card], subject=card.title, reasons=reasons, request=request)
    if treatment is None:
        return replace(answer, sentences=list_untreated_sentences(context, problem, card.title))
    first, *others = list_treatment_sentences(context, problem, treatment)
    return replace(
        answer,
        sentences=[
            render_other_product_notice(context, treatment),
            *([opening, first] if opening else [f"{card.title}: {first}"]),
            *others,
            *list_area_notices(context),
        ],
        precaution=render_remedy_precaution(context, treatment),
        suggestions=TREATMENT_SUGGESTIONS if treatment.sources else ("spray",),
        request=build_treatment_request(request, treatment),
    )
