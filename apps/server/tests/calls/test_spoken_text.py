import pytest

from neerbhoomi.calls.spoken_text import convert_to_spoken_text
from neerbhoomi.localization import Language


@pytest.mark.parametrize(
    ("language", "text", "expected"),
    [
        ("en", "42 mm", "forty-two millimetres"),
        ("en", "1 kg", "one kilogram"),
        ("en", "2,52,000 L", "two lakh fifty-two thousand litres"),
        ("en", "Rs. 2,275", "two thousand two hundred seventy-five rupees"),
        ("en", "10-12 km/h", "ten to twelve kilometres an hour"),
        ("en", "down to -2°C", "down to minus two degrees"),
        ("en", "19-19-19", "nineteen-nineteen-nineteen"),
        ("en", "5 grams", "five grams"),
        ("en", "1800-180-1551", "one eight zero zero, one eight zero, one five five one"),
        ("hi", "₹5,650", "पाँच हज़ार छह सौ पचास रुपये"),
        ("hi", "1.5 मिमी।", "एक दशमलव पाँच मिलीमीटर।"),
        ("hi", "19 %", "उन्नीस प्रतिशत"),
        ("hi", "DAP डालें", "डी ए पी डालें"),
        ("ta", "42 மிமீ", "நாற்பத்து இரண்டு மில்லிமீட்டர்"),
        ("ta", "1 ஏக்கர்", "ஒரு ஏக்கர்"),
        ("ta", "₹1,250", "ஆயிரத்து இருநூற்று ஐம்பது ரூபாய்"),
        ("ta", "1,20,000", "ஒரு லட்சத்து இருபது ஆயிரம்"),
    ],
)
def test_figures_are_spelled_as_words(language, text, expected):
    assert convert_to_spoken_text(text, Language(language)) == expected
