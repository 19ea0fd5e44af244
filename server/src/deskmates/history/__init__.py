"""What agents did in the user's name, and Undo."""
