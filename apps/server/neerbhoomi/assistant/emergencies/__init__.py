"""Recognizes a poisoning, an accident, a risk of self-harm or a sick animal in raw text."""
