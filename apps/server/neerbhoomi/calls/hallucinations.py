"""Transcripts that Whisper produces for noise, having been trained on the subtitles of videos."""

import re

from neerbhoomi.conversations.words import split_normalized_words

# Repetition alone is no evidence: "no no no" and "help help help" must be answered. Nor is a
# single "thank you", which farmers say too.
PHRASES = [
    *("you", "the", "and", "so", "uh", "um", "please", "music", "applause", "foreign", "silence"),
    *("thank you for watching", "thanks for watching", "thank you so much for watching"),
    *("thank you very much for watching", "thanks for listening", "this video"),
    *("see you next time", "see you in the next video", "I'll see you in the next video"),
    *("subscribe", "like and subscribe", "don't forget to", "to my channel", "to our channel"),
    "subtitles by the Amara.org community",
    *("सब्सक्राइब", "सब्सक्राइब करें", "सब्सक्राइब करो", "चैनल को", "प्रस्तुत्र", "झाल", "संगीत"),
    *("देखने के लिए धन्यवाद", "वीडियो देखने के लिए धन्यवाद"),
    *("பார்த்ததற்கு நன்றி", "சப்ஸ்கிரைப்", "சப்ஸ்கிரைப் செய்யுங்கள்", "சப்ஸ்கிரைப் பண்ணுங்க", "இசை"),
]


def join_words(text: str) -> str:
    """Return the normalized words of text, each followed by a space."""
    return "".join(f"{word} " for word in split_normalized_words(text))


# The longest phrase is tried first, and the group is possessive, so matching takes linear time.
ALTERNATIVES = sorted((re.escape(join_words(phrase)) for phrase in PHRASES), key=len, reverse=True)
HALLUCINATION_PATTERN = re.compile(f"(?:{'|'.join(ALTERNATIVES)}|(?:thank you ){{2,}})++")


def is_hallucination(transcript: str) -> bool:
    """Return whether transcript consists only of phrases that Whisper produces for noise."""
    return HALLUCINATION_PATTERN.fullmatch(join_words(transcript)) is not None
