"""The development entry, its fakes and its sample data. A release does not include it."""
