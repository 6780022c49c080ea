"""Quarterly results against expectations, and the earnings calendar."""
