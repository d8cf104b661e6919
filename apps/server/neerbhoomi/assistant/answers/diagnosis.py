"""From a symptom or a vague name to the likely cause, through at most two questions."""

from dataclasses import replace
from functools import partial

from neerbhoomi.advice.insights.insight import build_insight
from neerbhoomi.advice.plan import compute_plan
from neerbhoomi.advice.weather_conditions import list_weather_conditions
from neerbhoomi.assistant.answers.answer import Answer
from neerbhoomi.assistant.answers.fallbacks import answer_unknown
from neerbhoomi.assistant.answers.remedies import (
    answer_problem,
    build_problem_card,
    list_legal_treatments,
    render_problem_title,
)
from neerbhoomi.assistant.answers.wording import format_alternatives
from neerbhoomi.assistant.context import Context
from neerbhoomi.assistant.replies import AnswerCard, SymptomChoice
from neerbhoomi.assistant.state import PendingDiagnosis
from neerbhoomi.knowledge_base.diagnosis import Candidate, rank_problems
from neerbhoomi.knowledge_base.loader import load_knowledge_base
from neerbhoomi.knowledge_base.models.problems import Problem
from neerbhoomi.knowledge_base.treatments import Treatment
from neerbhoomi.localization.sentences import split_sentences

MAX_QUESTION_COUNT = 2
# A similar crop's problem is suggested only for a symptom that is its own, not a related one.
MIN_MINOR_CROP_SCORE = 0.55
# Excludes a problem that is one step less prevalent.
MIN_LIKELY_SCORE_FRACTION = 0.86
# What the farmer's own guess adds to a description.
NAMED_CAUSE_PROBABILITY = 0.4
QUESTION_SUGGESTIONS = ("yes", "no", "unsure")


def rank_candidates(context: Context) -> list[Candidate]:
    request, state = context.request, context.field_state
    findings = (
        build_insight(state, compute_plan(state), context.preferences).findings if state else []
    )
    rank_for_crop = partial(
        rank_problems,
        symptom_codes=context.request.symptom_codes,
        # Farmers often blame a fungus or an insect for a symptom that has another cause.
        group_code=None if request.symptom_codes else request.group_code,
        cause_probabilities=request.cause_probabilities
        | {
            code: request.cause_probabilities.get(code, 0) + NAMED_CAUSE_PROBABILITY
            for code in request.problem_codes
        },
        weather=list_weather_conditions(state) if state else (),
        index_signals={signal for item in findings for signal in item.finding.index_signals},
    )
    candidates = rank_for_crop(context.crop_code)
    if context.minor_crop:
        candidates += [
            item
            for item in rank_for_crop(context.minor_crop.similar_crop.code)
            if len(item.problem.crop_codes) > 1
            and context.crop_code not in item.problem.crop_codes
            and item.score >= MIN_MINOR_CROP_SCORE
            # The crop's own pests and diseases replace those of the similar crop.
            and not (candidates and item.problem.group.kind in ("pest", "disease"))
        ]
    candidates = sorted(
        (
            item
            for item in candidates
            if {item.problem.code, item.problem.group.code}.isdisjoint(request.negated_codes)
        ),
        key=lambda item: -item.score,
    )
    if request.symptom_codes or request.cause_probabilities:
        return candidates
    # "An insect" or "a disease" is then all that is known.
    return sorted(candidates, key=lambda item: not context.request.has_any(item.problem.group.kind))


def list_evidence(context: Context, candidate: Candidate) -> list[str]:
    is_present_by_name = {
        "weather": candidate.matches_weather,
        candidate.problem.index_signal: candidate.matches_indices,
    }
    return [
        context.translate(f"problems.evidence.{name}")
        for name, is_present in is_present_by_name.items()
        if is_present
    ]


def render_subject(context: Context) -> str:
    knowledge, request = load_knowledge_base(), context.request
    if request.symptom_codes:
        name = context.get_text(knowledge.symptoms[request.symptom_codes[0]].name)
    elif request.group_code:
        name = context.get_text(knowledge.problem_groups[request.group_code].name)
    else:
        name = context.translate("problems.any_problem")
    return render_problem_title(context, name)


