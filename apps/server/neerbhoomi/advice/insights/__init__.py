"""The rules that turn the sources into findings, and their wording."""
