"""Crop facts, crop problems, schemes and support prices, as validated data files."""
