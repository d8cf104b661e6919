"""A treatment in words and on its card: the dose for one tank, and the tanks for the field."""

from neerbhoomi.advice.weather_outlook import assess_day
from neerbhoomi.assistant.answers.product_warnings import render_remedy_precaution
from neerbhoomi.assistant.answers.wording import choose_area
from neerbhoomi.assistant.context import Context
from neerbhoomi.assistant.replies import AnswerCardRow, RemedyDetails
from neerbhoomi.assistant.understanding.durations import NOON_HOUR
from neerbhoomi.knowledge_base.treatments import TANK_LITRES, Treatment
from neerbhoomi.localization.formatting import format_number, format_quantity
from neerbhoomi.localization.sentences import capitalize_first
from neerbhoomi.weather.field_weather import load_field_weather

# Less than this cannot be measured with the spoon or cap that comes with a pack.
MIN_MEASURABLE_AMOUNT = 3
# A smaller volume can be that of the product: "is 1 litre enough?".
MIN_TANK_LITRES = 2
# What spreads a small amount evenly: ICAR's manure for a biological, PAU's sand for a liquid.
CARRIER_KG_PER_HECTARE = {"manure": 100, "sand": 50}
# It is mixed from two substances, so it has a recipe instead of a pack.
HOME_MADE_CODE = "bordeaux_mixture"


def get_tank_litres(context: Context) -> float:
    litres = context.request.volume_litres or 0
    return litres if litres >= MIN_TANK_LITRES else TANK_LITRES


def format_product(name: str, treatment: Treatment) -> str:
    return " ".join(filter(None, (name, treatment.formulation)))


def get_unit(treatment: Treatment) -> str:
    return "millilitre" if treatment.is_liquid else "gram"


def format_amount(context: Context, treatment: Treatment, amount: float) -> str:
    if amount >= 1000:
        unit = "litre" if treatment.is_liquid else "kilogram"
        return format_quantity(context.language, amount / 1000, unit, 1)
    return format_quantity(context.language, amount, get_unit(treatment), 2 if amount < 10 else 0)


def collect_dose_parameters(context: Context, treatment: Treatment) -> dict[str, str]:
    """Return the catalog's parameters. Those of the field are absent without a water volume."""
    area_ha, area = choose_area(context)
    tank_litres = get_tank_litres(context)
    parameters = {
        "product": format_product(context.get_text(treatment.ingredient.name), treatment),
        "amount": format_amount(context, treatment, treatment.compute_tank_amount(tank_litres)),
        "litres": format_number(tank_litres, 1),
        "area": area,
    }
    if count := treatment.compute_tank_count(area_ha, tank_litres):
        number = format_number(count, 2)
        total = float(f"{treatment.compute_tank_amount(tank_litres) * count:.2g}")
        parameters |= {
            "count": number,
            "tanks": context.translate("doses.tanks", plural_count=count, number=number),
            "total": format_amount(context, treatment, total),
            "water": format_quantity(context.language, count * tank_litres, "litre", 1),
        }
    return parameters


def translate_dose(context: Context, key: str, treatment: Treatment) -> str:
    parameters = collect_dose_parameters(context, treatment)
    return context.translate(f"doses.{key}", plural_count=0, **parameters)


def render_soil_dose(context: Context, treatment: Treatment, kg_per_hectare: float) -> str:
    area_ha, _ = choose_area(context)
    parameters = collect_dose_parameters(context, treatment)
    amount = float(f"{kg_per_hectare * area_ha * 1000:.2g}")
    parameters["amount"] = format_amount(context, treatment, amount)
    if treatment.ingredient.kind != "biological" and not treatment.is_liquid:
        return context.translate("doses.soil", plural_count=0, **parameters)
    carrier = "sand" if treatment.is_liquid else "manure"
    carrier_kg = float(f"{CARRIER_KG_PER_HECTARE[carrier] * area_ha:.1g}")
    parameters["carrier"] = format_quantity(context.language, carrier_kg, "kilogram", 1)
    return context.translate(f"doses.with_{carrier}", plural_count=0, **parameters)


