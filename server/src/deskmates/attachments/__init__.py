"""Users' files: validation, storage and versions."""
