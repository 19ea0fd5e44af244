"""Reading, monitoring and operating web pages within the operator's allowlist."""
