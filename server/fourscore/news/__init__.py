"""Headlines from publishers' RSS and Atom feeds, tagged with companies."""
