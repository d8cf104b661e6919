"""Imported mandi prices and the support price. No price is ever estimated."""

from neerbhoomi.assistant.answers.answer import Answer
from neerbhoomi.assistant.answers.fallbacks import answer_unknown, ask_for_crop
from neerbhoomi.assistant.answers.wording import format_sources
from neerbhoomi.assistant.context import Context
from neerbhoomi.assistant.intents import find_product_intent
from neerbhoomi.assistant.kinds import Kind
from neerbhoomi.assistant.replies import AnswerCard, AnswerCardRow
from neerbhoomi.assistant.understanding.words import collect_name_forms
from neerbhoomi.knowledge_base.lookup import list_support_prices
from neerbhoomi.knowledge_base.models.general import SupportPrice
from neerbhoomi.localization.formatting import format_date, format_number, format_quantity
from neerbhoomi.localization.sentences import capitalize_first
from neerbhoomi.prices.commodities import COMMODITIES
from neerbhoomi.prices.markets import find_named_markets
from neerbhoomi.prices.quotes import Quote, list_quotes

KILOGRAMS_PER_QUINTAL = 100
STEADY_CHANGE_FRACTION = 0.01
MIN_SPOKEN_DISTANCE_KM = 30
LISTED_SUPPORT_PRICE_COUNT = 3
UNNAMED_VARIETIES = ("", "other", "faq", "f.a.q.")


def format_price(context: Context, rupees: float) -> str:
    return format_quantity(context.language, rupees, "rupee")


def format_quote_date(context: Context, quote: Quote) -> str:
    return format_date(context.language, quote.price.date, has_year=quote.is_old(context.today))


def find_quotes(context: Context, crop_code: str) -> tuple[list[Quote], bool]:
    """Return the quotes, and whether they are of a market that the question names."""
    field, request = context.field, context.request
    position = (field.centroid_lat, field.centroid_lon) if field else None
    names = collect_name_forms(request.place_name or "")
    if town := context.named_town:
        position, names = (town.lat, town.lon), {*names, town.name}
    named_ids = [market.id for market in find_named_markets(names)]
    # Copra must not get the price of coconuts, but a red onion is just an onion.
    forms = (form for form in request.form_codes if (crop_code, form) in COMMODITIES.values())
    form = next(forms, None)
    for market_ids in [named_ids, []] if named_ids else [[]]:
        quotes = list_quotes(
            crop_code, context.today, position=position, market_ids=market_ids, form=form
        )
        if quotes:
            return quotes, bool(market_ids)
    return [], False


def render_produce(context: Context, quote: Quote) -> str:
    return context.translate(f"prices.form.{quote.price.form or 'usual'}")


def render_quote(context: Context, quote: Quote, *, is_named: bool) -> str:
    distance_km = 0 if is_named or context.named_town else quote.distance_km or 0
    market = context.translate(
        "prices.distant_market" if distance_km >= MIN_SPOKEN_DISTANCE_KM else "prices.named_market",
        market=quote.market.name,
        distance=format_quantity(context.language, distance_km, "kilometre"),
    )
    return context.translate(
        "prices.old" if quote.is_old(context.today) else "prices.current",
        produce=render_produce(context, quote),
        market=market,
        price=format_price(context, quote.price.modal_price),
        date=format_quote_date(context, quote),
    )


def render_trend(context: Context, quote: Quote) -> str | None:
    earlier = quote.earlier_price
    if earlier is None:
        return None
    change = quote.price.modal_price - earlier.modal_price
    is_steady = abs(change) < STEADY_CHANGE_FRACTION * earlier.modal_price
    return context.translate(
        f"prices.trend.{'steady' if is_steady else 'up' if change > 0 else 'down'}",
        change=format_price(context, abs(change)),
        date=format_date(context.language, earlier.date),
    )


