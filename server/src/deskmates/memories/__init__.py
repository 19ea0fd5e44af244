"""Lasting facts about the user, which all of their text agents read."""
