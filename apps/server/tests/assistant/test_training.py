"""Labelled lines keep their spans when training varies them."""

from training.corpus import join_requests, parse_line, splice_words

PRICE_LINE = "en price.market | [onion](c) price in [Nashik](l)"


def test_exchanged_words_move_the_later_spans():
    example = parse_line(PRICE_LINE)

    varied = splice_words(example, example.spans[0].indices, ("green", "gram"))

    assert list(map(varied.get_span_words, varied.spans)) == [("green", "gram"), ("nashik",)]


def test_joined_requests_keep_their_boundary():
    joined = join_requests(parse_line("en log.watering | I watered"), parse_line(PRICE_LINE))

    assert [joined.words[index] for index in joined.request_starts] == ["onion"]
