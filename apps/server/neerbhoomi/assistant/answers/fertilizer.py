"""Urea, DAP and potash for a field's area and stage."""

from collections.abc import Sequence
from dataclasses import replace

from neerbhoomi.advice.fertilizer_doses import find_next_dose, list_field_applications
from neerbhoomi.advice.fertilizer_wording import (
    render_amounts,
    render_fertilizer_advice,
    render_timing,
)
from neerbhoomi.advice.field_state import FieldState
from neerbhoomi.advice.plan import compute_plan
from neerbhoomi.assistant.answers.answer import Answer
from neerbhoomi.assistant.answers.facts import answer_fact, answer_topic
from neerbhoomi.assistant.answers.minor_crops import answer_without_guide
from neerbhoomi.assistant.answers.nitrogen import answer_nitrogen_shortage
from neerbhoomi.assistant.answers.pests import find_treated_problem
from neerbhoomi.assistant.answers.remedies import answer_problem
from neerbhoomi.assistant.answers.wording import (
    choose_area,
    format_month,
    format_sources,
    format_stage,
    list_area_notices,
)
from neerbhoomi.assistant.context import Context
from neerbhoomi.assistant.facts import find_crop_fact
from neerbhoomi.assistant.kinds import Kind
from neerbhoomi.assistant.references import names_product
from neerbhoomi.assistant.replies import AnswerCard, AnswerCardRow
from neerbhoomi.knowledge_base.fertilizer import (
    GRACE_PERIOD,
    FertilizerAmounts,
    FertilizerApplication,
    compute_applications,
    sum_applications,
)
from neerbhoomi.knowledge_base.fertilizer_products import DAP, FERTILIZERS
from neerbhoomi.knowledge_base.lookup import get_nutrient_schedule, list_problems
from neerbhoomi.knowledge_base.models.crops import CropGuide, NutrientSplit
from neerbhoomi.localization.formatting import format_list, format_quantity
from neerbhoomi.localization.sentences import capitalize_first

PRODUCT_NAMES = ("urea", "dap", "potash")
MAX_SPOKEN_SPLIT_COUNT = 4
MICRONUTRIENTS = ("zinc", "boron", "iron")


def get_named_age_days(context: Context) -> int | None:
    return round(context.request.age_days or 0) or None


def select_named_products(context: Context, amounts: FertilizerAmounts) -> FertilizerAmounts:
    """Return amounts with 0 for each product that the question does not name."""
    return replace(
        amounts, **{f"{name}_kg": 0 for name in PRODUCT_NAMES if not context.request.has_any(name)}
    )


class FertilizerSchedule:
    """A crop's applications on the area in question, and their wording."""

    def __init__(self, context: Context, guide: CropGuide) -> None:
        self.context = context
        self.area_ha, self.area = choose_area(context)
        state, state_name = context.field_state, context.state_name
        self.nutrients = get_nutrient_schedule(guide, state_name)
        age_days = get_named_age_days(context)
        if state and age_days is None:
            age_days = (state.today - state.season.sowing_date).days
            self.applications = list_field_applications(state, self.area_ha)
        else:
            self.applications = compute_applications(
                guide, self.area_ha, None, state_name, age_days
            )
        self.is_per_plant = self.nutrients.unit == "g_per_plant"
        # Trees are fertilized one by one, so their dose is spoken by the plant.
        self.spoken_applications = (
            compute_applications(guide, self.area_ha, 1, state_name, age_days)
            if self.is_per_plant
            else self.applications
        )

    def list_asked_applications(self) -> list[FertilizerApplication]:
        """Return the applications with a product that the question names, or else all."""
        return [
            item
            for item in self.spoken_applications
            if select_named_products(self.context, item.amounts).list_weights()
        ] or self.spoken_applications

    def render_label(self, split: NutrientSplit) -> str:
        stage = capitalize_first(format_stage(self.context, split.stage, split.day))
        return f"{stage} ({format_month(self.context, split.month)})" if split.month else stage

    def render_time(self, split: NutrientSplit) -> str:
        name = "month" if split.month else "day" if split.day else "start"
        month = format_month(self.context, split.month) if split.month else ""
        return self.context.translate(f"fertilizer.timing.{name}", day=split.day, month=month)

    def render_dose(self, name: str, applications: Sequence[FertilizerApplication]) -> str:
        context, amounts = self.context, sum_applications(applications)
        named_products = render_amounts(select_named_products(context, amounts), context.language)
        target_key = f"fertilizer.{'plant' if self.is_per_plant else 'area'}"
        return context.translate(
            f"fertilizer.{name}",
            target=context.translate(target_key, area=self.area),
            products=named_products or render_amounts(amounts, context.language),
            timing=format_list(
                context.language, [self.render_time(item.split) for item in applications]
            ),
        )

    def render_total(self) -> str:
        applications = self.list_asked_applications()
        if len(applications) == 1:
            return self.render_dose("at_stage", applications)
        name = "splits" if len(applications) <= MAX_SPOKEN_SPLIT_COUNT else "many_splits"
        return f"{self.render_dose('total', applications)} {self.render_dose(name, applications)}"


def build_card(context: Context, guide: CropGuide, schedule: FertilizerSchedule) -> AnswerCard:
    def render_row(amounts: FertilizerAmounts) -> str:
        text = render_amounts(amounts, context.language, is_spoken=False)
        return text or context.translate("fertilizer.nothing")

    return AnswerCard(
        kind="fertilizer",
        title=context.translate("fertilizer.title"),
        subtitle=schedule.area,
        rows=(
            *(
                AnswerCardRow(
                    label=schedule.render_label(item.split), text=render_row(item.amounts)
                )
                for item in schedule.applications
            ),
            context.build_row("total", render_row(sum_applications(schedule.applications))),
            context.build_row("note", context.get_text(schedule.nutrients.advice)),
        ),
        source=format_sources(context, guide.sources, has_weather=context.crop_field is not None),
    )


