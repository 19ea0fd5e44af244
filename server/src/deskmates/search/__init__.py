"""Full-text search over one user's messages, records and files."""
