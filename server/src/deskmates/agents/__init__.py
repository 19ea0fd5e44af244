"""Agents and their tier limits."""
