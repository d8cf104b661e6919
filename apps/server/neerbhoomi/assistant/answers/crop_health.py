"""How a field is doing, from the insight and cloud guidance that its screen shows."""

from neerbhoomi.advice.cloud_guidance import CloudSituation, build_cloud_guidance
from neerbhoomi.advice.cloud_wording import RenderedGuidance, render_cloud_guidance
from neerbhoomi.advice.field_state import FieldState
from neerbhoomi.advice.insights.insight import build_insight
from neerbhoomi.advice.plan import compute_plan
from neerbhoomi.agronomy.named_stages import NamedStage, get_shown_stage
from neerbhoomi.assistant.answers.answer import Answer
from neerbhoomi.assistant.answers.fallbacks import ask_for_field
from neerbhoomi.assistant.answers.farm import answer_farm_health, answer_weekly_work
from neerbhoomi.assistant.answers.irrigation import render_sensor
from neerbhoomi.assistant.answers.minor_crops import answer_without_guide
from neerbhoomi.assistant.answers.wording import WEATHER_SOURCE, format_sources
from neerbhoomi.assistant.context import Context
from neerbhoomi.assistant.replies import AnswerCard, AnswerCardRow, AnswerCardTarget
from neerbhoomi.knowledge_base.loader import load_knowledge_base
from neerbhoomi.knowledge_base.models.crops import CropGuide
from neerbhoomi.localization.formatting import format_date, format_quantity
from neerbhoomi.localization.sentences import split_sentences
from neerbhoomi.satellite.indices import IndexName

GROWTH_ATTRIBUTES = ("growth", "tillering", "flowering", "fruit_size")


def answer_growth(context: Context, guide: CropGuide) -> Answer:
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


def render_asked_figure(context: Context, state: FieldState) -> str | None:
    request, scene = context.request, state.scenes.latest_trusted_scene
    if request.has_any("change") and len(scenes := state.scenes.trusted_scenes) > 1:
        earlier, latest = (f"{item.means[IndexName.NDVI]:.2f}" for item in scenes[-2:])
        date = format_date(context.language, scenes[-2].date)
        return context.translate(
            "cultivation.growth.change", earlier=earlier, latest=latest, date=date
        )
    asks_image_age = request.has_any("image", "satellite") and request.has_any(
        "age", "time", "amount"
    )
    if scene and asks_image_age and not request.has_any("next"):
        return context.translate(
            "cultivation.growth.image_age",
            date=format_date(context.language, scene.date),
            age=format_quantity(context.language, (state.today - scene.date).days, "day"),
        )
    age_days = (state.today - state.season.sowing_date).days
    if request.has_any("age") and not request.has_any("image") and age_days > 0:
        age = format_quantity(context.language, age_days, "day")
        stage = get_shown_stage(state.calendar, state.today)
        if isinstance(stage, NamedStage):
            name = context.get_text(load_knowledge_base().stages[stage].name)
            return context.translate("cultivation.growth.stage", age=age, stage=name)
        return context.translate("cultivation.growth.age", age=age)
    if request.has_any("ndvi") and scene:
        return context.translate(
            "cultivation.growth.ndvi",
            value=f"{scene.means[IndexName.NDVI]:.2f}",
            date=format_date(context.language, scene.date),
        )
    return None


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

    request = context.request
    is_about_images = request.has_any("cloud", "fog", "next") or (
        request.has_any("image")
        and request.has_any("cause", "age", "time")
        and not (request.has_any("zone") or request.symptom_codes)
    )
    if is_about_images:
        message = split_sentences(clouds.message)
        steps = [step.text for step in clouds.steps]
        heading = render_heading(clouds.title)
        if guidance.situation is CloudSituation.CLOUDED and guidance.image_date:
            # The title refers to the map, which a caller does not see.
            image_date = format_date(context.language, guidance.image_date)
            heading = context.translate("cultivation.growth.clouded", date=image_date)
        sentences = [heading, message[0], *steps[:1], *message[1:]]
        if request.has_any("cloud", "fog") and guidance.situation is CloudSituation.CLEAR:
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
        is_hidden = guidance.situation is CloudSituation.CLOUDED and context.has_attribute("image")
        sentences = sentences if is_hidden else [figure]
    return Answer(
        sentences,
        cards=[card],
        subject=context.translate("cultivation.growth.subject"),
        reasons=reasons,
        suggestions=("why", "irrigation"),
    )


def answer_crop_health(context: Context) -> Answer:
    request = context.request
    if request.has_any("jobs") and not request.has_any("health", "image", *GROWTH_ATTRIBUTES):
        return answer_weekly_work(context) if context.field else ask_for_field(context)
    if request.has_any("all_fields") and context.field:
        return answer_farm_health(context)
    is_about_status = request.has_any("satellite", "status", "image", "ndvi", "cloud", "change")
    is_about_growth = request.has_any(*GROWTH_ATTRIBUTES) and not request.has_any(
        "zone", "location"
    )
    if (is_about_status or not is_about_growth) and context.field_state:
        return answer_field_status(context, context.field_state)
    if is_about_status or context.crop_code is None:
        return ask_for_field(context)
    return answer_growth(context, context.guide) if context.guide else answer_without_guide(context)
