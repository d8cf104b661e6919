"""The farmer, field and crop that one answer is about. Records are read only when needed."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import date, timedelta
from functools import cached_property
from uuid import UUID

from pyproj import Geod

from neerbhoomi.accounts.models import User
from neerbhoomi.advice.farm_state import load_field_state
from neerbhoomi.advice.field_state import FieldState
from neerbhoomi.assistant.inflection import inflect_names
from neerbhoomi.assistant.product_safety.checks import TargetCrop
from neerbhoomi.assistant.replies import AnswerCardRow
from neerbhoomi.assistant.state import Request
from neerbhoomi.assistant.understanding.vocabulary import load_crop_terms
from neerbhoomi.assistant.understanding.words import collect_name_forms
from neerbhoomi.fields.models import Field
from neerbhoomi.fields.records import list_owned_fields
from neerbhoomi.fields.time_zones import INDIA_TIME_ZONE
from neerbhoomi.gazetteer.places import Place
from neerbhoomi.gazetteer.regions import find_region
from neerbhoomi.infrastructure.clock import get_local_time
from neerbhoomi.knowledge_base.loader import load_knowledge_base
from neerbhoomi.knowledge_base.models.base import LocalizedText
from neerbhoomi.knowledge_base.models.crops import CropGuide, MinorCrop
from neerbhoomi.localization import Language, Preferences, translate
from neerbhoomi.localization.sentences import capitalize_first
from neerbhoomi.prices.markets import find_named_town
from neerbhoomi.satellite.canopy import build_calendar

ELLIPSOID = Geod(ellps="WGS84")


def choose_field(
    request: Request, fields: Sequence[Field], selected_id: UUID | None
) -> Field | None:
    """Return the field named, else one with the crop named, else the selected or first one."""
    return max(
        fields,
        key=lambda field: (
            field.id == request.field_id,
            request.crop_code is not None and field.crop_code == request.crop_code,
            field.id == selected_id,
        ),
        default=None,
    )


def compute_distance_km(field: Field, lat: float, lon: float) -> float:
    return float(ELLIPSOID.line_length([field.centroid_lon, lon], [field.centroid_lat, lat])) / 1000


@dataclass(frozen=True)
class Context:
    user: User
    language: Language
    request: Request
    # Gives the location even when the question is about a crop that it does not grow.
    field: Field | None

    @property
    def time_zone(self) -> str:
        return self.field.time_zone if self.field else INDIA_TIME_ZONE

    @cached_property
    def today(self) -> date:
        return get_local_time(self.time_zone).date()

    @cached_property
    def fields(self) -> Sequence[Field]:
        return list_owned_fields(self.user)

    @property
    def preferences(self) -> Preferences:
        return Preferences(self.language, self.user.area_unit, self.user.bighas_per_acre)

    @property
    def crop_code(self) -> str | None:
        field = None if self.request.unknown_crop else self.field
        return self.request.crop_code or (field.crop_code if field else None)

    @property
    def crop_field(self) -> Field | None:
        """The field, if it grows the crop in question."""
        field = self.field
        return field if field and field.crop_code == self.crop_code else None

    @cached_property
    def field_state(self) -> FieldState | None:
        return load_field_state(self.crop_field) if self.crop_field else None

    @property
    def target_crop(self) -> TargetCrop:
        if self.request.days_to_harvest is not None or self.crop_field is None:
            return TargetCrop(self.crop_code, self.request.days_to_harvest)
        harvest_date = build_calendar(self.crop_field.current_season).harvest_date
        return TargetCrop(
            self.crop_code, (harvest_date - self.today).days if harvest_date else None
        )

    @property
    def guide(self) -> CropGuide | None:
        return load_knowledge_base().crops.get(self.crop_code or "")

    @property
    def minor_crop(self) -> MinorCrop | None:
        return load_knowledge_base().minor_crops.get(self.crop_code or "")

    @property
    def asked_date(self) -> date:
        return self.today + timedelta(days=self.request.day_offset or 0)

    @property
    def last_asked_date(self) -> date:
        return self.asked_date + timedelta(days=(self.request.day_count or 1) - 1)

    @cached_property
    def named_town(self) -> Place | None:
        return find_named_town(collect_name_forms(self.request.place_name or ""))

    @cached_property
    def state_name(self) -> str | None:
        """The Indian state that the request names, or else the field's."""
        if self.request.state_name:
            return self.request.state_name
        if self.named_town:
            return self.named_town.state
        if state := self._find_season_state():
            return state
        field = self.field
        region = find_region(field.centroid_lat, field.centroid_lon) if field else None
        return region.state if region else None

    def _find_season_state(self) -> str | None:
        """A season that only one region has, such as samba, names that region."""
        windows = self.guide.sowing_windows if self.guide else ()
        regions = {item.regions for item in windows if item.season.code == self.request.season_code}
        return next(
            (items[0].states[0] for items in regions if len(regions) == len(items) == 1), None
        )

    def update_request(self, **slots: object) -> "Context":
        return replace(self, request=self.request.model_copy(update=slots))

    def get_text(self, text: LocalizedText) -> str:
        return text.get_text(self.language)

    def translate(self, key: str, /, *, plural_count: float = 0, **parameters: object) -> str:
        """Return a message of catalogs/assistant. `crop` and `field` are filled in by default."""
        crop = self.get_text(load_crop_terms()[self.crop_code].name) if self.crop_code else ""
        names = {"crop": crop, "field": self.field.name if self.field else ""}
        text = translate(
            self.language, f"assistant/{key}", plural_count=plural_count, **(names | parameters)
        )
        return inflect_names(text, crop, names["field"])

    def build_row(self, label_name: str, text: str) -> AnswerCardRow:
        label = self.translate(f"labels.{label_name}")
        return AnswerCardRow(label=label, text=capitalize_first(text))
