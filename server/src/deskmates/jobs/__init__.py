"""Background jobs, stored as rows with a due time and a lease."""
