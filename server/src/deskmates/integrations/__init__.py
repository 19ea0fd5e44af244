"""Outside services that agents work in."""
