"""The fertilizers that are sold by the bag, and the nutrients in them."""

from dataclasses import dataclass

from neerbhoomi.knowledge_base.models.base import LocalizedText

# Farmers measure in half bags. Where that is further from the dose, it is given by weight.
MAX_BAG_ERROR_FRACTION = 0.1
MIN_WHOLE_WEIGHT_KG = 5
MIN_COARSE_WEIGHT_KG = 25
COARSE_STEP_KG = 5


@dataclass(frozen=True)
class Fertilizer:
    code: str
    name: LocalizedText
    bag_kg: int = 50
    n_fraction: float = 0
    p2o5_fraction: float = 0
    k2o_fraction: float = 0

    def count_bags(self, amount_kg: float) -> float | None:
        """Return amount_kg as a multiple of half a bag, if one is near enough."""
        bag_count = round(2 * amount_kg / self.bag_kg) / 2
        error_kg = abs(bag_count * self.bag_kg - amount_kg)
        return bag_count if error_kg <= MAX_BAG_ERROR_FRACTION * amount_kg else None

    def round_weight(self, amount_kg: float) -> float:
        """Return the kilograms that the farmer is told to give for amount_kg."""
        if bag_count := self.count_bags(amount_kg):
            return bag_count * self.bag_kg
        if amount_kg >= MIN_COARSE_WEIGHT_KG:
            return COARSE_STEP_KG * round(amount_kg / COARSE_STEP_KG)
        return round(amount_kg) if amount_kg >= MIN_WHOLE_WEIGHT_KG else float(f"{amount_kg:.2g}")


UREA = Fertilizer("urea", LocalizedText(en="urea", hi="यूरिया", ta="யூரியா"), 45, n_fraction=0.46)
DAP = Fertilizer(
    "dap", LocalizedText(en="DAP", hi="डीएपी", ta="டிஏபி"), n_fraction=0.18, p2o5_fraction=0.46
)
POTASH = Fertilizer("potash", LocalizedText(en="potash", hi="पोटाश", ta="பொட்டாஷ்"), k2o_fraction=0.6)
# Schedules are given in the three above. The others can only be recorded.
FERTILIZERS = {
    fertilizer.code: fertilizer
    for fertilizer in (
        UREA,
        DAP,
        POTASH,
        Fertilizer(
            "npk",
            LocalizedText(en="NPK 12:32:16", hi="एनपीके 12:32:16", ta="காம்ப்ளக்ஸ் 12:32:16"),
            n_fraction=0.12,
            p2o5_fraction=0.32,
            k2o_fraction=0.16,
        ),
        Fertilizer(
            "ssp",
            LocalizedText(en="super phosphate", hi="सुपर फॉस्फेट", ta="சூப்பர் பாஸ்பேட்"),
            p2o5_fraction=0.16,
        ),
    )
}
