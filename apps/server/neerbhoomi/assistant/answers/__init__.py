"""One module per kind of question. Every figure comes from data."""
