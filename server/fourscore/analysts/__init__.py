"""Analysts' price targets and ratings, and the record of each firm."""
