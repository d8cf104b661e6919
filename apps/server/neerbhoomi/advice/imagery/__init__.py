"""What the satellite images say, before any other source is weighed."""
