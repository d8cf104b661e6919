"""Questions that name a pest, a disease, a pesticide or a symptom."""

from collections.abc import Sequence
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
from neerbhoomi.assistant.kinds import Kind
from neerbhoomi.assistant.replies import AnswerCard
from neerbhoomi.knowledge_base.loader import load_knowledge_base
from neerbhoomi.knowledge_base.lookup import list_problems
from neerbhoomi.knowledge_base.models.problems import Problem, ProblemGroup
from neerbhoomi.knowledge_base.treatments import list_treatments
from neerbhoomi.localization.formatting import format_list
from neerbhoomi.localization.sentences import capitalize_first

# The practices against a problem of this many crops do not depend on the crop.
MIN_GENERAL_PROBLEM_CROP_COUNT = 3
SPOKEN_RISK_COUNT = 3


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


def find_treated_problem(context: Context, problem_codes: Sequence[str]) -> Problem | None:
    """Return the first of problem_codes that the product named treats on the crop."""
    problems = map(load_knowledge_base().problems.__getitem__, problem_codes)
    return next(
        (
            problem
            for problem in problems
            for treatment in list_treatments(problem, context.crop_code)
            if treatment.ingredient.code == context.request.ingredient_code
        ),
        None,
    )


def answer_about_problem(context: Context, problem: Problem) -> Answer:
    request, name = context.request, context.get_text(problem.name)
    opening = (
        context.translate("problems.assumed", cause=name) if request.is_problem_assumed else None
    )
    answer = answer_problem(context, problem, opening)
    title = render_problem_title(context, name)
    match request.kind:
        case Kind.PEST_SIGNS:
            question = context.get_text(problem.question)
            texts = [context.translate("problems.signs", problem=name, question=question)]
        case Kind.PEST_CAUSE:
            group = problem.group
            key = group.code if group.code in ("virus", "bacteria", "animal") else group.kind
            practice = context.get_text(problem.practices[0].text)
            texts = [f"{title}: {context.translate(f'problems.origin.{key}')}", practice]
        case _:
            return answer
    return replace(answer, sentences=texts, precaution=None)


def answer_named_problem(context: Context) -> Answer:
    request = context.request
    problems = [item for item in list_problems(None) if item.code in request.problem_codes]
    if problem := next((item for item in problems if context.crop_code in item.crop_codes), None):
        return answer_about_problem(context, problem)
    crop_codes = {code for problem in problems for code in problem.crop_codes}
    problem = max(problems, key=lambda item: len(item.crop_codes))
    if not request.has_any_slot("crop_code", "unknown_crop", "field_id"):
        if len(crop_codes) < MIN_GENERAL_PROBLEM_CROP_COUNT:
            # Pink bollworm is about cotton, whatever the selected field grows.
            return answer_about_problem(
                context.update_request(crop_code=problem.crop_codes[0]), problem
            )
        if len(problem.crop_codes) < MIN_GENERAL_PROBLEM_CROP_COUNT:
            return ask_for_crop(context)
        answer, question = (
            answer_about_problem(replace(context, field=None), problem),
            ask_for_crop(context),
        )
        return replace(
            answer,
            precaution=context.translate("problems.name_crop"),
            suggestions=question.suggestions,
        )
    group = choose_group(problem, request.group_code)
    similar = context.update_request(problem_codes=(), group_code=group.code)
    if len(problem.crop_codes) >= MIN_GENERAL_PROBLEM_CROP_COUNT:
        answer = answer_about_problem(context, problem)
    elif context.guide and group.kind == "pest" and (candidates := rank_candidates(similar)):
        # Another crop's borer probably means this crop's own.
        answer = start_diagnosis(similar, candidates)
    else:
        answer = answer_group(context, group)
    if not request.unknown_crop:
        return answer
    notice = context.translate("problems.general_advice", word=request.unknown_crop)
    return replace(answer, sentences=[notice, *answer.sentences])


def answer_named_ingredient(context: Context) -> Answer:
    """Give the product's dose against the likeliest problem that it treats."""
    codes = [item.problem.code for item in rank_candidates(context)]
    codes += [problem.code for problem in list_problems(context.crop_code)]
    if problem := find_treated_problem(context, codes):
        return answer_about_problem(context.update_request(is_problem_assumed=False), problem)
    return replace(answer_unknown(context, "problems.unknown_product"), is_unknown=False)


def answer_risks(context: Context) -> Answer:
    problems = [
        item.problem
        for item in rank_candidates(context)
        if item.problem.group.kind in ("pest", "disease")
    ]
    if not problems:
        return answer_unknown(context, "general.no_guide")
    names = [context.get_text(problem.name) for problem in problems[:SPOKEN_RISK_COUNT]]
    text = context.translate("problems.risks", problems=format_list(context.language, names))
    return Answer(
        [text], subject=render_problem_title(context, context.translate("problems.any_problem"))
    )


def ask_for_symptoms(context: Context) -> Answer:
    notice = context.translate("problems.unknown_name") if context.request.unknown_problem else None
    question = context.translate("problems.describe")
    return Answer([notice, question], is_answered=False, suggestions=SYMPTOM_SUGGESTIONS)


def answer_described_problem(context: Context) -> Answer:
    request = context.request
    is_described = request.has_any_slot("symptom_codes", "cause_probabilities", "group_code")
    # "Which medicine?" alone is no sign that the selected field has a pest.
    is_vague = request.kind is Kind.PEST_DIAGNOSE or not request.has_any_slot(
        "crop_code", "field_id"
    )
    if not is_described and (is_vague or request.unknown_problem):
        return ask_for_symptoms(context)
    if candidates := rank_candidates(context):
        return start_diagnosis(context, candidates)
    if request.group_code:
        return answer_group(context, load_knowledge_base().problem_groups[request.group_code])
    return answer_unknown(context, "problems.undiagnosed")


def answer_crop_problem(context: Context) -> Answer:
    request = context.request
    # The dealer's product may be for the second cause on the list, and not the assumed one.
    is_other_use = request.is_problem_assumed and not find_treated_problem(
        context, request.problem_codes
    )
    if (
        request.ingredient_code
        and context.crop_code
        and (is_other_use or not request.problem_codes)
    ):
        return answer_named_ingredient(context)
    if request.problem_codes and not (request.kind is Kind.PEST_DIAGNOSE and request.symptom_codes):
        return answer_named_problem(context)
    if request.unknown_crop:
        return answer_unknown(context, "general.unknown_word", word=request.unknown_crop)
    if context.crop_code is None:
        return ask_for_crop(context)
    return (
        answer_risks(context)
        if request.kind is Kind.PEST_RISK
        else answer_described_problem(context)
    )