def build_candidate_cards(context: Context, candidates: list[Candidate]) -> list[AnswerCard]:
    """Return a card for each candidate, with a picture if that shows no other candidate."""
    codes = {item.problem.code for item in candidates}
    choices = {}
    for picture in load_knowledge_base().symptom_pictures:
        if len(shown_codes := codes.intersection(picture.problem_codes)) == 1:
            label = context.get_text(picture.label)
            choices[shown_codes.pop()] = SymptomChoice(picture=picture.code, label=label)
    subtitle = context.translate("problems.unconfirmed")
    return [
        build_problem_card(context, item.problem, list_evidence(context, item)).model_copy(
            update={"subtitle": subtitle, "symptom": choices.get(item.problem.code)}
        )
        for item in candidates
    ]


def answer_insect_group(context: Context, candidates: list[Candidate]) -> Answer | None:
    """Skip the question if one product leads for the likeliest insects, and name those."""
    if (
        context.request.symptom_codes
        or not context.request.group_code
        or candidates[0].problem.group.kind != "pest"
    ):
        return None
    problems_by_treatment: dict[Treatment | None, list[Problem]] = {}
    for item in candidates:
        if item.score >= MIN_LIKELY_SCORE_FRACTION * candidates[0].score:
            treatments = list_legal_treatments(context, item.problem)
            dosed = next((option for option in treatments if option.amount_per_litre), None)
            problems_by_treatment.setdefault(dosed, []).append(item.problem)
    untreated = problems_by_treatment.pop(None, [])
    problems = max(problems_by_treatment.values(), key=len, default=[])
    is_only_cause = len(problems_by_treatment) == 1 and not untreated
    if not (is_only_cause or len(problems) > 1):
        return None
    if len(problems) == 1:
        return answer_problem(context, problems[0])
    names = format_alternatives(context, [context.get_text(item.name) for item in problems])
    return answer_problem(context, problems[0], f"{render_problem_title(context, names)}:")


def start_diagnosis(context: Context, candidates: list[Candidate]) -> Answer:
    """Name the likely causes, give a step that does no harm, and ask about the first cause."""
    likely_candidates = candidates[:MAX_QUESTION_COUNT]
    problem = candidates[0].problem
    if problem.code in (*context.request.symptom_codes, *context.request.problem_codes):
        # The signs fit the farmer's own guess, or like flower drop they are the problem itself.
        return answer_problem(context, problem)
    if answer := answer_insect_group(context, candidates):
        return answer
    names = [context.get_text(candidate.problem.name) for candidate in likely_candidates]
    subject = render_subject(context)
    causes = context.translate(
        "problems.causes", subject=subject, causes=format_alternatives(context, names)
    )
    group = load_knowledge_base().problem_groups.get(context.request.group_code or "")
    if group and not context.request.symptom_codes:
        first_step = split_sentences(context.get_text(group.advice))[0]
    else:
        practice = context.get_text(problem.practices[0].text)
        first_step = context.translate("problems.if_cause", cause=names[0], practice=practice)
    return Answer(
        [causes, first_step, context.get_text(problem.question)],
        cards=build_candidate_cards(context, likely_candidates),
        subject=subject,
        reasons=[causes, *list_evidence(context, candidates[0])],
        suggestions=QUESTION_SUGGESTIONS,
        diagnosis=PendingDiagnosis(asked_codes=(problem.code,)),
    )


def conclude_diagnosis(context: Context, candidate: Candidate) -> Answer:
    if candidate.matches_indices:
        basis = "both" if candidate.matches_weather else "image"
    else:
        basis = "weather" if candidate.matches_weather else "signs"
    cause = context.get_text(candidate.problem.name)
    opening = context.translate(f"problems.conclusion.{basis}", cause=cause)
    return answer_problem(context, candidate.problem, opening, list_evidence(context, candidate))


def continue_diagnosis(context: Context, pending: PendingDiagnosis, is_confirmed: bool) -> Answer:
    candidates = {candidate.problem.code: candidate for candidate in rank_candidates(context)}
    if is_confirmed and (candidate := candidates.get(pending.asked_codes[-1])):
        return conclude_diagnosis(context, candidate)
    next_code = next((code for code in candidates if code not in pending.asked_codes), None)
    if next_code is None or len(pending.asked_codes) >= MAX_QUESTION_COUNT:
        # A bare "no" is nothing that a language model could answer.
        return replace(answer_unknown(context, "problems.undiagnosed"), is_unknown=False)
    return Answer(
        [context.get_text(candidates[next_code].problem.question)],
        is_answered=False,
        suggestions=QUESTION_SUGGESTIONS,
        diagnosis=PendingDiagnosis(asked_codes=(*pending.asked_codes, next_code)),
    )
