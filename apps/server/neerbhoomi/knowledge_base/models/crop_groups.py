"""Crops that share their pests and diseases, such as the gourds."""

from typing import Annotated

from pydantic import AfterValidator, ValidationInfo

from neerbhoomi.knowledge_base.models.base import Code, Entry


class CropGroup(Entry):
    crop_codes: tuple[Code, ...]


def expand_crop_groups(codes: tuple[str, ...], info: ValidationInfo) -> tuple[str, ...]:
    """Return codes with each group of context["crop_groups"] replaced by its crops."""
    groups = (info.context or {}).get("crop_groups", {})
    members = (groups[code].crop_codes if code in groups else (code,) for code in codes)
    return tuple(dict.fromkeys(code for crop_codes in members for code in crop_codes))


CropCodes = Annotated[tuple[Code, ...], AfterValidator(expand_crop_groups)]
