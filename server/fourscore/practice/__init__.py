"""The practice portfolio: virtual cash, traded at the last price."""
