from datetime import date, timedelta

from pytest import approx

from neerbhoomi.agronomy.kinds import SoilType
from neerbhoomi.agronomy.sensor_fusion import SensorCalibration, SensorObservation, fuse_reading
from neerbhoomi.agronomy.soils import SOILS

TODAY = date(2027, 1, 9)
ALLUVIAL = SOILS[SoilType.ALLUVIAL]


def fuse_daily_reading(depletion_mm, water_content, lowest_content):
    """Return the depletion after a reading of a sensor that is known to show 0.30 when full."""
    calibration = SensorCalibration(0.30, 1_000, TODAY - timedelta(days=1), lowest_content, None)
    reading = SensorObservation(TODAY, water_content)
    return fuse_reading(depletion_mm, 1, ALLUVIAL, reading, calibration)[0]


def test_learned_field_capacity_stays_above_the_wilting_point():
    _, calibration = fuse_reading(0, 1, ALLUVIAL, SensorObservation(TODAY, 0.08), None)

    assert calibration.full_water_content > ALLUVIAL.wilting_point


def test_low_reading_of_freshly_wetted_soil_does_not_keep_the_field_due():
    reading = SensorObservation(TODAY, 0.12, is_after_wetting=True)

    assert fuse_reading(0, 1, ALLUVIAL, reading, None)[0] == 0


def test_reading_that_has_levelled_off_does_not_lower_depletion():
    assert fuse_daily_reading(100, 0.24, lowest_content=0.24) == 100


def test_reading_well_above_its_lowest_lowers_depletion():
    assert fuse_daily_reading(100, 0.24, lowest_content=0.15) == approx(96, abs=0.1)


def test_daily_reading_of_dry_topsoil_does_not_count_for_the_whole_root_zone():
    assert fuse_daily_reading(60, 0.20, lowest_content=0.20) == 60
