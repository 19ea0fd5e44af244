"""Signup, sign-in and account deletion."""
