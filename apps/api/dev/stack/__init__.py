"""Runs the production processes on loopback ports, for the integration tests and benchmarks."""
