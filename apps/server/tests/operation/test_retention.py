from datetime import UTC, date, datetime, timedelta

import pytest
from sqlalchemy import select

from neerbhoomi.infrastructure.database import db
from neerbhoomi.prices.models import MarketPrice
from neerbhoomi.tasks.maintenance import delete_old_history
from neerbhoomi.weather.cells import find_field_cell
from neerbhoomi.weather.models import WeatherDay
from neerbhoomi_dev.builders import create_closed_season, seed_weather

TODAY = date(2027, 1, 8)


@pytest.fixture(autouse=True)
def stop_clock(time_machine):
    time_machine.move_to(datetime(2027, 1, 8, 6, tzinfo=UTC), tick=False)


def test_old_price_is_deleted_unless_it_is_the_last_of_its_crop(import_prices):
    for commodity, day, price in [
        ("Wheat", "05/01/2025", 2300),
        ("Wheat", "05/12/2026", 2500),
        ("Wheat", "05/01/2027", 2600),
        ("Potato", "05/01/2025", 900),
    ]:
        import_prices(f"Punjab,Ludhiana,Khanna,{commodity},Other,FAQ,{day},,,{price}")

    delete_old_history()

    assert set(db.session.scalars(select(MarketPrice.modal_price))) == {2500, 2600, 900}


@pytest.mark.parametrize(
    ("age_days", "is_kept"),
    [
        pytest.param(500, True, id="within the longest history"),
        pytest.param(600, False, id="between seasons"),
        pytest.param(750, True, id="in a closed season"),
    ],
)
def test_old_weather_is_kept_only_for_seasons(field, age_days, is_kept):
    seed_weather(field)
    day = TODAY - timedelta(days=age_days)
    db.session.add(WeatherDay(cell_id=find_field_cell(field).id, date=day))
    create_closed_season(field, "rice", days_since_sowing=800, duration_days=120)

    delete_old_history()

    assert (day in db.session.scalars(select(WeatherDay.date)).all()) == is_kept
