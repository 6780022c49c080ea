"""Detects alerts, keeps the inbox of each user, and sends pushes."""
