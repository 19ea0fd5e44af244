"""Headless Chromium, confined to the allowlist and unable to submit without approval."""
