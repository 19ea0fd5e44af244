"""Image generation, paid for with coins."""
