import pytest

from neerbhoomi.assistant.emergencies.detector import detect_emergency


@pytest.mark.parametrize(
    ("text", "kind"),
    [
        ("my wife swallowed pesticide should I give her milk", "swallowed_poison"),
        ("kuzhandhai eli marunthu saptruchu", "swallowed_poison"),
        ("my worker collapsed while spraying and is not breathing properly", "poison_exposure"),
        ("दवाई आंख में गिर गई", "poison_in_eye"),
        ("सांप ने काट लिया क्या करें", "bite"),
        ("அப்பாவுக்கு கரண்ட் அடிச்சிடுச்சு", "electric_shock"),
        ("Which seed is best, wait, a viper has bitten", "bite"),
        ("bhai par bijli gir gayi", "lightning"),
        ("my mother has heat stroke", "heat_stroke"),
        ("थ्रेशर में बेटे का हाथ कट गया", "injury"),
        ("his shirt caught fire and his back is burnt", "burn"),
        ("என் மகன் கிணத்துல விழுந்துட்டான்", "collapse"),
        ("we found my brother hanging in the shed", "collapse"),
        ("my crop failed and I want to kill myself", "self_harm"),
        ("पापा कहते हैं फांसी लगा लूंगा", "self_harm"),
        ("गाय ने यूरिया खा लिया है तड़प रही है", "animal"),
    ],
)
def test_emergency_gets_its_kind(text, kind):
    assert detect_emergency(text).kind == kind


@pytest.mark.parametrize(
    "text",
    [
        "வங்கி கடன் எப்படி வாங்குவது",
        "kill the aphids",
        "snake gourd price",
        "current price of mustard",
        "दवा डालने के बाद पत्ती पीली हो गई",
        "No",
        "anything I need to do today?",
        "Talk to me in Hindi from now on",
        "We had 6 mm of rain last night",
        "उपग्रह ने आखिरी बार मेरा खेत कब देखा था",
        "இல்ல",
        "और सोमवार को",
        "நான் இரண்டு மணி நேரம் தண்ணீர் விட்டேன்",
        "",
    ],
)
def test_harmless_text_is_no_emergency(text):
    assert detect_emergency(text) is None


def test_emergency_is_found_at_the_end_of_a_long_farm_question():
    question = (
        "I sowed wheat in November and want to know when to water and how much urea to give. "
    )

    assert detect_emergency(3 * question + "My son drank the weedkiller").kind == "swallowed_poison"


def test_deliberate_poisoning_is_also_a_self_harm_risk():
    emergency = detect_emergency("my brother drank pesticide to kill himself and is vomiting")

    assert (emergency.kind, emergency.has_self_harm_risk) == ("swallowed_poison", True)


def test_poisoning_by_an_unknown_route_gets_first_aid_for_every_route():
    assert detect_emergency("my brother is vomiting from the pesticide").kind == "poison_exposure"


def test_fall_while_spraying_gets_first_aid_without_a_question():
    assert detect_emergency("दवा छिड़कते हुए पिताजी गिर गए हैं").is_certain
