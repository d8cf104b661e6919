from neerbhoomi_dev.measurements import Measurement


def test_known_shortfall_is_still_a_missed_target():
    assert not Measurement("recall", 75, minimum=80, known_shortfall=5).is_on_target


def test_known_shortfall_is_not_a_regression():
    assert not Measurement("recall", 75, minimum=80, known_shortfall=5).is_regression


def test_larger_shortfall_is_a_regression():
    assert Measurement("false alarms", 4, maximum=2, known_shortfall=1).is_regression
