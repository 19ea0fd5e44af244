"""Users, their sessions and the revision counter of their records."""
