"""The coin ledger."""
