"""Trains the network with which the assistant understands a turn."""
