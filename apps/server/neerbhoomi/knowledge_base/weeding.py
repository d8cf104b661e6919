"""When a crop is weeded."""

from neerbhoomi.knowledge_base.models.crops import CropGuide

# The days after sowing that each practice's text names. Wheat's first irrigation is on day 21,
# and the soil can be hoed a week later.
DAYS_BY_PRACTICE = {
    "weed_wheat": (28,),
    "weed_rice": (20, 40),
    "weed_field_crop": (20, 40),
    "weed_short_crop": (15, 30),
    "weed_groundnut": (20, 40),
    "weed_long_crop": (30, 60, 90),
    "weed_vegetable": (21, 42),
    "weed_orchard": (),
}


def get_weeding_days(crop: CropGuide) -> tuple[int, ...]:
    return DAYS_BY_PRACTICE[crop.weed_control.practice.code]
