"""Mandi prices, from the export files that the operator imports."""
