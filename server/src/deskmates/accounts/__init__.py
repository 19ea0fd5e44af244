"""Signup and sign-in."""
