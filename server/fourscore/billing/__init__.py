"""Verifies store purchases and keeps entitlements in step with them."""
