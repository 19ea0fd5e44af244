"""A stand-in for the image API."""
