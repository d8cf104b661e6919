"""Turns text in any of the five language forms into an intent and slots."""
