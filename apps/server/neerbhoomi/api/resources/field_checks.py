from neerbhoomi.advice.farm_state import load_field_state
from neerbhoomi.advice.plan import compute_plan
from neerbhoomi.advice.soil_check_advice import find_soil_check_reason, list_check_effects
from neerbhoomi.api.routing import Router
from neerbhoomi.api.schemas.field_checks import (
    InspectionCreation,
    InspectionList,
    InspectionPath,
    InspectionResponse,
    SoilCheckAdviceResponse,
    SoilCheckEffectResponse,
    SoilCheckList,
    SoilCheckPath,
    SoilCheckUpdate,
)
from neerbhoomi.field_checks import records
from neerbhoomi.fields.models import Field
from neerbhoomi.infrastructure.database import db

router = Router("field_checks")


@router.route("GET", "/fields/{fieldId}/soil-check-advice")
def get_soil_check_advice(field: Field) -> SoilCheckAdviceResponse:
    state = load_field_state(field)
    plan = compute_plan(state)
    return SoilCheckAdviceResponse(
        date=state.today,
        reason=find_soil_check_reason(state, plan),
        is_ponded=plan is not None and plan.today.water_level_mm is not None,
        next_irrigation_date=plan.today.next_irrigation_date if plan else None,
        effects=list(map(SoilCheckEffectResponse.model_validate, list_check_effects(state, plan))),
    )


@router.route("GET", "/fields/{fieldId}/soil-checks")
def list_soil_checks(field: Field) -> SoilCheckList:
    return SoilCheckList.model_validate({"items": records.list_soil_checks(field)})


@router.route("PUT", "/fields/{fieldId}/soil-checks/{date}", 204)
def save_soil_check(field: Field, path: SoilCheckPath, body: SoilCheckUpdate) -> None:
    records.save_soil_check(field, path.date, body.feel)
    db.session.commit()


@router.route("DELETE", "/fields/{fieldId}/soil-checks/{date}", 204)
def delete_soil_check(field: Field, path: SoilCheckPath) -> None:
    records.delete_soil_check(field, path.date)
    db.session.commit()


@router.route("GET", "/fields/{fieldId}/inspections")
def list_inspections(field: Field) -> InspectionList:
    return InspectionList.model_validate({"items": records.list_inspections(field)})


@router.route("POST", "/fields/{fieldId}/inspections", 201)
def create_inspection(field: Field, body: InspectionCreation) -> InspectionResponse:
    inspection = records.create_inspection(
        field, body.id, body.date, set(body.zone_ids), body.outcome
    )
    db.session.commit()
    return InspectionResponse.model_validate(inspection)


@router.route("DELETE", "/fields/{fieldId}/inspections/{inspectionId}", 204)
def delete_inspection(field: Field, path: InspectionPath) -> None:
    records.delete_inspection(field, path.inspection_id)
    db.session.commit()
