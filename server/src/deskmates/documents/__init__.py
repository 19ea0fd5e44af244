"""Reading, writing and PDF export of users' files."""
