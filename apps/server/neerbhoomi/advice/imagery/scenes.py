"""The stands of each scene of a season, followed from pass to pass."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import date, timedelta
from functools import cached_property

import numpy as np

from neerbhoomi.advice.imagery.anomalies import SceneZones
from neerbhoomi.advice.imagery.patches import MIN_CONTINUED_SCORE, find_patches, flag_zones
from neerbhoomi.advice.imagery.stands import Stand, Trend, inherit_identity
from neerbhoomi.advice.imagery.whole_field import assess_whole_field
from neerbhoomi.advice.imagery.zone_grid import ZoneGrid
from neerbhoomi.agronomy.growth import CropCalendar, GrowthStage
from neerbhoomi.field_checks.history import LoggedInspection
from neerbhoomi.field_checks.models import InspectionOutcome
from neerbhoomi.fields.models import Zone
from neerbhoomi.satellite.canopy import CanopyPhase, classify_observed_phase
from neerbhoomi.satellite.history import ClearScene, SceneHistory
from neerbhoomi.satellite.indices import IndexName, ZoneClass, classify_value

COMPARISON_PERIOD = timedelta(days=30)
# Bounds the recursion of assess_scene in an orchard's season of many years.
MAX_TRACKED_SCENE_COUNT = 60


@dataclass(frozen=True)
class AssessedScene:
    scene: ClearScene
    zones: SceneZones
    phase: CanopyPhase
    not_crop_ids: frozenset[int]
    # Largest first.
    patches: tuple[Stand, ...]
    whole_field: Stand
    # Earlier patches that cloud covers here, which keep their identity for the next pass.
    hidden_patches: tuple[Stand, ...]

    @property
    def anomalous_stands(self) -> list[Stand]:
        return [stand for stand in (*self.patches, self.whole_field) if any(stand.anomalies)]


class SeasonImagery:
    """Assesses each scene once, and an earlier scene only where a later one depends on it."""

    def __init__(
        self,
        calendar: CropCalendar,
        zones: Sequence[Zone],
        history: SceneHistory,
        inspections: Sequence[LoggedInspection] = (),
    ) -> None:
        self._calendar = calendar
        self._season_zones = zones
        self._history = history
        self._inspections = inspections
        self._zones_by_date: dict[date, SceneZones] = {}
        self._results_by_date: dict[date, AssessedScene] = {}

    @cached_property
    def grid(self) -> ZoneGrid:
        return ZoneGrid(self._season_zones)

    @cached_property
    def _not_crop_ids(self) -> frozenset[int]:
        return frozenset(
            zone_id
            for inspection in self._inspections
            if inspection.outcome is InspectionOutcome.NOT_CROP
            for zone_id in self.grid.find_zone_ids(inspection.positions)
        )

    @property
    def latest(self) -> AssessedScene | None:
        """The newest trusted scene: the one image that every screen shows and advice uses."""
        scene = self._history.latest_trusted_scene
        return self.assess_scene(scene) if scene else None

    def assess_scene(self, scene: ClearScene) -> AssessedScene:
        if scene.date not in self._results_by_date:
            self._results_by_date[scene.date] = self._build_result(scene)
        return self._results_by_date[scene.date]

    def list_recovered_patches(self, result: AssessedScene) -> list[Stand]:
        """Return the patches of the previous scene that result shows without any anomaly."""
        previous = self._assess_previous_scene(result.scene)
        if previous is None or result.phase is not CanopyPhase.GROWN:
            return []
        normal_ids = result.zones.visible_ids.difference(
            *(stand.zone_ids for stand in result.anomalous_stands)
        )
        return [
            replace(patch, trend=Trend.GONE, is_stressed=False, inspection=None)
            for patch in (*previous.patches, *previous.hidden_patches)
            if normal_ids.issuperset(patch.zone_ids) and not patch.is_dismissed
        ]

    def _get_zones(self, scene: ClearScene) -> SceneZones:
        if scene.date not in self._zones_by_date:
            self._zones_by_date[scene.date] = SceneZones(scene, self.grid, self._not_crop_ids)
        return self._zones_by_date[scene.date]

    def _list_earlier_scenes(self, scene: ClearScene) -> list[ClearScene]:
        first_date = max(self._calendar.sowing_date, scene.date - COMPARISON_PERIOD)
        scenes = self._history.trusted_scenes[-MAX_TRACKED_SCENE_COUNT:]
        return [item for item in scenes if first_date <= item.date < scene.date]

    def _assess_previous_scene(self, scene: ClearScene) -> AssessedScene | None:
        earlier_scenes = self._list_earlier_scenes(scene)
        return self.assess_scene(earlier_scenes[-1]) if earlier_scenes else None

    def _is_emerging(self, zones: SceneZones) -> bool:
        """Before its development stage, the green of a field is weeds or the previous crop."""
        is_developing = self._calendar.get_crop_day(zones.date).stage is GrowthStage.DEVELOPMENT
        is_bare = classify_value(IndexName.NDVI, zones.reference.ndvi) is ZoneClass.STRESSED
        return is_developing and not is_bare and not self._calendar.crop.is_perennial

    def _is_inspected(self, stand: Stand, inspection: LoggedInspection) -> bool:
        """A patch that has doubled since inspection needs another one."""
        if inspection.date < stand.escalation_date or stand.is_patch != bool(inspection.positions):
            return False
        if not stand.is_patch:
            return any(stand.anomalies)
        zone_ids = self.grid.find_zone_ids(inspection.positions).intersection(stand.zone_ids)
        return self.grid.measure_area(zone_ids) >= self.grid.measure_area(stand.zone_ids) / 2

    def _attach_inspection(self, stand: Stand) -> Stand:
        matches = (item for item in reversed(self._inspections) if self._is_inspected(stand, item))
        return replace(stand, inspection=next(matches, None))

    def _list_previous_patches(self, scene: ClearScene) -> list[Stand]:
        zones = self._get_zones(scene)
        can_continue = (zones.scores >= MIN_CONTINUED_SCORE).any() or zones.stress_flags.any()
        if not can_continue and not zones.covered_ids:
            return []
        previous = self._assess_previous_scene(scene)
        return [*previous.patches, *previous.hidden_patches] if previous else []

    def _build_result(self, scene: ClearScene) -> AssessedScene:
        zones = self._get_zones(scene)
        scenes = [*map(self._get_zones, self._list_earlier_scenes(scene)), zones]
        phase = classify_observed_phase(self._calendar, scene.date, zones.reference.ndvi)
        is_grown = scene.is_trusted and phase is CanopyPhase.GROWN

        previous_patches: list[Stand] = []
        flags = np.zeros_like(zones.stress_flags)
        if is_grown or (scene.is_trusted and self._is_emerging(zones)):
            previous_patches = self._list_previous_patches(scene)
            flags = flag_zones(zones, previous_patches, is_grown=is_grown)

        def split_field() -> tuple[list[Stand], Stand]:
            patches = find_patches(scenes, flags, previous_patches, is_grown=is_grown)
            other_ids = sorted(zones.visible_ids.difference(*(item.zone_ids for item in patches)))
            return patches, assess_whole_field(self._calendar, scenes, other_ids, is_grown=is_grown)

        patches, whole_field = split_field()
        if whole_field.is_stressed and not any(whole_field.anomalies):
            # A stressed zone is always named, even where it hardly differs from the rest.
            flags |= zones.stress_flags
            patches, whole_field = split_field()
        if any(whole_field.anomalies):
            previous = self._assess_previous_scene(scene)
            if previous and any(previous.whole_field.anomalies):
                whole_field = inherit_identity(previous.whole_field, whole_field)
        return AssessedScene(
            scene=scene,
            zones=zones,
            phase=phase,
            not_crop_ids=self._not_crop_ids,
            patches=tuple(map(self._attach_inspection, patches)),
            whole_field=self._attach_inspection(whole_field),
            hidden_patches=tuple(
                patch for patch in previous_patches if zones.covered_ids.issuperset(patch.zone_ids)
            ),
        )
