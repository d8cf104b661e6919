"""Urea, DAP and potash for a field's area and stage."""

from collections.abc import Sequence
from dataclasses import replace
from datetime import timedelta

from neerbhoomi.advice.insights.nitrogen_actions import LEACHING_DAY_COUNT, MIN_LEACHING_RAIN_MM
from neerbhoomi.assistant.answers.answer import Answer
from neerbhoomi.assistant.answers.minor_crops import answer_without_guide
from neerbhoomi.assistant.answers.remedies import answer_problem
from neerbhoomi.assistant.answers.topics import answer_topic, build_topic_answer
from neerbhoomi.assistant.answers.wording import (
    choose_area,
    format_day,
    format_depth,
    format_month,
    format_sources,
    format_stage,
)
from neerbhoomi.assistant.context import Context
from neerbhoomi.assistant.replies import AnswerCard, AnswerCardRow
from neerbhoomi.fields.geometry import SQUARE_METRES_PER_HECTARE
from neerbhoomi.fields.models import Field
from neerbhoomi.irrigation_events.setups import load_irrigation_system
from neerbhoomi.knowledge_base.fertilizer import (
    GRAMS_PER_KG,
    FertilizerAmounts,
    FertilizerApplication,
    compute_applications,
    find_next_application,
    sum_applications,
)
from neerbhoomi.knowledge_base.loader import load_knowledge_base
from neerbhoomi.knowledge_base.lookup import get_nutrient_schedule, list_problems
from neerbhoomi.knowledge_base.models.crops import CropGuide, NutrientSplit
from neerbhoomi.localization.formatting import format_list, format_quantity
from neerbhoomi.localization.sentences import capitalize_first
from neerbhoomi.weather.field_weather import load_field_weather

PRODUCT_NAMES = ("urea", "dap", "potash")
DUE_SOON = timedelta(days=3)
MIN_SPOKEN_BAG_COUNT = 0.1
# A smaller number of days is a period, as in "this week", and not the crop's age.
MIN_CROP_AGE_DAYS = 10


def choose_age_days(context: Context) -> int | None:
    """Return the age that the question names, or else that of the field's crop."""
    if named_age_days := context.request.plant_age_days:
        return round(named_age_days)
    field = context.crop_field
    return (context.today - field.active_season.sowing_date).days if field else None


class FertilizerPlan:
    """A crop's applications on the area in question, and their wording."""

    def __init__(self, context: Context, guide: CropGuide) -> None:
        self.context = context
        area_ha, self.area = choose_area(context)
        state_name, field = context.state_name, context.crop_field
        self.schedule = get_nutrient_schedule(guide, state_name)
        is_per_plant = self.schedule.unit == "g_per_plant"
        plant_area_m2 = (
            load_irrigation_system(field).plant_area_m2 if field and is_per_plant else None
        )
        plant_count = area_ha * SQUARE_METRES_PER_HECTARE / plant_area_m2 if plant_area_m2 else None
        age_days = choose_age_days(context)
        self.applications = compute_applications(guide, area_ha, plant_count, state_name, age_days)
        self._plant_applications = (
            compute_applications(guide, area_ha, 1, state_name, age_days) if is_per_plant else []
        )

    def render_timing(self, split: NutrientSplit) -> str:
        context = self.context
        stage = format_stage(context, split.stage, split.day)
        if split.month is None:
            return stage
        return f"{stage} ({format_month(context, split.month)})"

    def render_products(self, applications: Sequence[FertilizerApplication]) -> str:
        """Return the sum of applications in kilograms and bags, and if known in grams a plant."""
        products = self._render_amounts(sum_applications(applications), is_per_plant=False)
        splits = [application.split for application in applications]
        if plant_applications := [
            item for item in self._plant_applications if item.split in splits
        ]:
            per_plant = self._render_amounts(
                sum_applications(plant_applications), is_per_plant=True
            )
            return self.context.translate("fertilizer.per_plant", products=products, each=per_plant)
        return products

    def _render_amounts(self, amounts: FertilizerAmounts, *, is_per_plant: bool) -> str:
        context, language = self.context, self.context.language
        texts = []
        for name, kilograms, bags in (
            ("urea", amounts.urea_kg, amounts.urea_bags),
            ("dap", amounts.dap_kg, amounts.dap_bags),
            ("potash", amounts.potash_kg, amounts.potash_bags),
        ):
            if not kilograms:
                continue
            if is_per_plant:
                weight = format_quantity(language, kilograms * GRAMS_PER_KG, "gram")
            else:
                weight = format_quantity(language, kilograms, "kilogram", 1 if kilograms < 5 else 0)
            has_bags = not is_per_plant and bags >= MIN_SPOKEN_BAG_COUNT
            texts.append(
                context.translate(
                    "fertilizer.weight_and_bags" if has_bags else "fertilizer.weight",
                    product=context.translate(f"fertilizer.product.{name}"),
                    weight=weight,
                    bags=format_quantity(language, bags, "bag", 1),
                )
            )
        return format_list(language, texts) or context.translate("fertilizer.nothing")

    def render_application(
        self, name: str, application: FertilizerApplication, day: str = ""
    ) -> str:
        return self.context.translate(
            f"fertilizer.{name}",
            area=self.area,
            timing=self.render_timing(application.split),
            products=self.render_products([application]),
            day=day,
        )

    def render_total(self) -> str:
        count = len(self.applications)
        products = self.render_products(self.applications)
        return self.context.translate(
            "fertilizer.total", plural_count=count, count=count, area=self.area, products=products
        )


