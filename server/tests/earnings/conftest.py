from tests.analysts.conftest import company

__all__ = ["company"]
