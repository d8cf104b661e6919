"""Government schemes: what they give, who qualifies, how to apply and whom to call."""

from neerbhoomi.assistant.answers.answer import Answer
from neerbhoomi.assistant.answers.facts import build_helpline_card
from neerbhoomi.assistant.answers.fallbacks import build_call_centre_card, render_referral
from neerbhoomi.assistant.answers.wording import format_sources
from neerbhoomi.assistant.context import Context
from neerbhoomi.assistant.replies import AnswerCard, AnswerCardRow
from neerbhoomi.assistant.state import Request
from neerbhoomi.knowledge_base.loader import load_knowledge_base
from neerbhoomi.knowledge_base.lookup import list_support_prices
from neerbhoomi.knowledge_base.models.general import Scheme, SchemeQuestion
from neerbhoomi.localization.formatting import format_list
from neerbhoomi.localization.sentences import capitalize_first

SPOKEN_SCHEME_COUNT = 5
LISTED_SCHEME_COUNT = 10
ATTRIBUTES_BY_SECTION = {
    "eligibility": ("eligibility",),
    "application": ("application", "documents", "method", "location"),
    "contact": ("contact", "office", "status"),
    "benefit": ("benefit", "amount"),
}


def find_scheme(request: Request) -> tuple[Scheme | None, SchemeQuestion | None]:
    """Return the scheme named, or else the first that has the question, such as "instalment"."""
    schemes = load_knowledge_base().schemes
    for code in request.scheme_question_codes:
        scheme_code, question_code = code.split(".")
        is_implied = request.scheme_code is None and not request.has_unknown_name
        if is_implied or request.scheme_code == scheme_code:
            scheme = schemes[scheme_code]
            return scheme, next(item for item in scheme.questions if item.code == question_code)
    if request.scheme_code is None and request.crop_code and not request.has_unknown_name:
        # The crops with a support price are the field crops.
        is_field_crop = bool(list_support_prices(request.crop_code))
        return schemes["seed_subsidy" if is_field_crop else "horticulture_subsidy"], None
    return schemes.get(request.scheme_code or ""), None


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
    if context.request.has_unknown_name or context.has_attribute("livestock"):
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
    scheme, question = find_scheme(context.request)
    if scheme is None:
        return list_schemes(context)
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
    asked = [
        texts[key]
        for attribute in context.request.attributes
        for key, names in ATTRIBUTES_BY_SECTION.items()
        if attribute in names
    ]
    if question:
        sentences = [context.get_text(question.answer)]
    elif context.has_attribute("deadline"):
        sentences = [context.translate("general.schemes.no_deadline")]
    else:
        sentences = asked or [texts["benefit"], texts["application"]]
    if name.lower() not in sentences[0].lower() and not context.request.is_follow_up:
        sentences[0] = f"{name}: {sentences[0]}"
    helpline = context.translate("general.schemes.helpline", phone=scheme.phone)
    if context.has_attribute("contact") and scheme.phone not in sentences[0]:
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
        request=context.request.merge_slots(Request(scheme_code=scheme.code)),
    )
