"""Sign-in, sessions, profiles and the subscription tier."""
