"""Turns examples into the network's inputs and expected outputs."""

import random
from collections import Counter, defaultdict
from collections.abc import Sequence

import numpy as np
from numpy.typing import NDArray

from neerbhoomi.assistant.kinds import Kind
from neerbhoomi.assistant.understanding.features import (
    MAX_NAME_FEATURE_COUNT,
    MAX_SPELLING_FEATURE_COUNT,
    list_name_features,
    list_spelling_features,
)
from neerbhoomi.assistant.understanding.field_names import mark_fields
from neerbhoomi.assistant.understanding.lexicon import Mention
from neerbhoomi.assistant.understanding.names import CATEGORIES_BY_TAG
from neerbhoomi.assistant.understanding.network import (
    Labels,
    Tag,
    encode_features,
    encode_previous_kind,
)
from neerbhoomi.assistant.understanding.sentences import Sentence, build_sentence
from neerbhoomi.assistant.understanding.words import fold_word
from neerbhoomi.knowledge_base.loader import load_knowledge_base
from neerbhoomi.localization import Language
from training.corpus import Example, load_label_descriptions

MAX_FEATURE_COUNT = 60_000
MIN_FEATURE_OCCURRENCE_COUNT = 2
# The rest stand for a field that is called by another name than its saved one.
KNOWN_FIELD_FRACTION = 0.75
# PyTorch's loss functions skip this index.
IGNORED_INDEX = -100

type Arrays = dict[str, NDArray[np.int32]]


def build_training_sentence(example: Example) -> Sentence:
    fields = [
        Mention("field", "", span.indices, is_exact=True)
        for span in example.spans
        if span.tag is Tag.FIELD and random.random() < KNOWN_FIELD_FRACTION
    ]
    return mark_fields(build_sentence(example.words), fields)


def collect_english_names(examples: Sequence[Example], tag: Tag) -> dict[str, str]:
    counts: dict[str, Counter[str]] = defaultdict(Counter)
    for example in examples:
        for span in example.spans:
            if span.tag is tag:
                text = " ".join(map(fold_word, example.get_span_words(span)))
                counts[text][(span.value or text).lower()] += 1
    return {text: counts[text].most_common(1)[0][0] for text in sorted(counts)}


def build_labels(
    examples: Sequence[Example], sentences: Sequence[Sentence], conversations: Sequence[Example]
) -> Labels:
    feature_counts: Counter[str] = Counter()
    for word, count in Counter(word for item in sentences for word in item.words).items():
        feature_counts.update(dict.fromkeys(list_spelling_features(word), count))
    name_features = {
        feature
        for item in sentences
        for features in list_name_features(item)
        for feature in features
    }
    spelling_features = (
        feature
        for feature, count in feature_counts.most_common(MAX_FEATURE_COUNT)
        if count >= MIN_FEATURE_OCCURRENCE_COUNT
    )
    descriptions = load_label_descriptions()
    return Labels(
        features=["", *sorted(name_features), *spelling_features],
        kinds=list(Kind),
        subjects=["", *descriptions["subjects"]],
        causes=["", *sorted({code for item in examples for code in item.list_labels("=")})],
        languages=list(Language),
        flags=list(descriptions["flags"]),
        symptoms=list(load_knowledge_base().symptoms),
        tags=list(Tag),
        # A varied example keeps its span's value when the words are exchanged.
        english_names={tag: collect_english_names(conversations, tag) for tag in CATEGORIES_BY_TAG},
    )


def encode_targets(example: Example, labels: Labels) -> dict[str, object]:
    indices = range(len(example.words))
    tag_by_index = {index: span.tag for span in example.spans for index in span.indices}
    span_starts = {span.indices.start for span in example.spans}
    subjects, causes, flags, symptoms = map(example.list_labels, "@=+~")
    language = example.language
    return {
        "previous_kind": encode_previous_kind(labels, example.previous_kind),
        "kinds": labels.kinds.index(example.kind),
        "subjects": labels.subjects.index(subjects[0]) if subjects else 0,
        "causes": labels.causes.index(causes[0]) if causes else 0,
        "languages": labels.languages.index(language) if language else IGNORED_INDEX,
        "flags": [flag in flags for flag in labels.flags],
        "symptoms": [symptom in symptoms for symptom in labels.symptoms],
        "tags": [labels.tags.index(tag_by_index.get(index, Tag.NONE)) for index in indices],
        "span_starts": [index in span_starts for index in indices],
        "request_starts": [index in example.request_starts for index in indices],
        "turn_ends": [index == indices[-1] for index in indices],
    }


def encode_examples(
    examples: Sequence[Example], conversations: Sequence[Example]
) -> tuple[Labels, list[Arrays]]:
    """Return the labels, and a group of arrays for each word count, so that none is padded."""
    sentences = list(map(build_training_sentence, examples))
    labels = build_labels(examples, sentences, conversations)
    indices = {feature: index for index, feature in enumerate(labels.features)}
    words = list({word: None for sentence in sentences for word in sentence.words})
    spellings = list(map(list_spelling_features, words))
    rows = encode_features(spellings, indices, MAX_SPELLING_FEATURE_COUNT)
    row_by_word = dict(zip(words, rows, strict=True))
    groups: dict[int, list[dict[str, object]]] = defaultdict(list)
    for example, sentence in zip(examples, sentences, strict=True):
        inputs = {
            "spellings": [row_by_word[word] for word in sentence.words],
            "names": encode_features(list_name_features(sentence), indices, MAX_NAME_FEATURE_COUNT),
        }
        groups[len(example.words)].append(inputs | encode_targets(example, labels))
    return labels, [
        {name: np.array([row[name] for row in group], np.int32) for name in group[0]}
        for group in groups.values()
    ]
