"""The operator's API, and the status that users can read."""