def render_field_dose(context: Context, schedule: FertilizerSchedule, state: FieldState) -> str:
    """Return the next dose as the week's card has it, scaled to an area that is named."""
    language, plan = context.language, compute_plan(state)
    dose = find_next_dose(state, plan)
    if dose and schedule.area_ha != state.field.area_ha:
        factor = schedule.area_ha / state.field.area_ha
        weights = {
            f"{name}_kg": getattr(dose.amounts, f"{name}_kg") * factor for name in PRODUCT_NAMES
        }
        return context.translate(
            "fertilizer.at_stage",
            target=context.translate("fertilizer.area", area=schedule.area),
            products=render_amounts(FertilizerAmounts(**weights), language),
            timing=render_timing(dose.timing, language, state.today),
        )
    advice = f"{state.field.name}: {' '.join(render_fertilizer_advice(state, plan, language))}"
    if dose is None and not (context.request.day_count or context.request.has_any("now")):
        return f"{schedule.render_total()} {context.translate('fertilizer.finished')}"
    lacks_named_product = dose is None or (
        context.request.has_any(*PRODUCT_NAMES)
        and not select_named_products(context, dose.amounts).list_weights()
    )
    if lacks_named_product:
        return f"{advice} {schedule.render_dose('season', schedule.list_asked_applications())}"
    return advice


def render_super_phosphate(context: Context, schedule: FertilizerSchedule) -> str | None:
    dap_kg = sum_applications(schedule.applications).dap_kg
    product = FERTILIZERS["ssp"]
    weight_kg = product.round_weight(dap_kg * DAP.p2o5_fraction / product.p2o5_fraction)
    weight = format_quantity(context.language, weight_kg, "kilogram")
    target = context.translate("fertilizer.area", area=schedule.area)
    text = context.translate("fertilizer.super_phosphate", target=target, weight=weight)
    return text if dap_kg else None


def render_doses(context: Context, schedule: FertilizerSchedule) -> list[str]:
    state, request = context.field_state, context.request
    applications = schedule.spoken_applications
    first, *later = applications
    if request.has_any("ssp") and (text := render_super_phosphate(context, schedule)):
        return [text]
    if age_days := get_named_age_days(context):
        # A tree's age gives its dose for the year, and an annual's age the split that is due.
        if first.split.month:
            return [schedule.render_total()]
        last_split = applications[-1].split
        if age_days > (last_split.day or 0) + GRACE_PERIOD.days:
            return [
                context.translate("fertilizer.too_old", timing=schedule.render_time(last_split))
            ]
        nearest = min(applications, key=lambda item: abs((item.split.day or 0) - age_days))
        return [schedule.render_dose("at_stage", [nearest])]
    if request.has_any("basal") and not request.has_any("top_dressing"):
        return [schedule.render_dose("at_stage", [first])]
    is_top_dressing = request.has_any("top_dressing") and later
    if is_top_dressing and not (state and find_next_dose(state, compute_plan(state))):
        texts = [schedule.render_dose("at_stage", [application]) for application in later]
        # The notice is joined, so that the doses are never spoken without it.
        return [" ".join([*texts, context.translate("fertilizer.finished")])] if state else texts
    is_about_season = request.kind is Kind.PRODUCT_INTERVAL or request.has_any(
        "season_total", "per_plant"
    )
    if state is None or is_about_season:
        return [schedule.render_total()]
    return [render_field_dose(context, schedule, state)]


def answer_implied_topic(context: Context) -> Answer | None:
    request = context.request
    is_scheduled = request.has_any(*PRODUCT_NAMES)
    is_implied_by_code = {
        # An amount that is meant for the soil would scorch the crop as a spray.
        "foliar_feeding": request.has_any("spray"),
        "dap_substitute": "dap" in request.tried_codes
        or (request.has_any("dap") and request.kind is Kind.PRODUCT_OTHER),
        "urea_substitute": request.kind is Kind.PRODUCT_OTHER,
        "organic_manure": request.has_any("organic"),
        "micronutrients": request.has_any(*MICRONUTRIENTS) and not is_scheduled,
        "sulphur_nutrition": request.has_any("sulphur") and not is_scheduled,
        "complex_fertilizer": request.has_any("npk") and not is_scheduled,
    }
    codes = [code for code, is_implied in is_implied_by_code.items() if is_implied]
    return answer_topic(context, codes[0]) if codes else None


def answer_fertilizer_dose(context: Context) -> Answer:
    guide = context.guide
    if answer := answer_nitrogen_shortage(context):
        return answer
    for problem in list_problems(context.crop_code) if guide else ():
        is_named = (
            problem.code in context.request.problem_codes and problem.group.kind == "deficiency"
        )
        if is_named and (
            find_treated_problem(context, [problem.code]) or not names_product(context.request)
        ):
            return answer_problem(context, problem)
    topic_answer = answer_implied_topic(context) or answer_fact(
        context, find_crop_fact(context.update_request(kind=Kind.FERTILIZER_DOSE))
    )
    if topic_answer or guide is None:
        return topic_answer or answer_without_guide(context)

    schedule = FertilizerSchedule(context, guide)
    card = build_card(context, guide, schedule)
    is_about_method = context.request.kind is Kind.PRODUCT_METHOD
    return Answer(
        [context.translate("inputs.method")]
        if is_about_method
        else render_doses(context, schedule),
        warnings=list_area_notices(context),
        cards=[card],
        subject=card.title,
        reasons=[
            context.translate("fertilizer.basis"),
            context.get_text(schedule.nutrients.advice),
        ],
        suggestions=("why", "weather"),
    )
