"""Token use, the daily quota of the server key and agents' daily limits."""
