"""Jobs that run several packages in order."""
