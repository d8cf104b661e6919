"""When a crop is watered in general, whether or not the farmer grows it."""

from neerbhoomi.agronomy.named_stages import compute_critical_dates
from neerbhoomi.assistant.answers.answer import Answer
from neerbhoomi.assistant.answers.facts import answer_fact
from neerbhoomi.assistant.answers.minor_crops import answer_without_guide
from neerbhoomi.assistant.answers.wording import format_sources, format_stage
from neerbhoomi.assistant.context import Context
from neerbhoomi.assistant.facts import find_crop_fact
from neerbhoomi.assistant.kinds import Kind
from neerbhoomi.assistant.replies import AnswerCard, AnswerCardRow
from neerbhoomi.localization.formatting import format_list
from neerbhoomi.localization.sentences import capitalize_first


def answer_stages(context: Context) -> Answer:
    guide = context.guide
    if answer := answer_fact(
        context, find_crop_fact(context.update_request(kind=Kind.WATER_SCHEDULE))
    ):
        return answer
    if guide is None or context.request.kind in (Kind.WATER_STOP, Kind.WATER_PER_PLANT):
        return answer_without_guide(context)
    day_by_stage = {}
    if state := context.field_state:
        dates = compute_critical_dates(state.calendar)
        day_by_stage = {code: (day - state.season.sowing_date).days for code, day in dates.items()}
    stages = [
        format_stage(context, item.stage, day_by_stage.get(item.stage.code, item.day))
        for item in guide.irrigation_stages
    ]
    card = AnswerCard(
        kind="water",
        title=context.translate("irrigation.stages_title"),
        rows=tuple(AnswerCardRow(text=capitalize_first(stage)) for stage in stages),
        source=format_sources(context, guide.sources),
    )
    return Answer(
        [
            context.translate("irrigation.stages", stages=format_list(context.language, stages)),
            None if state else context.translate("irrigation.add_field"),
        ],
        cards=[card],
        subject=context.translate("irrigation.subject"),
    )
