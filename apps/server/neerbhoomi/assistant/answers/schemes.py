"""Government schemes: what they give, who qualifies, how to apply and whom to call."""

from neerbhoomi.assistant.answers.answer import Answer
from neerbhoomi.assistant.answers.facts import build_helpline_card
from neerbhoomi.assistant.answers.fallbacks import (
    answer_unknown,
    build_call_centre_card,
    render_referral,
)
from neerbhoomi.assistant.answers.wording import format_sources
from neerbhoomi.assistant.context import Context
from neerbhoomi.assistant.kinds import Kind
from neerbhoomi.assistant.replies import AnswerCard, AnswerCardRow
from neerbhoomi.assistant.state import Request
from neerbhoomi.knowledge_base.loader import load_knowledge_base
from neerbhoomi.knowledge_base.lookup import list_support_prices
from neerbhoomi.knowledge_base.models.general import Scheme, SchemeQuestion
from neerbhoomi.localization.formatting import format_list
from neerbhoomi.localization.sentences import capitalize_first

SPOKEN_SCHEME_COUNT = 5
LISTED_SCHEME_COUNT = 10
SECTION_BY_KIND: dict[Kind | None, str] = {
    Kind.TOPIC_ELIGIBILITY: "eligibility",
    Kind.TOPIC_APPLY: "application",
    Kind.TOPIC_DOCUMENTS: "application",
    Kind.TOPIC_CONTACT: "contact",
    Kind.TOPIC_STATUS: "contact",
    Kind.TOPIC_COST: "benefit",
}


def find_scheme(request: Request) -> Scheme | None:
    schemes = load_knowledge_base().schemes
    if request.subject_code == "any_scheme" and request.crop_code:
        # The crops with a support price are the field crops.
        is_field_crop = bool(list_support_prices(request.crop_code))
        return schemes["seed_subsidy" if is_field_crop else "horticulture_subsidy"]
    return schemes.get((request.subject_code or "").partition(".")[0])


def find_question(request: Request, scheme: Scheme) -> SchemeQuestion | None:
    def rank_question(question: SchemeQuestion) -> tuple[bool, ...]:
        is_named = request.subject_code == f"{scheme.code}.{question.code}"
        return is_named, request.has_any(*question.attributes), request.kind in question.kinds

    question = max(scheme.questions, key=rank_question, default=None)
    return question if question and any(rank_question(question)) else None


def list_schemes(context: Context) -> Answer:
    schemes = list(load_knowledge_base().schemes.values())[:LISTED_SCHEME_COUNT]
    names = [context.get_text(scheme.name) for scheme in schemes]
    card = AnswerCard(
        kind="scheme",
        title=context.translate("general.schemes.title"),
        rows=tuple(
            AnswerCardRow(label=capitalize_first(name), text=context.get_text(scheme.benefit))
            for name, scheme in zip(names, schemes, strict=True)
        ),
        source=format_sources(context, (source for item in schemes for source in item.sources)),
    )
    overview = context.translate(
        "general.schemes.overview",
        schemes=format_list(context.language, names[:SPOKEN_SCHEME_COUNT]),
    )
    if context.request.subject_code == "unknown_scheme":
        return Answer(
            [context.translate("general.schemes.unknown"), render_referral(context)],
            cards=[build_call_centre_card(context), card],
            is_answered=False,
        )
    return Answer(
        [overview, context.translate("general.schemes.offer")],
        cards=[card],
        subject=card.title,
        suggestions=("pm_kisan", "insurance", "credit_card"),
    )


def answer_government_scheme(context: Context) -> Answer:
    request, scheme = context.request, find_scheme(context.request)
    if scheme is None:
        is_about_schemes = request.subject_code in ("any_scheme", "unknown_scheme")
        return list_schemes(context) if is_about_schemes else answer_unknown(context)
    name = capitalize_first(context.get_text(scheme.name))
    texts = {
        "benefit": context.get_text(scheme.benefit),
        "eligibility": context.get_text(scheme.eligibility),
        "application": context.get_text(scheme.application),
        "contact": context.get_text(scheme.contact),
    }
    rows = [context.build_row(label, text) for label, text in texts.items()]
    if scheme.website:
        rows.append(AnswerCardRow(label=context.translate("labels.website"), text=scheme.website))
    if question := find_question(request, scheme):
        sentences = [context.get_text(question.answer)]
    elif request.kind is Kind.TOPIC_DEADLINE:
        sentences = [context.translate("general.schemes.no_deadline")]
    elif section := SECTION_BY_KIND.get(request.kind):
        sentences = [texts[section]]
    else:
        sentences = [texts["benefit"], texts["application"]]
    if name.lower() not in sentences[0].lower() and not context.request.is_follow_up:
        sentences[0] = f"{name}: {sentences[0]}"
    helpline = context.translate("general.schemes.helpline", phone=scheme.phone)
    if request.kind is Kind.TOPIC_CONTACT and scheme.phone not in sentences[0]:
        sentences[0] = f"{helpline} {sentences[0]}"
    source = format_sources(context, scheme.sources)
    return Answer(
        sentences,
        cards=[
            AnswerCard(kind="scheme", title=name, rows=tuple(rows), source=source),
            build_helpline_card(context, scheme.phone),
        ],
        subject=name,
        reasons=[texts["benefit"], texts["eligibility"]],
        suggestions=("eligibility", "application"),
        request=request.merge_slots(Request(subject_code=scheme.code)),
    )
