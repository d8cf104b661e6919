"""A farmer's pumps, each of which serves any of the fields."""
