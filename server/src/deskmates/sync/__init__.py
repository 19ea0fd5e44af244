"""The changes that devices pull."""
