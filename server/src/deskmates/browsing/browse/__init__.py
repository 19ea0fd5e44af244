"""Jobs in which a model operates a browser."""
