"""The crop that an Agmarknet commodity name stands for."""

from functools import lru_cache
from typing import NamedTuple

from neerbhoomi.localization.transliteration import romanize_text


class Commodity(NamedTuple):
    crop_code: str
    form: str = ""


# Names that are not already a crop's code. Processed goods such as dal keep a code of their own,
# so that their price is never given as the crop's.
COMMODITIES = {
    "arhar": Commodity("pigeon_pea"),
    "bajra": Commodity("pearl_millet"),
    "banana_green": Commodity("banana", "green"),
    "bengal_gram": Commodity("chickpea"),
    "bhindi": Commodity("okra"),
    "cashewnuts": Commodity("cashew"),
    "castor_seed": Commodity("castor"),
    "chikoos": Commodity("sapota"),
    "chili_red": Commodity("chilli", "dry"),
    "copra": Commodity("coconut", "copra"),
    "coriander_leaves": Commodity("coriander", "green"),
    "corriander_seed": Commodity("coriander", "dry"),
    "cowpea_veg": Commodity("cowpea", "green"),
    "cucumbar": Commodity("cucumber"),
    "cummin_seed": Commodity("cumin"),
    "dry_chillies": Commodity("chilli", "dry"),
    "field_pea": Commodity("pea"),
    "ginger_dry": Commodity("ginger", "dry"),
    "ginger_green": Commodity("ginger", "green"),
    "green_chilli": Commodity("chilli", "green"),
    "green_peas": Commodity("pea", "green"),
    "ground_nut_seed": Commodity("groundnut", "shelled"),
    "groundnut_pods": Commodity("groundnut", "green"),
    "groundnut_split": Commodity("groundnut", "shelled"),
    "jack_fruit": Commodity("jackfruit"),
    "jowar": Commodity("sorghum"),
    "kabuli_chana": Commodity("chickpea", "kabuli"),
    "kapas": Commodity("cotton"),
    "karbuja": Commodity("muskmelon"),
    "kinnow": Commodity("citrus", "kinnow"),
    "lemon": Commodity("citrus", "lemon"),
    "lime": Commodity("citrus", "lemon"),
    "mango_raw_ripe": Commodity("mango", "green"),
    "methi_leaves": Commodity("fenugreek", "green"),
    "methi_seeds": Commodity("fenugreek", "dry"),
    "mousambi": Commodity("citrus", "sweet_lime"),
    "orange": Commodity("citrus", "orange"),
    "paddy": Commodity("rice"),
    "paddy_basmati": Commodity("rice", "basmati"),
    "paddy_dhan_basmati": Commodity("rice", "basmati"),
    "papaya_raw": Commodity("papaya", "green"),
    "peas_cod": Commodity("pea", "green"),
    "peas_dry": Commodity("pea", "dry"),
    "peas_wet": Commodity("pea", "green"),
    "raddish": Commodity("radish"),
    "red_gram": Commodity("pigeon_pea"),
    "red_gram_arhar_tur": Commodity("pigeon_pea"),
    "rice": Commodity("milled_rice"),
    "ridgeguard": Commodity("ridge_gourd"),
    "sesamum": Commodity("sesame"),
    "snakeguard": Commodity("snake_gourd"),
    "soyabean": Commodity("soybean"),
    "tapioca": Commodity("cassava"),
    "turmeric_raw": Commodity("turmeric", "green"),
    "water_melon": Commodity("watermelon"),
}


def build_code(name: str) -> str:
    return romanize_text(name).replace(" ", "_")


@lru_cache(maxsize=1024)
def identify_commodity(name: str) -> Commodity:
    """Return the crop and form of name, whose brackets hold either a form or synonyms."""
    short_code = build_code(name.partition("(")[0])
    return COMMODITIES.get(build_code(name)) or COMMODITIES.get(short_code, Commodity(short_code))
