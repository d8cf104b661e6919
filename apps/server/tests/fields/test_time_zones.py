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
    "Tawang": (27.59, 91.86),
    "Gunji": (30.19, 80.85),
    "Mirpur": (33.15, 73.75),
    "Muzaffarabad": (34.37, 73.47),
    "Gilgit": (35.92, 74.31),
    "Aksai Chin": (35.2, 79.5),
}


@pytest.mark.parametrize("name", INDIAN_EXTREMES)
def test_indian_field_ignores_the_phones_zone(name):
    assert select_time_zone(*INDIAN_EXTREMES[name], "Asia/Karachi") == "Asia/Kolkata"


@pytest.mark.parametrize(
    ("lat", "lon", "expected"),
    [
        (27.7, 85.3, "Asia/Kathmandu"),
        (23.8, 90.4, "Asia/Dhaka"),
        (33.7, 73.05, "Asia/Karachi"),
        (50.8, 4.4, "Europe/Brussels"),
        (-16.8, 179.99, "Pacific/Fiji"),
    ],
)
def test_field_abroad_has_its_own_zone(lat, lon, expected):
    assert select_time_zone(lat, lon, "Asia/Kolkata") == expected


@pytest.mark.parametrize("phone_time_zone", ["Asia/Kolkata", "Asia/Kathmandu"])
def test_phone_decides_just_outside_the_mapped_border(phone_time_zone):
    assert select_time_zone(27.4494, 83.9241, phone_time_zone) == phone_time_zone
