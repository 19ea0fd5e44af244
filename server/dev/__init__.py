"""The development entry and its stand-ins for outside services. The product imports nothing from here."""
