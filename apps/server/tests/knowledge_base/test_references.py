import pytest

from neerbhoomi.agronomy.crops import CROPS
from neerbhoomi.assistant.understanding.vocabulary import load_crop_terms
from neerbhoomi.gazetteer.soil import load_soil_table
from neerbhoomi.knowledge_base.loader import DATA_DIRECTORY
from neerbhoomi.knowledge_base.lookup import list_problems
from neerbhoomi.knowledge_base.models.base import Entry, KnowledgeModel
from tests.knowledge_base.traversal import KNOWLEDGE_BASE, TABLES, find_instances, omit_table

PROBLEMS = KNOWLEDGE_BASE.problems.values()


def test_every_data_file_belongs_to_a_table():
    assert {path.stem for path in DATA_DIRECTORY.iterdir()} == set(TABLES)


def test_every_selectable_crop_has_a_guide():
    assert set(KNOWLEDGE_BASE.crops) == set(CROPS)


def test_every_gazetteer_state_is_in_one_region():
    states = [state for region in KNOWLEDGE_BASE.regions.values() for state in region.states]

    assert sorted(states) == sorted(load_soil_table())


def test_crop_codes_are_defined():
    models = find_instances(TABLES, KnowledgeModel)
    crop_codes = {code for model in models for code in getattr(model, "crop_codes", ())}
    crop_codes |= {price.crop_code for price in KNOWLEDGE_BASE.support_prices}
    for registration in KNOWLEDGE_BASE.registrations.values():
        crop_codes |= set(registration.waiting_days_by_crop)

    assert crop_codes <= set(load_crop_terms())


def test_problems_use_exactly_the_symptom_vocabulary():
    symptom_codes = {code for problem in PROBLEMS for code in problem.symptom_codes}

    assert symptom_codes == set(KNOWLEDGE_BASE.symptoms)


def test_symptom_parents_are_top_level_symptoms():
    symptoms = KNOWLEDGE_BASE.symptoms.values()
    parent_codes = {symptom.parent_code for symptom in symptoms if symptom.parent_code}

    assert parent_codes <= {symptom.code for symptom in symptoms if not symptom.parent_code}


@pytest.mark.parametrize(
    "table_name",
    ["ingredients", "practices", "problem_groups", "regions", "seasons", "sources", "stages"],
)
def test_every_shared_entry_is_referenced(table_name):
    referenced_ids = {id(entry) for entry in find_instances(omit_table(table_name), Entry)}
    entries = TABLES[table_name].values()

    assert [entry.code for entry in entries if id(entry) not in referenced_ids] == []


def test_remedy_crops_are_crops_of_their_problem():
    for problem in PROBLEMS:
        crop_codes = {code for remedy in problem.remedies for code in remedy.crop_codes}

        assert crop_codes <= set(problem.crop_codes), problem.code


def test_prevalence_overrides_name_crops_of_their_problem():
    for problem in PROBLEMS:
        crop_codes = {*problem.leading_crop_codes, *problem.occasional_crop_codes}

        assert crop_codes <= set(problem.crop_codes), problem.code


def test_registered_uses_name_problems_of_their_crop():
    for formulation in KNOWLEDGE_BASE.formulations:
        for use in formulation.uses:
            codes = {problem.code for problem in list_problems(use.crop_code)}

            assert set(use.problem_codes) <= codes, (formulation.ingredient.code, use.crop_code)


def test_pictures_show_defined_problems():
    codes = {code for item in KNOWLEDGE_BASE.symptom_pictures for code in item.problem_codes}

    assert codes <= set(KNOWLEDGE_BASE.problems)


def test_every_crop_has_problems_of_every_kind():
    for crop_code in KNOWLEDGE_BASE.crops:
        groups = [problem.group for problem in list_problems(crop_code)]
        kinds = {group.kind for group in groups if group.code != "animal"}

        assert kinds == {"pest", "disease", "deficiency", "disorder"}, crop_code
