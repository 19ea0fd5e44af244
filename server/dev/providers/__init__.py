"""Local fakes of the providers' HTTP APIs, with sample data, for development, tests and benchmarks."""
