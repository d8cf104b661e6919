import pytest

from neerbhoomi.fields.time_zones import select_time_zone

INDIAN_EXTREMES = {
    "Kanyakumari": (8.08, 77.55),
    "Rameswaram": (9.29, 79.31),
    "Minicoy": (8.28, 73.05),
    "Great Nicobar": (6.8, 93.85),
    "Puri": (19.81, 85.83),
    "Lakhpat": (23.82, 68.78),
    "Attari": (31.6, 74.6),
    "Leh": (34.16, 77.58),
    "Dharchula": (29.85, 80.54),
    "Lachung": (27.69, 88.74),
    "Kibithu": (28.28, 97.02),
    "Saiha": (22.49, 92.98),
}
BRUSSELS = (50.8, 4.4)
ARUSHA = (-3.4, 38.0)


@pytest.mark.parametrize("name", INDIAN_EXTREMES)
def test_indian_field_ignores_the_phones_zone(name):
    assert select_time_zone(*INDIAN_EXTREMES[name], "Asia/Karachi") == "Asia/Kolkata"


def test_field_abroad_takes_the_phones_zone():
    assert select_time_zone(*BRUSSELS, "Europe/Brussels") == "Europe/Brussels"


@pytest.mark.parametrize("phone_time_zone", [None, "America/Chicago", "Not/A_Zone", "Asia"])
def test_field_abroad_takes_the_solar_zone_without_a_fitting_one(phone_time_zone):
    assert select_time_zone(*ARUSHA, phone_time_zone) == "Etc/GMT-3"


def test_zone_across_the_date_line_fits():
    assert select_time_zone(-13.9, -171.8, "Pacific/Apia") == "Pacific/Apia"
