"""The smart target: model training, daily prediction and their read endpoints."""
