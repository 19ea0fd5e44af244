"""The operator's maintenance commands."""
