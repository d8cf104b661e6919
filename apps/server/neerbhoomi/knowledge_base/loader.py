"""Reads and validates the data files, once per process."""

from collections.abc import Mapping
from dataclasses import dataclass
from functools import cache
from pathlib import Path

import yaml

from neerbhoomi.knowledge_base.models.base import Entry, KnowledgeModel, Practice, Source, Term
from neerbhoomi.knowledge_base.models.crop_groups import CropGroup
from neerbhoomi.knowledge_base.models.crops import CropGuide, MinorCrop, Region
from neerbhoomi.knowledge_base.models.facts import CropFact, Topic
from neerbhoomi.knowledge_base.models.formulations import Formulation
from neerbhoomi.knowledge_base.models.general import Scheme, SupportPrice
from neerbhoomi.knowledge_base.models.problems import Problem, ProblemGroup, Symptom, SymptomPicture
from neerbhoomi.knowledge_base.models.remedies import BannedPesticide, Ingredient, Registration

DATA_DIRECTORY = Path(__file__).parent / "data"


@dataclass(frozen=True)
class KnowledgeBase:
    """Every table. Mappings are keyed by code and keep the order of the files."""

    sources: Mapping[str, Source]
    regions: Mapping[str, Region]
    seasons: Mapping[str, Term]
    stages: Mapping[str, Term]
    crop_groups: Mapping[str, CropGroup]
    practices: Mapping[str, Practice]
    ingredients: Mapping[str, Ingredient]
    registrations: Mapping[str, Registration]
    banned_pesticides: Mapping[str, BannedPesticide]
    symptoms: Mapping[str, Symptom]
    problem_groups: Mapping[str, ProblemGroup]
    crops: Mapping[str, CropGuide]
    minor_crops: Mapping[str, MinorCrop]
    problems: Mapping[str, Problem]
    formulations: tuple[Formulation, ...]
    symptom_pictures: tuple[SymptomPicture, ...]
    schemes: Mapping[str, Scheme]
    topics: Mapping[str, Topic]
    crop_facts: tuple[CropFact, ...]
    support_prices: tuple[SupportPrice, ...]


class TableReader:
    """Reads tables in dependency order: a row can refer to any table read before it."""

    def __init__(self, data_directory: Path) -> None:
        self._data_directory = data_directory
        self._tables: dict[str, Mapping[str, Entry]] = {}

    def read_rows[Row: KnowledgeModel](self, table_name: str, model: type[Row]) -> list[Row]:
        """Return the rows of `<table_name>.yaml` or of the files in `<table_name>/`."""
        paths = [
            *self._data_directory.glob(f"{table_name}.yaml"),
            *sorted(self._data_directory.glob(f"{table_name}/*.yaml")),
        ]
        return [
            model.model_validate(row, context=self._tables)
            for path in paths
            for row in yaml.load(path.read_bytes(), Loader=yaml.CSafeLoader)
        ]

    def read_table[Row: Entry](self, table_name: str, model: type[Row]) -> dict[str, Row]:
        table: dict[str, Row] = {}
        for row in self.read_rows(table_name, model):
            if row.code in table:
                raise ValueError(f"code {row.code!r} is defined twice in {table_name}")
            table[row.code] = row
        self._tables[table_name] = table
        return table


@cache
def load_knowledge_base() -> KnowledgeBase:
    reader = TableReader(DATA_DIRECTORY)
    return KnowledgeBase(
        sources=reader.read_table("sources", Source),
        regions=reader.read_table("regions", Region),
        seasons=reader.read_table("seasons", Term),
        stages=reader.read_table("stages", Term),
        crop_groups=reader.read_table("crop_groups", CropGroup),
        practices=reader.read_table("practices", Practice),
        ingredients=reader.read_table("ingredients", Ingredient),
        registrations={
            row.ingredient.code: row for row in reader.read_rows("registrations", Registration)
        },
        banned_pesticides=reader.read_table("banned_pesticides", BannedPesticide),
        symptoms=reader.read_table("symptoms", Symptom),
        problem_groups=reader.read_table("problem_groups", ProblemGroup),
        crops=reader.read_table("crops", CropGuide),
        minor_crops=reader.read_table("minor_crops", MinorCrop),
        problems=reader.read_table("problems", Problem),
        formulations=tuple(reader.read_rows("formulations", Formulation)),
        symptom_pictures=tuple(reader.read_rows("symptom_pictures", SymptomPicture)),
        schemes=reader.read_table("schemes", Scheme),
        topics=reader.read_table("topics", Topic),
        crop_facts=tuple(reader.read_rows("crop_facts", CropFact)),
        support_prices=tuple(reader.read_rows("support_prices", SupportPrice)),
    )
