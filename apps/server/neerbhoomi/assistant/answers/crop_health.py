"""How a field is doing, from the insight and cloud guidance that its screen shows."""

from datetime import timedelta

from neerbhoomi.advice.cloud_guidance import CloudSituation, build_cloud_guidance
from neerbhoomi.advice.cloud_wording import RenderedGuidance, render_cloud_guidance
from neerbhoomi.advice.field_state import FieldState
from neerbhoomi.advice.insights.insight import build_insight
from neerbhoomi.advice.plan import compute_plan
from neerbhoomi.agronomy.named_stages import NamedStage, compute_critical_dates, get_shown_stage
from neerbhoomi.assistant.answers.answer import Answer
from neerbhoomi.assistant.answers.facts import answer_fact
from neerbhoomi.assistant.answers.fallbacks import ask_for_field
from neerbhoomi.assistant.answers.farm import answer_farm_health, answer_weekly_work
from neerbhoomi.assistant.answers.field_log import answer_field_list, answer_field_log
from neerbhoomi.assistant.answers.irrigation import render_sensor
from neerbhoomi.assistant.answers.minor_crops import answer_without_guide
from neerbhoomi.assistant.answers.wording import WEATHER_SOURCE, format_sources
from neerbhoomi.assistant.context import Context
from neerbhoomi.assistant.facts import find_crop_fact
from neerbhoomi.assistant.kinds import Kind
from neerbhoomi.assistant.replies import AnswerCard, AnswerCardRow, AnswerCardTarget
from neerbhoomi.assistant.state import RecordKind
from neerbhoomi.knowledge_base.loader import load_knowledge_base
from neerbhoomi.localization.formatting import format_date, format_quantity
from neerbhoomi.localization.sentences import split_sentences
from neerbhoomi.satellite.indices import IndexName

IMAGE_KINDS = (Kind.FIELD_IMAGE, Kind.FIELD_NEXT_IMAGE, Kind.FIELD_CLOUDS)
# Advice on better growth is the opposite of what these ask.
RESTRAINING_KINDS = (Kind.GROW_PRUNING, Kind.GROW_EXCESS)


def answer_growth(context: Context) -> Answer:
    """Give the advice on the crop's growth, since no fact is about the part that is asked."""
    if context.request.kind in RESTRAINING_KINDS:
        return answer_without_guide(context)
    context, guide = context.update_request(kind=Kind.GROW_GENERAL), context.guide
    if (answer := answer_fact(context, find_crop_fact(context))) or guide is None:
        return answer or answer_without_guide(context)
    advice = context.get_text(guide.growth_advice.text)
    card = AnswerCard(
        kind="health",
        title=context.translate("cultivation.growth.title"),
        rows=(context.build_row("action", advice),),
        source=format_sources(context, guide.sources),
    )
    return Answer(
        [f"{card.title}: {advice}"],
        cards=[card],
        subject=card.title,
        suggestions=("fertilizer", "crop_health") if context.crop_field else (),
    )


def list_image_rows(
    context: Context, state: FieldState, clouds: RenderedGuidance
) -> list[AnswerCardRow]:
    title = context.translate("general.sentence", text=clouds.title)
    rows = [context.build_row("satellite", f"{title} {clouds.message}".strip())]
    if scene := state.scenes.latest_trusted_scene:
        means = " · ".join(f"{name.upper()} {mean:.2f}" for name, mean in scene.means.items())
        rows.append(AnswerCardRow(label=format_date(context.language, scene.date), text=means))
    return rows


def render_age(context: Context, state: FieldState) -> str:
    """Return the crop's age, its stage, and when the next stage begins."""
    age = format_quantity(context.language, (state.today - state.season.sowing_date).days, "day")
    stage, stages = get_shown_stage(state.calendar, state.today), load_knowledge_base().stages
    if not isinstance(stage, NamedStage):
        return context.translate("cultivation.growth.age", age=age)
    name = context.get_text(stages[stage].name)
    text = context.translate("cultivation.growth.stage", age=age, stage=name)
    for offset in range(state.calendar.duration_days):
        day = state.today + timedelta(days=offset)
        following = get_shown_stage(state.calendar, day)
        if following is not stage and isinstance(following, NamedStage):
            name, start = (
                context.get_text(stages[following].name),
                format_date(context.language, day),
            )
            outlook = context.translate("cultivation.growth.next_stage", stage=name, date=start)
            return f"{text} {outlook}"
    return text


