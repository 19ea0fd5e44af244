"""Fits a thread of any length, with its system prompt and tools, into a model's context window."""
