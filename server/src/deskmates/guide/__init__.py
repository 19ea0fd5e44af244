"""The built-in agent that explains the app."""
