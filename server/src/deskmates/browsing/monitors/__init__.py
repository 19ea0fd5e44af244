"""Jobs that check a page at an interval."""
