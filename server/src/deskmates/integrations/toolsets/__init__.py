"""Tools that several providers of one kind share. Each set calls a protocol that they implement."""
