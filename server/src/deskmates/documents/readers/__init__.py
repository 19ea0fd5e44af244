"""Text extraction for each file type. Runs in child processes."""
