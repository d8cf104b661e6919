import pytest

from neerbhoomi.localization.transliteration import build_phonetic_key


@pytest.mark.parametrize(
    "spellings",
    [
        ("Thanjavur", "तंजावुर", "தஞ்சாவூர்"),
        ("Ludhiana", "लुधियाना", "லூதியானா"),
        ("Chhindwara", "Chindvara"),
    ],
)
def test_spellings_of_one_name_share_a_key(spellings):
    assert len(set(map(build_phonetic_key, spellings))) == 1


def test_different_names_have_different_keys():
    assert build_phonetic_key("Rampur") != build_phonetic_key("Raipur")
