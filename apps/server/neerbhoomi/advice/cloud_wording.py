"""Cloud guidance in the farmer's language, for the screens, the assistant and the report."""

from dataclasses import dataclass

from neerbhoomi.advice.cloud_guidance import CloudGuidance, CloudSituation, GuidanceStep, NextPass
from neerbhoomi.agronomy.kinds import SoilType
from neerbhoomi.localization import Language, translate
from neerbhoomi.localization.formatting import format_date
from neerbhoomi.satellite.regions import format_region_locative

TEXTURE_BY_SOIL = {
    SoilType.SANDY: "coarse",
    SoilType.RED: "light",
    SoilType.LATERITE: "light",
    SoilType.ALLUVIAL: "medium",
    SoilType.LOAMY: "medium",
    SoilType.BLACK: "heavy",
    SoilType.CLAY: "heavy",
}
# The title of the others says all that there is to explain.
EXPLAINED_SITUATIONS = frozenset(CloudSituation) - {
    CloudSituation.CLEAR,
    CloudSituation.CLOUDED,
    CloudSituation.OUTDATED,
    CloudSituation.FAILED,
}
# With no current image, the farmer is told what advice rests on instead.
IMAGELESS_SITUATIONS = frozenset(
    {
        CloudSituation.CLOUDED,
        CloudSituation.NEVER_CLEAR,
        CloudSituation.OUTDATED,
        CloudSituation.FAILED,
    }
)


@dataclass(frozen=True)
class RenderedStep:
    kind: GuidanceStep
    text: str


@dataclass(frozen=True)
class RenderedGuidance:
    # Has no final full stop.
    title: str
    message: str
    # The card's one sentence. It omits the next pass, which an offline phone derives from dates.
    explanation: str
    steps: list[RenderedStep]


def render_title(guidance: CloudGuidance, language: Language) -> str:
    if guidance.image_date is None:
        return translate(language, f"cloud.title.{guidance.situation}")
    is_drop = guidance.situation is CloudSituation.UNCONFIRMED_DROP
    image_date = format_date(language, (is_drop and guidance.drop_date) or guidance.image_date)
    return translate(language, f"cloud.dated_title.{guidance.situation}", date=image_date)


def render_next_pass(next_pass: NextPass, language: Language) -> str:
    key = f"cloud.next_pass.{next_pass.outlook}"
    return translate(language, key, date=format_date(language, next_pass.date))


def render_cause(guidance: CloudGuidance, language: Language) -> str:
    if guidance.situation not in EXPLAINED_SITUATIONS:
        return ""
    count = guidance.cloudy_pass_count
    key = f"cloud.explanation.{guidance.situation}"
    return translate(language, key, plural_count=count, count=count)


def render_basis(guidance: CloudGuidance, language: Language) -> str:
    if guidance.situation not in IMAGELESS_SITUATIONS:
        return ""
    basis = "sensor" if guidance.uses_sensor else "image" if guidance.uses_image else "weather"
    return translate(language, f"cloud.basis.{basis}")


def render_message(guidance: CloudGuidance, language: Language) -> str:
    sentences = [render_cause(guidance, language)]
    if (next_pass := guidance.next_pass) and guidance.situation is not CloudSituation.PENDING:
        sentences.append(render_next_pass(next_pass, language))
    sentences.append(render_basis(guidance, language))
    return " ".join(filter(None, sentences))


def select_walk_reason(guidance: CloudGuidance) -> str:
    if guidance.drop_date:
        return "drop"
    return "covered" if guidance.situation is CloudSituation.PARTLY_CLOUDED else "weakest"


def render_step(guidance: CloudGuidance, step: GuidanceStep, language: Language) -> str:
    if step is GuidanceStep.WALK and guidance.walk_region:
        key = f"cloud.walk.{select_walk_reason(guidance)}"
        return translate(
            language, key, where=format_region_locative(language, guidance.walk_region)
        )
    dry_sign = translate(language, f"cloud.dry_sign.{TEXTURE_BY_SOIL[guidance.soil_type]}")
    return translate(language, f"cloud.step.{step}", dry_sign=dry_sign)


def render_cloud_guidance(guidance: CloudGuidance, language: Language) -> RenderedGuidance:
    return RenderedGuidance(
        title=render_title(guidance, language),
        message=render_message(guidance, language),
        explanation=render_basis(guidance, language) or render_cause(guidance, language),
        steps=[
            RenderedStep(step, render_step(guidance, step, language)) for step in guidance.steps
        ],
    )
