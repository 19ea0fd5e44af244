"""The messages of each agent's thread."""