def build_card(
    context: Context, guide: CropGuide, plan: FertilizerPlan, *, has_weather: bool = False
) -> AnswerCard:
    rows = [
        AnswerCardRow(
            label=capitalize_first(plan.render_timing(item.split)),
            text=plan.render_products([item]),
        )
        for item in plan.applications
    ]
    return AnswerCard(
        kind="fertilizer",
        title=context.translate("fertilizer.title"),
        subtitle=plan.area,
        rows=(
            *rows,
            context.build_row("total", plan.render_products(plan.applications)),
            context.build_row("note", context.get_text(plan.schedule.advice)),
            context.build_row("note", context.translate("fertilizer.basis")),
        ),
        source=format_sources(context, guide.sources, has_weather=has_weather),
    )


def render_rain_hold(context: Context, field: Field) -> str | None:
    for day in load_field_weather(field, context.today).days.values():
        is_soon = (day.date - context.today).days < LEACHING_DAY_COUNT
        if is_soon and (rain_mm := day.rain_mm or 0) >= MIN_LEACHING_RAIN_MM:
            when, rain = format_day(context, day.date), format_depth(context, rain_mm)
            return context.translate("fertilizer.hold", day=when, rain=rain)
    return None


def render_doses(context: Context, plan: FertilizerPlan) -> list[str]:
    first, *later = plan.applications
    field, request = context.crop_field, context.request
    if request.day_offset == 0 and (age_days := request.day_count or 0) >= MIN_CROP_AGE_DAYS:
        nearest = min(plan.applications, key=lambda item: abs((item.split.day or 0) - age_days))
        return [plan.render_application("at_stage", nearest)]
    if context.has_attribute("basal"):
        return [plan.render_application("at_stage", first), plan.render_total()]
    if field is None and context.has_attribute("top_dressing") and later:
        return [plan.render_application("at_stage", application) for application in later]
    if field is None or request.area_ha or context.has_attribute("season_total"):
        # With grams a plant, two lists of amounts are too long to listen to.
        has_first = later and plan.schedule.unit != "g_per_plant"
        return [
            plan.render_total(),
            *([plan.render_application("first", first)] if has_first else []),
        ]
    due = find_next_application(plan.applications, field.active_season.sowing_date, context.today)
    if due is None:
        return [plan.render_application("finished", plan.applications[-1]), plan.render_total()]
    name = "due_now" if due.due_date <= context.today + DUE_SOON else "due_later"
    dose = plan.render_application(name, due.application, format_day(context, due.due_date))
    amounts = due.application.amounts
    kilograms = {"urea": amounts.urea_kg, "dap": amounts.dap_kg, "potash": amounts.potash_kg}
    lacks_named_product = any(
        context.has_attribute(key) and not kilograms[key] for key in kilograms
    )
    return [dose, plan.render_total()] if lacks_named_product else [dose]


def answer_fertilizer_topic(context: Context) -> Answer | None:
    topics = load_knowledge_base().topics
    if answer := answer_topic(context, "fertilizer"):
        return answer
    # An amount that is meant for the soil would scorch the crop as a spray.
    if "spray" in context.request.attributes:
        return build_topic_answer(context, topics["foliar_feeding"])
    if context.has_attribute("dap") and context.has_attribute("substitute"):
        return build_topic_answer(context, topics["dap_substitute"])
    if context.has_attribute("micronutrient") and not any(
        map(context.has_attribute, PRODUCT_NAMES)
    ):
        return build_topic_answer(context, topics["micronutrients"])
    return None


def answer_fertilizer_dose(context: Context) -> Answer:
    guide = context.guide
    for problem in list_problems(context.crop_code) if guide else ():
        if problem.code in context.request.problem_codes and problem.group.kind == "deficiency":
            return answer_problem(context, problem)
    topic_answer = answer_fertilizer_topic(context)
    if guide is None:
        return topic_answer or answer_without_guide(context)

    plan = FertilizerPlan(context, guide)
    if topic_answer:
        return replace(topic_answer, cards=[*topic_answer.cards, build_card(context, guide, plan)])
    hold = render_rain_hold(context, context.crop_field) if context.crop_field else None
    card = build_card(context, guide, plan, has_weather=hold is not None)
    return Answer(
        [hold, *render_doses(context, plan), context.get_text(plan.schedule.advice)],
        cards=[card],
        subject=card.title,
        reasons=[hold, plan.render_total(), context.translate("fertilizer.basis")],
        suggestions=("why", "weather"),
    )
