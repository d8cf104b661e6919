"""Understands a farmer's question and answers it from field data and the knowledge base."""
