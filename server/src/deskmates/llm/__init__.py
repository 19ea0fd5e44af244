"""One interface to text models, and a client for each wire protocol."""