def render_asked_figure(context: Context, state: FieldState) -> str | None:
    kind, scene = context.request.kind, state.scenes.latest_trusted_scene
    if kind is Kind.FIELD_CHANGE and len(scenes := state.scenes.trusted_scenes) > 1:
        earlier, latest = (f"{item.means[IndexName.NDVI]:.2f}" for item in scenes[-2:])
        date = format_date(context.language, scenes[-2].date)
        return context.translate(
            "cultivation.growth.change", earlier=earlier, latest=latest, date=date
        )
    if scene and kind is Kind.FIELD_IMAGE:
        return context.translate(
            "cultivation.growth.image_age",
            date=format_date(context.language, scene.date),
            age=format_quantity(context.language, (state.today - scene.date).days, "day"),
        )
    is_growing = state.today > state.season.sowing_date and not state.field.is_empty
    if kind is Kind.FIELD_AGE and is_growing:
        return render_age(context, state)
    if kind is Kind.FIELD_NDVI and scene:
        return context.translate(
            "cultivation.growth.ndvi",
            value=f"{scene.means[IndexName.NDVI]:.2f}",
            date=format_date(context.language, scene.date),
        )
    return None


def list_coming_stages(context: Context, state: FieldState) -> list[str]:
    stages = load_knowledge_base().stages
    return [
        context.translate(
            "cultivation.growth.coming_stage",
            stage=context.get_text(stages[code].name),
            date=format_date(context.language, day),
        )
        for code, day in compute_critical_dates(state.calendar).items()
        if day > state.today
    ]


def answer_field_status(context: Context, state: FieldState) -> Answer:
    plan = compute_plan(state)
    insight = build_insight(state, plan, context.preferences)
    guidance = build_cloud_guidance(state)
    clouds = render_cloud_guidance(guidance, context.language)
    sensor = render_sensor(context, state, plan)
    image_sources = ["Copernicus Sentinel-2"] if state.scenes.latest_trusted_scene else []
    card = AnswerCard(
        kind="health",
        title=insight.title,
        subtitle=state.field.name,
        rows=(
            AnswerCardRow(text=insight.summary),
            *(context.build_row("action", action) for action in insight.actions),
            *list_image_rows(context, state, clouds),
            *([context.build_row("sensor", sensor)] if sensor else []),
            context.build_row(
                "sown", format_date(context.language, state.season.sowing_date, has_year=True)
            ),
        ),
        source=" · ".join([*image_sources, WEATHER_SOURCE]),
        target=AnswerCardTarget(screen="field", field_id=state.field.id),
    )

    def render_heading(title: str) -> str:
        return context.translate("general.sentence", text=f"{state.field.name}: {title}")

    kind = context.request.kind
    is_about_images = kind in IMAGE_KINDS
    if is_about_images:
        message = split_sentences(clouds.message)
        steps = [step.text for step in clouds.steps]
        heading = render_heading(clouds.title)
        if guidance.situation is CloudSituation.CLOUDED and guidance.image_date:
            # The title refers to the map, which a caller does not see.
            image_date = format_date(context.language, guidance.image_date)
            heading = context.translate("cultivation.growth.clouded", date=image_date)
        sentences = [heading, message[0], *steps[:1], *message[1:]]
        if kind is Kind.FIELD_CLOUDS and guidance.situation is CloudSituation.CLEAR:
            sentences = [f"{heading} {context.translate('cultivation.growth.under_cloud')}"]
    else:
        evidence = split_sentences(insight.summary)[0]
        is_current = guidance.situation in (CloudSituation.CLEAR, CloudSituation.PARTLY_CLOUDED)
        if not is_current and (scene := state.scenes.latest_trusted_scene):
            image_date = format_date(context.language, scene.date)
            evidence = context.translate("cultivation.growth.old_image", date=image_date)
        sentences = [render_heading(insight.title), evidence, *insight.actions]
    reasons = sentences if is_about_images else [insight.summary]
    if figure := render_asked_figure(context, state):
        if kind in (Kind.FIELD_NDVI, Kind.FIELD_CHANGE):
            sentences = [figure, sentences[0]]
        elif not (is_about_images and guidance.situation is CloudSituation.CLOUDED):
            sentences = [figure, *([] if is_about_images else list_coming_stages(context, state))]
    return Answer(
        sentences,
        cards=[card],
        subject=context.translate("cultivation.growth.subject"),
        reasons=reasons,
        suggestions=("why", "irrigation"),
    )


def answer_crop_health(context: Context) -> Answer:
    kind, state = context.request.kind, context.field_state
    if context.field and kind is Kind.FIELD_JOBS:
        return answer_weekly_work(context)
    if context.field and kind is Kind.FIELD_LIST:
        return answer_field_list(context)
    if state is None:
        return ask_for_field(context)
    if kind is Kind.FIELD_HISTORY:
        return answer_field_log(context, state.field, RecordKind.JOB)
    if context.request.has_any("all_fields") and kind not in IMAGE_KINDS:
        return answer_farm_health(context)
    return answer_field_status(context, state)
