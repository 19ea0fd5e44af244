"""Removal of cleared threads, deleted agents and deleted accounts, one batch of rows for each transaction."""
