"""Removal of weather that neither advice nor a season's totals can read."""

from sqlalchemy import delete, func, select, update

from neerbhoomi.fields.models import Season
from neerbhoomi.infrastructure.clock import get_current_time
from neerbhoomi.infrastructure.database import db
from neerbhoomi.weather.cells import MAX_HISTORY
from neerbhoomi.weather.models import FieldWeatherCell, WeatherCell, WeatherDay


def delete_old_weather_days() -> None:
    """Delete the days before MAX_HISTORY that lie in no season of their cell's fields."""
    oldest_date = (get_current_time() - MAX_HISTORY).date()
    season = (
        select(Season.id)
        .join(FieldWeatherCell, FieldWeatherCell.field_id == Season.field_id)
        .where(
            FieldWeatherCell.cell_id == WeatherDay.cell_id,
            WeatherDay.date.between(
                Season.sowing_date, func.coalesce(Season.end_date, oldest_date)
            ),
        )
    )
    db.session.execute(
        delete(WeatherDay).where(WeatherDay.date < oldest_date, ~season.exists()),
        execution_options={"synchronize_session": False},
    )
    # Otherwise the next refresh would fetch the deleted days again.
    db.session.execute(
        update(WeatherCell)
        .where(WeatherCell.first_needed_date < oldest_date)
        .values(first_needed_date=oldest_date)
    )
