"""Notifications, stored until they are delivered."""
