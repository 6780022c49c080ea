"""Companies, their prices and corporate actions, and search."""
