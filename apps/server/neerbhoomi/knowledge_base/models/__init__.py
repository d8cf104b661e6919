"""Pydantic models of the files in the data directory."""
