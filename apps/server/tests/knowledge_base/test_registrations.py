from tests.knowledge_base.traversal import KNOWLEDGE_BASE

REGISTRATIONS = KNOWLEDGE_BASE.registrations
RECOMMENDED_USES = [
    *(
        (remedy, crop_code)
        for problem in KNOWLEDGE_BASE.problems.values()
        for remedy in problem.remedies
        for crop_code in remedy.crop_codes or problem.crop_codes
        if remedy.ingredient.is_chemical_pesticide
    ),
    *(
        (herbicide, crop.code)
        for crop in KNOWLEDGE_BASE.crops.values()
        for herbicide in crop.weed_control.herbicides
    ),
]


def test_every_chemical_pesticide_has_a_registration():
    ingredients = KNOWLEDGE_BASE.ingredients.values()

    assert {item.code for item in ingredients if item.is_chemical_pesticide} == set(REGISTRATIONS)


def test_pesticide_is_recommended_only_on_its_registered_crops():
    unregistered_uses = [
        (remedy.ingredient.code, crop_code)
        for remedy, crop_code in RECOMMENDED_USES
        if crop_code not in REGISTRATIONS[remedy.ingredient.code].waiting_days_by_crop
    ]

    assert unregistered_uses == []


def test_registered_waiting_period_is_at_least_that_of_each_dose():
    for remedy, crop_code in RECOMMENDED_USES:
        if remedy.dose and remedy.dose.waiting_days:
            waiting_days = REGISTRATIONS[remedy.ingredient.code].waiting_days_by_crop[crop_code]

            assert waiting_days >= remedy.dose.waiting_days, (remedy.ingredient.code, crop_code)
