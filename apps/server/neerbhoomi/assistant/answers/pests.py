"""Questions that name a pest, a disease, a pesticide or a symptom."""

from dataclasses import replace

from neerbhoomi.assistant.answers.answer import Answer
from neerbhoomi.assistant.answers.diagnosis import rank_candidates, start_diagnosis
from neerbhoomi.assistant.answers.fallbacks import (
    SYMPTOM_SUGGESTIONS,
    answer_unknown,
    ask_for_crop,
    build_call_centre_card,
    render_missing_product,
)
from neerbhoomi.assistant.answers.remedies import answer_problem, render_problem_title
from neerbhoomi.assistant.answers.wording import format_sources
from neerbhoomi.assistant.context import Context
from neerbhoomi.assistant.replies import AnswerCard, Intent
from neerbhoomi.assistant.state import Request
from neerbhoomi.knowledge_base.loader import load_knowledge_base
from neerbhoomi.knowledge_base.lookup import list_problems
from neerbhoomi.knowledge_base.models.problems import Problem, ProblemGroup
from neerbhoomi.knowledge_base.treatments import list_treatments
from neerbhoomi.localization.sentences import capitalize_first

# The practices against a problem of this many crops do not depend on the crop.
MIN_GENERAL_PROBLEM_CROP_COUNT = 3


def answer_group(context: Context, group: ProblemGroup) -> Answer:
    """Give the advice that holds on any crop, and say that the product is not known."""
    advice = context.get_text(group.advice)
    title = capitalize_first(render_problem_title(context, context.get_text(group.name)))
    card = AnswerCard(
        kind="pest",
        title=title,
        rows=(context.build_row("first", advice),),
        source=format_sources(context, group.sources),
    )
    return Answer(
        [f"{title}: {advice}", render_missing_product(context)],
        cards=[card, build_call_centre_card(context)],
        subject=title,
    )


def choose_group(problem: Problem, named_group_code: str | None) -> ProblemGroup:
    """Return the group that problem's name stands for on a crop that problem is not listed for.

    Scab is bacterial on potato and fungal on fruit trees, so it is also an alias of the fungi.
    """
    group = load_knowledge_base().problem_groups.get(named_group_code or "")
    return group if group and set(group.aliases) & set(problem.aliases) else problem.group


def answer_named_problem(context: Context) -> Answer | None:
    request = context.request
    if not request.problem_codes:
        return None
    crop_problems = list_problems(context.crop_code) if context.crop_code else []
    if problem := next(
        (item for item in crop_problems if item.code in request.problem_codes), None
    ):
        return answer_problem(context, problem)
    problems = [item for item in list_problems(None) if item.code in request.problem_codes]
    crop_codes = {code for problem in problems for code in problem.crop_codes}
    if request.crop_code is None and len(crop_codes) == 1 and not request.symptom_codes:
        # Pink bollworm is about cotton, whatever the selected field grows.
        request = request.merge_slots(Request(crop_code=crop_codes.pop()))
        return answer_problem(replace(context, request=request), problems[0])
    if context.crop_code and request.symptom_codes and rank_candidates(context):
        return None
    if request.crop_code is None:
        return ask_for_crop(context)
    problem = max(problems, key=lambda item: len(item.crop_codes))
    if len(problem.crop_codes) >= MIN_GENERAL_PROBLEM_CROP_COUNT:
        return answer_problem(context, problem)
    return answer_group(context, choose_group(problem, request.group_code))


def answer_named_ingredient(context: Context) -> Answer:
    for problem in list_problems(context.crop_code):
        treatments = list_treatments(problem, context.crop_code)
        if any(item.ingredient.code == context.request.ingredient_code for item in treatments):
            return answer_problem(context, problem)
    return replace(answer_unknown(context, "problems.unknown_product"), is_unknown=False)


def answer_described_problem(context: Context) -> Answer:
    request = context.request
    if context.crop_code is None:
        return ask_for_crop(context)
    if not (request.symptom_codes or request.group_code):
        if request.ingredient_code:
            return answer_named_ingredient(context)
        if (
            request.intent is Intent.SYMPTOM_DIAGNOSIS
            or request.has_unknown_name
            or not request.attributes
            # "Medicine" alone is no sign that the selected field has a pest.
            or not (request.has_any("attack") or request.has_any_slot("crop_code", "field_id"))
        ):
            text = context.translate("problems.describe")
            unknown = (
                context.translate("problems.unknown_name") if request.has_unknown_name else None
            )
            return Answer([unknown, text], is_answered=False, suggestions=SYMPTOM_SUGGESTIONS)
    # Farmers often blame a fungus or an insect for a symptom that has another cause.
    for omitted_slots in ({}, {"group_code": None}, {"symptom_codes": ()}):
        attempt = replace(context, request=request.model_copy(update=omitted_slots))
        is_specific = (
            not omitted_slots or attempt.request.symptom_codes or attempt.request.group_code
        )
        if is_specific and (candidates := rank_candidates(attempt)):
            return start_diagnosis(attempt, candidates)
    if request.group_code:
        group = load_knowledge_base().problem_groups[request.group_code]
        return answer_group(context, group)
    return answer_unknown(context, "problems.undiagnosed")


def answer_crop_problem(context: Context) -> Answer:
    return answer_named_problem(context) or answer_described_problem(context)
