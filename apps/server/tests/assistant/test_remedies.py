import pytest

from neerbhoomi.assistant.answers.pests import answer_crop_problem
from neerbhoomi.assistant.answers.remedies import render_problem_title
from neerbhoomi.assistant.context import Context
from neerbhoomi.assistant.dialogue import answer_question
from neerbhoomi.assistant.state import Request
from neerbhoomi.knowledge_base.loader import load_knowledge_base
from neerbhoomi.localization import Language
from neerbhoomi_dev.builders import create_field, seed_weather

RUST_QUESTION = "How to control yellow rust?"


def test_dose_and_tanks_come_first(dialogue, field):
    # 500 ml in 750 litres a hectare, on 0.6 ha.
    assert dialogue.ask(RUST_QUESTION).text.startswith(
        "Yellow rust in wheat: spray 10 millilitres of propiconazole 25% EC in each 15 litre tank; "
        "30 tanks for 1.5 acres."
    )


def test_tanks_follow_the_area_named(dialogue, field):
    assert "100 tanks for 2 hectares" in dialogue.ask("yellow rust in 2 hectares of wheat").text


def test_dose_follows_the_tank_named(dialogue, field):
    dialogue.ask(RUST_QUESTION)

    text = dialogue.ask("How much in a 30 litre tank?").text

    assert "20 millilitres of propiconazole 25% EC in 30 litres" in text
    assert "15 tanks" in text


def test_water_for_the_field_is_the_same_with_any_tank(dialogue, field):
    dialogue.ask(RUST_QUESTION)

    assert "300 millilitres in 450 litres" in dialogue.ask("How much in a 30 litre tank?").text


def test_confirmed_symptom_gets_the_dose(dialogue, field):
    dialogue.ask("There is yellow powder on the wheat leaves")

    cause, dose, *_ = dialogue.ask("Yes").text.split(". ")

    assert cause.startswith("Then it is probably yellow rust")
    assert dose.startswith("Spray 10 millilitres")


@pytest.mark.parametrize(
    ("question", "expected"),
    [
        ("In how much water?", "Mix 10 millilitres of propiconazole 25% EC in 15 litres of water."),
        ("When again?", "Check the crop after 10 days."),
        ("Harvest how long after spraying?", "Wait 30 days after spraying propiconazole"),
    ],
)
def test_follow_up_gets_only_its_fact(dialogue, field, question, expected):
    dialogue.ask(RUST_QUESTION)

    assert dialogue.ask(question).text.startswith(expected)


def test_follow_up_is_about_the_substitute(dialogue, field):
    dialogue.ask(RUST_QUESTION)
    dialogue.ask("Another medicine?")

    assert (
        "35 days after spraying azoxystrobin"
        in dialogue.ask("Harvest how long after spraying?").text
    )


def test_substitutes_end(dialogue):
    dialogue.ask("Karnal bunt in wheat")

    assert dialogue.ask("Another medicine?").text.startswith("I know no other")


def test_dose_is_not_passed_off_as_that_of_the_product_named(dialogue):
    text = dialogue.ask("imidacloprid dose for aphid in wheat").text

    assert text.startswith("I have no checked dose of that product")


def test_organic_question_gets_no_chemical(dialogue):
    text = dialogue.ask("organic control of aphid in mustard").text

    assert "neem" in text
    assert "thiamethoxam" not in text


def test_no_product_is_named_for_a_crop_it_is_not_registered_for(dialogue):
    assert "bromadiolone" not in dialogue.ask("rats in potato").text


@pytest.mark.parametrize(
    ("crop_code", "problem_code", "expected"),
    [
        ("wheat", "termite", "20 kilograms of fipronil 0.3% GR"),
        ("rice", "termite", "1.9 litres of chlorpyrifos 20% EC with 50 kilograms of sand"),
        ("chickpea", "pulse_wilt", "2.5 kilograms of Trichoderma with 100 kilograms of moist"),
        ("chickpea", "pulse_wilt", "each kilogram of seed with 4 grams of Trichoderma"),
        ("banana", "banana_panama_wilt", "50 grams of Trichoderma with a basket"),
        ("wheat", "rats", "10 grams of bromadiolone 0.005% RB bait deep inside each live burrow"),
        ("ginger", "turmeric_leaf_spot", "150 grams each of copper sulphate and lime"),
        ("rice", "rice_khaira", "paddy: spray 75 grams of zinc sulphate"),
    ],
)
def test_dose_is_worded_in_the_unit_of_its_method(user, crop_code, problem_code, expected):
    request = Request(crop_code=crop_code, problem_codes=(problem_code,), area_ha=1)

    answer = answer_crop_problem(Context(user, Language("en"), request, None))

    assert expected in answer.join_sentences()


def test_substitutes_skip_another_form_of_the_same_ingredient(dialogue):
    dialogue.ask("wilt in chickpea")

    assert dialogue.ask("Another medicine?").text.startswith("I know no other")


def test_insects_with_one_remedy_need_no_question(dialogue):
    assert "6 grams of flonicamid" in dialogue.ask("sucking pest in bhindi").text


def test_herbicide_suits_the_weed_named(dialogue):
    assert "halosulfuron" in dialogue.ask("medicine for nut grass in sugarcane").text


def test_timely_herbicide_has_a_dose(dialogue, user):
    create_field(user, days_since_sowing=32)

    assert dialogue.ask("weed control in wheat").cards[0].remedy.product_code == "pinoxaden"


def test_herbicide_is_refused_for_an_old_crop(dialogue, field):
    reply = dialogue.ask("How do I control weeds?")

    assert "too old for a spray" in reply.text
    assert reply.cards[0].remedy is None


def test_card_follows_the_spray_verdict(dialogue, field):
    seed_weather(field, {0: {"rain_mm": 20}})

    assert dialogue.ask(RUST_QUESTION).cards[0].remedy.spray_time.text == "Not today"


def test_look_alikes_have_different_pictures(dialogue):
    cards = dialogue.ask("The potato leaves have dark patches").cards

    assert [card.symptom.picture for card in cards] == ["wet_patch", "ring_spots"]


@pytest.mark.parametrize("language", Language)
def test_title_that_a_picture_sends_selects_its_problem(user, language):
    knowledge = load_knowledge_base()
    codes = [code for picture in knowledge.symptom_pictures for code in picture.problem_codes]
    misread_titles = []
    for problem in map(knowledge.problems.get, codes):
        context = Context(user, language, Request(crop_code=problem.crop_codes[0]), None)
        title = render_problem_title(context, context.get_text(problem.name))
        reply = answer_question(user=user, field_id=None, text=title, language=language, state=None)
        if [card.title.lower() for card in reply.cards] != [title.lower()]:
            misread_titles.append((title, reply.subject))

    assert misread_titles == []


@pytest.mark.parametrize("language", Language)
def test_every_registered_tank_dose_has_a_remedy_card(user, language):
    uses = [use for item in load_knowledge_base().formulations for use in item.uses]
    pairs = {
        (use.crop_code, code) for use in uses if use.water_litres for code in use.problem_codes
    }
    for crop_code, code in pairs:
        request = Request(crop_code=crop_code, problem_codes=(code,))

        answer = answer_crop_problem(Context(user, language, request, None))

        assert answer.cards[0].remedy, (crop_code, code)
