"""Access to Office packages and to LibreOffice. Runs in child processes."""
