"""Daily scores, rankings and the track record."""