def render_support_price(context: Context, price: SupportPrice) -> str:
    return context.translate(
        "prices.cane_price" if price.season == "sugar" else "prices.support_price",
        grade=f" ({context.get_text(price.grade)})" if price.grade else "",
        season=context.translate(f"prices.season.{price.season}", year=price.marketing_year),
        price=format_price(context, price.rupees_per_quintal),
    )


def build_quote_row(context: Context, quote: Quote) -> AnswerCardRow:
    price = quote.price
    parts = [f"₹{format_number(price.modal_price)}", format_quote_date(context, quote)]
    if price.min_price and price.max_price and price.min_price < price.max_price:
        parts[0] += f" (₹{format_number(price.min_price)}–{format_number(price.max_price)})"
    if quote.is_old(context.today):
        parts.append(context.translate("prices.old_label"))
    if price.form:
        parts.append(render_produce(context, quote))
    elif price.variety.lower() not in UNNAMED_VARIETIES:
        parts.append(price.variety)
    if quote.distance_km is not None and context.named_town is None:
        parts.append(format_quantity(context.language, max(1, quote.distance_km), "kilometre"))
    label = ", ".join(dict.fromkeys(filter(None, (quote.market.name, quote.market.district))))
    return AnswerCardRow(label=label, text=" · ".join(parts))


def render_missing_market(context: Context) -> str | None:
    name = context.named_town.name if context.named_town else context.request.place_name
    return context.translate("prices.no_market", market=name.title()) if name else None


def answer_market_price(context: Context) -> Answer:
    request = context.request
    if request.unknown_crop:
        return answer_unknown(context, "prices.unknown_good", word=request.unknown_crop)
    if find_product_intent(request):
        return Answer([context.translate("inputs.cost.fertilizer")], is_answered=False)
    if context.crop_code is None:
        return ask_for_crop(context)
    quotes, is_named = find_quotes(context, context.crop_code)
    if request.kind is Kind.PRICE_BEST:
        quotes.sort(key=lambda quote: (quote.is_old(context.today), -quote.price.modal_price))
    support_prices = list_support_prices(context.crop_code)[:LISTED_SUPPORT_PRICE_COUNT]
    if not quotes and not support_prices:
        return answer_unknown(context, "prices.unknown")

    support_texts = [render_support_price(context, price) for price in support_prices]
    support_sources = format_sources(
        context, (source for price in support_prices for source in price.sources)
    )
    card = AnswerCard(
        kind="price",
        title=capitalize_first(context.translate("prices.title")),
        subtitle=context.translate("prices.unit"),
        rows=(
            *(build_quote_row(context, quote) for quote in quotes),
            *(context.build_row("support_price", text) for text in support_texts),
        ),
        source=" · ".join(filter(None, ("Agmarknet" if quotes else "", support_sources))),
    )
    if quotes:
        notice = None if is_named else render_missing_market(context)
        quote = " ".join(
            filter(
                None,
                (notice, capitalize_first(render_quote(context, quotes[0], is_named=is_named))),
            )
        )
        sentences = [quote, render_trend(context, quotes[0])]
        if request.has_any("per_kilo"):
            price = format_price(context, quotes[0].price.modal_price / KILOGRAMS_PER_QUINTAL)
            sentences = [f"{quote} {context.translate('prices.per_kilo', price=price)}"]
    else:
        sentences = [f"{context.translate('prices.none')} {support_texts[0]}", *support_texts[1:2]]
    if request.kind is Kind.PRICE_SUPPORT:
        sentences = [
            next(iter(support_texts), context.translate("prices.no_support")),
            *sentences[: len(quotes[:1])],
        ]
    is_forecast = request.kind is Kind.PRICE_OUTLOOK or (request.day_offset or 0) > 0
    subject = f"{card.title}, {quotes[0].market.town}" if is_named else card.title
    return Answer(
        sentences,
        warnings=[context.translate("prices.no_outlook")] if is_forecast else (),
        cards=[card],
        subject=subject,
        reasons=support_texts[:2],
    )
