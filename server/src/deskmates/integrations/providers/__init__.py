"""A package for each provider, and a module for what the providers of one vendor share."""
