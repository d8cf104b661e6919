from neerbhoomi.advice import drainage_reports
from neerbhoomi.api.routing import Router
from neerbhoomi.api.schemas.water_log import (
    IrrigationEventCreation,
    IrrigationEventList,
    IrrigationEventPath,
    IrrigationEventResponse,
    IrrigationEventUpdate,
    IrrigationSetupUpdate,
    LogConfirmationUpdate,
    LogDatePath,
    RainCorrectionList,
    RainCorrectionUpdate,
)
from neerbhoomi.fields.models import Field
from neerbhoomi.infrastructure.database import db
from neerbhoomi.irrigation_events import rain_corrections, waterings
from neerbhoomi.irrigation_events.setups import save_setup
from neerbhoomi.water_sources.records import PUMP_COLUMNS, save_field_pump, save_source

# More than a year of daily drip.
MAX_LISTED_COUNT = 400

router = Router("water_log")


@router.route("GET", "/fields/{fieldId}/irrigation-events")
def list_irrigation_events(field: Field) -> IrrigationEventList:
    """The newest waterings, newest first."""
    items = waterings.list_irrigation_events(field, MAX_LISTED_COUNT)
    return IrrigationEventList.model_validate({"items": items})


@router.route("POST", "/fields/{fieldId}/irrigation-events", 201)
def create_irrigation_event(field: Field, body: IrrigationEventCreation) -> IrrigationEventResponse:
    event = waterings.create_irrigation_event(field, body.id, body.date, body.amount)
    db.session.commit()
    return IrrigationEventResponse.model_validate(event)


@router.route("PUT", "/fields/{fieldId}/irrigation-events/{eventId}")
def update_irrigation_event(
    field: Field, path: IrrigationEventPath, body: IrrigationEventUpdate
) -> IrrigationEventResponse:
    event = waterings.update_irrigation_event(field, path.event_id, body.date, body.amount)
    db.session.commit()
    return IrrigationEventResponse.model_validate(event)


@router.route("DELETE", "/fields/{fieldId}/irrigation-events/{eventId}", 204)
def delete_irrigation_event(field: Field, path: IrrigationEventPath) -> None:
    waterings.delete_irrigation_event(field, path.event_id)
    db.session.commit()


@router.route("PUT", "/fields/{fieldId}/log-confirmation", 204)
def confirm_water_log(field: Field, body: LogConfirmationUpdate) -> None:
    """Record that no watering of the active season is missing from the log."""
    waterings.confirm_log(field, body.date, is_since_sowing=body.is_since_sowing)
    db.session.commit()


@router.route("GET", "/fields/{fieldId}/rain-corrections")
def list_rain_corrections(field: Field) -> RainCorrectionList:
    items = rain_corrections.list_rain_corrections(field, MAX_LISTED_COUNT)
    return RainCorrectionList.model_validate({"items": items})


@router.route("PUT", "/fields/{fieldId}/rain-corrections/{date}", 204)
def save_rain_correction(field: Field, path: LogDatePath, body: RainCorrectionUpdate) -> None:
    if body.is_copy:
        rain_corrections.copy_rain(field, path.date, body.rain_mm, body.previous_rain_mm)
    else:
        rain_corrections.correct_rain(field, path.date, body.rain_mm)
    db.session.commit()


@router.route("DELETE", "/fields/{fieldId}/rain-corrections/{date}", 204)
def delete_rain_correction(field: Field, path: LogDatePath) -> None:
    rain_corrections.restore_modelled_rain(field, path.date)
    db.session.commit()


@router.route("PUT", "/fields/{fieldId}/drainage-reports/{date}", 204)
def create_drainage_report(field: Field, path: LogDatePath) -> None:
    """Record that no water was standing in a paddy."""
    drainage_reports.create_drainage_report(field, path.date)
    db.session.commit()


@router.route("DELETE", "/fields/{fieldId}/drainage-reports/{date}", 204)
def delete_drainage_report(field: Field, path: LogDatePath) -> None:
    drainage_reports.delete_drainage_report(field, path.date)
    db.session.commit()


@router.route("PUT", "/fields/{fieldId}/irrigation-setup", 204)
def save_irrigation_setup(field: Field, body: IrrigationSetupUpdate) -> None:
    pump = body.model_dump(by_alias=False, include=set(PUMP_COLUMNS))
    if source := body.source:
        values = pump | {"name": source.name, "power_start_time": source.power_start_time}
        save_source(field.user_id, source.id, values, {field.id, *source.field_ids})
    else:
        save_field_pump(field, pump)
    save_setup(field, body.model_dump(by_alias=False, exclude={*PUMP_COLUMNS, "source"}))
    db.session.commit()
