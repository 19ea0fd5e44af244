"""The types with which features declare agent tools."""
