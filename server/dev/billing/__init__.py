"""Stand-ins for a receipt issuer and an ad network."""
