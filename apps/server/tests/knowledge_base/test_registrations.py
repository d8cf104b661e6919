from neerbhoomi.assistant.product_safety.checks import TargetCrop, check_product
from tests.knowledge_base.traversal import KNOWLEDGE_BASE

REGISTRATIONS = KNOWLEDGE_BASE.registrations
RECOMMENDED_USES = [
    (formulation, use.crop_code)
    for formulation in KNOWLEDGE_BASE.formulations
    for use in formulation.uses
]


def test_every_chemical_pesticide_has_a_registration():
    ingredients = KNOWLEDGE_BASE.ingredients.values()

    assert {item.code for item in ingredients if item.is_chemical_pesticide} == set(REGISTRATIONS)


def test_every_recommended_pesticide_passes_the_product_check():
    failed_uses = [
        (product.ingredient.code, crop_code)
        for product, crop_code in RECOMMENDED_USES
        if not check_product(product.ingredient.code, TargetCrop(crop_code)).is_allowed
    ]

    assert failed_uses == []
