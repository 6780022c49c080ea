"""Account deletion, which spans every package that stores personal data."""
