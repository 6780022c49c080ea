"""Broker connections and live orders."""
