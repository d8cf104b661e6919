"""Checks every pesticide that a text names against the crop, the bans and the harvest date."""
