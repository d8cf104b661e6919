import pytest

from neerbhoomi_dev.builders import create_field


@pytest.fixture(autouse=True)
def wheat_field(user):
    return create_field(user, crop_code="wheat")


@pytest.mark.parametrize("text", ["aphid control in quinoa", "kinova me urea kitna dale"])
def test_unknown_crop_is_not_answered_for_the_selected_field(dialogue, text):
    assert "wheat" not in dialogue.ask(text).text


def test_crop_named_after_an_unknown_one_completes_the_question(dialogue):
    dialogue.ask("aphid control in quinoa")

    assert "in mustard" in dialogue.ask("mustard").text


@pytest.mark.parametrize(
    ("crop", "expected_title"),
    [("apple", "Scab"), ("pear", "Fungal disease"), ("potato", "Common scab")],
)
def test_cause_of_scab_depends_on_the_crop(dialogue, crop, expected_title):
    assert dialogue.ask(f"scab in {crop}").text.startswith(f"{expected_title} in {crop}")


def test_gypsum_question_gets_no_urea_dose(dialogue):
    reply = dialogue.ask("How much gypsum for groundnut?")

    assert "gypsum" in reply.text
    assert "urea" not in reply.text


def test_land_seeding_is_about_pm_kisan(dialogue):
    assert "PM-KISAN" in dialogue.ask("ekyc and land seeding problem").text


def test_crop_with_an_unknown_word_is_not_answered(dialogue):
    assert not dialogue.ask("control of zubrola in arecanut").is_answered


def test_maho_on_paddy_is_the_planthopper(dialogue):
    assert dialogue.ask("dhan me bhura maho").text.startswith("Planthopper")
