"""A ZIP of one user's records and files."""
