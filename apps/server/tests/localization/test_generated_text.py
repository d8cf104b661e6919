import pytest

from neerbhoomi.localization import Language
from neerbhoomi.localization.generated_text import is_grounded

EVIDENCE = "Give 42 millimetres, or 2,52,000 litres, to 1.5 acres."


@pytest.mark.parametrize(
    ("text", "language"),
    [
        ("Your 1.50 acres need 252000 litres.", Language.ENGLISH),
        ("खेत को ४२ मिलीमीटर पानी चाहिए।", Language.HINDI),
        ("வயலுக்கு 42 மில்லிமீட்டர் நீர் தேவை, DAP வேண்டாம்.", Language.TAMIL),
    ],
)
def test_text_with_numbers_of_evidence_is_grounded(text, language):
    assert is_grounded(text, language, EVIDENCE)


@pytest.mark.parametrize(
    ("text", "language"),
    [
        ("Give 45 millimetres.", Language.ENGLISH),
        ("Give 4.2 millimetres.", Language.ENGLISH),
        ("Give .42 millimetres.", Language.ENGLISH),
        ("Add two bags of urea.", Language.ENGLISH),
        ("Add ½ bag of urea.", Language.ENGLISH),
        ("खेत को ४५ मिलीमीटर पानी चाहिए।", Language.HINDI),
        ("पचास किलो यूरिया डालें।", Language.HINDI),
        ("डेढ़ बोरी यूरिया डालें।", Language.HINDI),
        ("இரண்டு மூட்டை யூரியா இடுங்கள்.", Language.TAMIL),
    ],
)
def test_text_with_another_number_is_not_grounded(text, language):
    assert not is_grounded(text, language, EVIDENCE)


@pytest.mark.parametrize(
    ("text", "language"),
    [
        ("Khet ko paani chahiye.", Language.HINDI),
        ("खेत को पानी चाहिए।", Language.TAMIL),
        ("The field needs 水 today.", Language.ENGLISH),
        ("42", Language.ENGLISH),
    ],
)
def test_text_outside_script_of_language_is_not_grounded(text, language):
    assert not is_grounded(text, language, EVIDENCE)
