"""The wire protocols of the local model server."""