def render_unit_dose(context: Context, treatment: Treatment, amount: float) -> str:
    """Return the dose for one kilogram of seed, one burrow or one tree."""
    is_with_manure = treatment.method == "soil" and treatment.ingredient.kind == "biological"
    return context.translate(
        f"doses.each.{'soil_with_manure' if is_with_manure else treatment.method}",
        product=format_product(context.get_text(treatment.ingredient.name), treatment),
        amount=format_amount(context, treatment, amount),
    )


def render_treatment(context: Context, treatment: Treatment) -> str:
    """Return one sentence, in lower case so that a condition can precede it."""
    if treatment.soil_kg_per_hectare:
        text = render_soil_dose(context, treatment, treatment.soil_kg_per_hectare)
    elif amount := treatment.amount_per_kg_seed or treatment.grams_per_site:
        text = render_unit_dose(context, treatment, amount)
    elif treatment.ingredient.code == HOME_MADE_CODE:
        text = translate_dose(context, HOME_MADE_CODE, treatment)
    else:
        text = translate_dose(context, f"tank.{treatment.method}", treatment)
        if treatment.water_litres_per_hectare:
            text += f"; {translate_dose(context, 'tank_count', treatment)}"
    return context.translate("general.sentence", text=text)


def is_tank_product(treatment: Treatment) -> bool:
    return treatment.amount_per_litre is not None and treatment.ingredient.code != HOME_MADE_CODE


def list_mixing_notes(context: Context, treatment: Treatment) -> list[str]:
    count = treatment.compute_tank_count(choose_area(context)[0], get_tank_litres(context)) or 0
    is_needed_by_key = {
        "stock_solution": count > 1
        and treatment.compute_tank_amount(get_tank_litres(context)) < MIN_MEASURABLE_AMOUNT,
        "surfactant": treatment.needs_surfactant,
    }
    return [
        translate_dose(context, key, treatment)
        for key, is_needed in is_needed_by_key.items()
        if is_needed
    ]


def build_spray_time(context: Context) -> AnswerCardRow | None:
    field = context.crop_field
    day = load_field_weather(field, context.today).days.get(context.today) if field else None
    if field is None or day is None:
        return None
    windows = assess_day(field, day).spray.windows
    if not windows:
        return AnswerCardRow(
            label=context.translate("doses.card.no_time_label"),
            text=context.translate("doses.card.no_time"),
        )
    start, end = windows[0]
    period = "afternoon" if start >= NOON_HOUR else "morning" if end < NOON_HOUR else "midday"
    start_hour, end_hour = ((hour - 1) % NOON_HOUR + 1 for hour in (start, end))
    return AnswerCardRow(
        label=context.translate("doses.card.best_today"),
        text=context.translate(f"doses.card.hours.{period}", start=start_hour, end=end_hour),
    )


def build_remedy_details(context: Context, treatment: Treatment) -> RemedyDetails | None:
    """Return None for a treatment without a dose for the tank."""
    if not is_tank_product(treatment):
        return None
    ingredient, field = treatment.ingredient, context.crop_field
    parameters = collect_dose_parameters(context, treatment)
    count = parameters.get("count")
    is_for_field = field and choose_area(context)[0] == field.area_ha

    def translate_label(key: str) -> str:
        return translate_dose(context, f"card.{key}", treatment)

    count_label = translate_label("tanks_here" if is_for_field else "tanks_for_area")
    dose = context.translate(
        f"doses.card.{get_unit(treatment)}",
        value=format_number(treatment.compute_tank_amount(get_tank_litres(context)), 2),
    )
    return RemedyDetails(
        product_code=ingredient.code,
        product_name=capitalize_first(parameters["product"]),
        pack_name=capitalize_first(format_product(ingredient.name.en, treatment)),
        registration=translate_label("registered") if ingredient.is_chemical_pesticide else None,
        tank_dose=AnswerCardRow(label=translate_label("per_tank"), text=dose),
        tank_count=AnswerCardRow(label=count_label, text=count) if count else None,
        spray_time=None if treatment.method == "drench" else build_spray_time(context),
        advice_date=context.today,
        total_amount=translate_label("total") if count else None,
        precaution=render_remedy_precaution(context, treatment),
        field_id=field.id if field else None,
        season_id=field.current_season.id if field else None,
    )
