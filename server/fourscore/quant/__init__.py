"""Pure functions on arrays and frames. No Flask, SQL or clock."""
