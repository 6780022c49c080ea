"""The community timeline and its moderation."""
