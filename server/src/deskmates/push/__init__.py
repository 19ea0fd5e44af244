"""Delivery of notifications to devices through the Expo push service."""
