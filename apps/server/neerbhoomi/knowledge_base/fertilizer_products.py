"""The fertilizers that are sold by the bag, and the nutrients in them."""

from dataclasses import dataclass

from neerbhoomi.knowledge_base.models.base import LocalizedText


@dataclass(frozen=True)
class Fertilizer:
    code: str
    name: LocalizedText
    bag_kg: int = 50
    n_fraction: float = 0
    p2o5_fraction: float = 0
    k2o_fraction: float = 0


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
