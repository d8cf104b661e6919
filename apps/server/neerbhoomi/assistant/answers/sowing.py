"""When, what and how far apart to sow."""

from collections.abc import Sequence
from datetime import timedelta

from neerbhoomi.advice.plan import compute_plan
from neerbhoomi.advice.plan_wording import render_advice
from neerbhoomi.assistant.answers.answer import Answer
from neerbhoomi.assistant.answers.fallbacks import ask_for_crop
from neerbhoomi.assistant.answers.minor_crops import answer_without_guide
from neerbhoomi.assistant.answers.seed import (
    answer_seed_variety,
    render_rate_note,
    render_seed_rate,
    render_spacing,
    render_varieties,
)
from neerbhoomi.assistant.answers.wording import format_alternatives, format_sources
from neerbhoomi.assistant.context import Context
from neerbhoomi.assistant.kinds import Kind
from neerbhoomi.assistant.replies import AnswerCard, AnswerCardRow, Intent
from neerbhoomi.knowledge_base.loader import load_knowledge_base
from neerbhoomi.knowledge_base.lookup import SowingPeriod, list_sowing_periods
from neerbhoomi.knowledge_base.models.base import Term
from neerbhoomi.knowledge_base.models.crops import CropGuide
from neerbhoomi.localization.formatting import format_date, format_list
from neerbhoomi.localization.sentences import capitalize_first

MISSED_PERIOD_AGE = timedelta(days=90)
OPENING_SOON = timedelta(days=30)
SPOKEN_CROP_COUNT = 5
LISTED_CROP_COUNT = 12
SPOKEN_OTHER_PERIOD_COUNT = 2
GUIDE_KINDS = (Kind.SOW_TIME, Kind.SOW_SPACING, Kind.SOW_GUIDE)


def render_dates(context: Context, period: SowingPeriod) -> str:
    start, end = (
        format_date(context.language, day) for day in (period.start_date, period.end_date)
    )
    return context.translate("general.range", lower=start, upper=end)


def build_period_row(context: Context, term: Term, period: SowingPeriod) -> AnswerCardRow:
    label = capitalize_first(context.get_text(term.name))
    return AnswerCardRow(label=label, text=render_dates(context, period))


def answer_crop_choice(context: Context) -> Answer:
    """List the crops that are sown in the season or month named, or else within a month."""
    month, season_code = context.request.month, context.request.season_code
    day = context.today
    if month and month != day.month:
        day = day.replace(year=day.year + (month < day.month), month=month, day=1)
    choices = [
        (crop, period)
        for crop in load_knowledge_base().crops.values()
        if crop.duration_days
        for period in list_sowing_periods(crop, context.state_name, day)
        if (
            period.window.season.code == season_code
            if season_code
            else period.start_date <= day + OPENING_SOON
        )
    ]
    if not choices:
        return ask_for_crop(context)
    # A period of the farmer's own region shows that the crop is grown there.
    choices.sort(key=lambda choice: (not choice[1].window.regions, not choice[1].is_open))
    choices = choices[:LISTED_CROP_COUNT]
    names = list(dict.fromkeys(context.get_text(crop.name) for crop, _ in choices))
    card = AnswerCard(
        kind="seed",
        title=context.translate("cultivation.sowing.choice_title"),
        subtitle=context.state_name,
        rows=tuple(build_period_row(context, crop, period) for crop, period in choices),
        source=format_sources(context, (item for crop, _ in choices for item in crop.sources)),
    )
    text = context.translate(
        f"cultivation.sowing.{'choice_then' if month or season_code else 'choice'}",
        crops=format_list(context.language, names[:SPOKEN_CROP_COUNT]),
    )
    return Answer([text], cards=[card], subject=card.title)


def render_periods(
    context: Context, guide: CropGuide, periods: Sequence[SowingPeriod]
) -> list[str]:
    """Word the season named, or else the next one, and then the others."""
    season_code = context.request.season_code
    method = "sowing" if guide.seed_rate.unit in ("kg", "g") else "planting"
    period, *others = sorted(periods, key=lambda item: item.window.season.code != season_code)
    sentences = [
        context.translate(
            f"cultivation.{method}.{'open' if period.is_open else 'closed'}",
            season=context.get_text(period.window.season.name),
            dates=render_dates(context, period),
        )
    ]
    if others:
        texts = [
            f"{render_dates(context, item)} ({context.get_text(item.window.season.name)})"
            for item in others[:SPOKEN_OTHER_PERIOD_COUNT]
        ]
        listed = format_alternatives(context, texts)
        sentences.append(context.translate("cultivation.sowing.others", periods=listed))
    return sentences


def render_missed_period(
    context: Context, guide: CropGuide, periods: Sequence[SowingPeriod]
) -> str | None:
    """Answer "can I still sow?" with the day on which the last period ended."""
    if any(period.is_open for period in periods) or not context.request.has_any("now"):
        return None
    earlier = list_sowing_periods(guide, context.state_name, context.today - MISSED_PERIOD_AGE)
    end_dates = [period.end_date for period in earlier if period.end_date < context.today]
    if not end_dates:
        return None
    return context.translate(
        "cultivation.sowing.missed", date=format_date(context.language, max(end_dates))
    )


def is_transplanted(guide: CropGuide) -> bool:
    return guide.seed_rate.note is not None and "nursery" in guide.seed_rate.note.en


def answer_sowing(context: Context) -> Answer:
    guide, request = context.guide, context.request
    if request.intent is Intent.SEED_VARIETY:
        return answer_seed_variety(context)
    if request.kind is Kind.SOW_CHOICE:
        return answer_crop_choice(context)
    if guide is None or request.kind not in GUIDE_KINDS:
        return answer_without_guide(context)

    periods = list_sowing_periods(guide, context.state_name, context.today)
    seed_rate, spacing = render_seed_rate(context, guide), render_spacing(context, guide)
    note = render_rate_note(context, guide)
    card = AnswerCard(
        kind="seed",
        title=context.translate("cultivation.sowing.title"),
        subtitle=context.state_name if periods[0].window.regions else None,
        rows=(
            *(build_period_row(context, period.window.season, period) for period in periods),
            context.build_row("seed_rate", seed_rate),
            context.build_row("spacing", spacing),
            *([context.build_row("note", note)] if note else []),
        ),
        source=format_sources(context, guide.sources),
    )
    dates = render_periods(context, guide, periods)
    state = context.field_state
    if state and (plan := compute_plan(state)) and plan.today.sowing:
        advice = render_advice(state, plan, plan.today, context.language).spoken
        dates.insert(0, f"{state.field.name}: {advice}")
    elif missed := render_missed_period(context, guide, periods):
        dates[0] = f"{missed} {dates[0]}"
    if request.kind is Kind.SOW_SPACING:
        sentences = [spacing, seed_rate]
    elif request.kind is Kind.SOW_GUIDE:
        sentences = [f"{dates[0]} {seed_rate}", spacing, render_varieties(context, guide)]
    else:
        # The note says when the dates are those of the nursery, so it must not be cut off.
        sentences = (
            [f"{dates[0]} {note or ''}".strip(), *dates[1:]] if is_transplanted(guide) else dates
        )
    return Answer(
        sentences,
        cards=[card],
        subject=card.title,
        suggestions=("variety", "seed_treatment"),
    )
