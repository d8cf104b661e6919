class UpdateError(Exception):
    """An update cannot be published or rolled back. The message is for the operator."""
