"""RFC 5545 recurrence rules, shared by reminders and routines."""
