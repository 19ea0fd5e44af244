"""Users' personal model keys."""
