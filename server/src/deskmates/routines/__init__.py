"""Routines: prompts that an agent runs on a schedule. The app calls them check-ins."""
