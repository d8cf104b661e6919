"""What the farmer has saved: the fields, and their last watering and jobs."""

from neerbhoomi.assistant.answers.answer import Answer
from neerbhoomi.assistant.answers.reports import render_record
from neerbhoomi.assistant.context import Context
from neerbhoomi.assistant.records import list_records
from neerbhoomi.assistant.state import RecordKind
from neerbhoomi.assistant.understanding.vocabulary import load_crop_terms
from neerbhoomi.fields.models import Field
from neerbhoomi.localization.formatting import format_area

LISTED_JOB_COUNT = 4


def answer_field_list(context: Context) -> Answer:
    def render_field(field: Field) -> str:
        crop = load_crop_terms().get(field.crop_code or "")
        area = format_area(context.preferences, field.area_ha)
        details = [context.get_text(crop.name), area] if crop else [area]
        return context.translate("general.sentence", text=f"{field.name}: {', '.join(details)}")

    fields = sorted(context.fields, key=lambda field: field is not context.field)
    return Answer([*map(render_field, fields), context.translate("records.selected_field")])


def answer_field_log(context: Context, field: Field, kind: RecordKind) -> Answer:
    """Return this season's last watering or jobs, those with a product that is named first."""
    request = context.request
    records = [
        record
        for record in list_records(field, kind, None)
        if record.date >= field.current_season.sowing_date
    ]
    named_codes = {*request.attributes, request.ingredient_code or ""}
    records.sort(key=lambda record: record.product_code not in named_codes)
    is_watering = kind is RecordKind.WATERING
    texts = [
        render_record(context, "last_watering" if is_watering else "past_job", record)
        for record in records[: 1 if is_watering else LISTED_JOB_COUNT]
    ]
    empty_key = "irrigation.none_logged" if is_watering else "records.no_job"
    return Answer(
        texts or [context.translate(empty_key)], subject=context.translate("records.subject")
    )
