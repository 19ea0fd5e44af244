"""A stand-in for a text model that matches everyday requests with regular expressions."""
