"""Subscriptions, coin packs and rewarded videos."""
