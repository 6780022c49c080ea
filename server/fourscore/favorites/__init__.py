"""The companies that a user follows, with their alert settings."""
