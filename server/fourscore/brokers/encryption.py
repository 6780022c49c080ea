"""Encryption at rest of broker tokens and PKCE verifiers."""

import json
from dataclasses import asdict

from cryptography.fernet import Fernet, InvalidToken, MultiFernet

from fourscore.brokers.adapter import Tokens
from fourscore.brokers.errors import BrokerUnavailableError
from fourscore.core.context import get_settings


def encrypt_text(text: str) -> str:
    return _create_cipher().encrypt(text.encode()).decode()


def decrypt_text(ciphertext: str) -> str:
    try:
        return _create_cipher().decrypt(ciphertext).decode()
    except InvalidToken as error:
        raise BrokerUnavailableError("no key in BROKER_TOKEN_KEYS decrypts the token") from error


def encrypt_tokens(tokens: Tokens) -> str:
    return encrypt_text(json.dumps(asdict(tokens)))


def decrypt_tokens(ciphertext: str) -> Tokens:
    return Tokens(**json.loads(decrypt_text(ciphertext)))


def _create_cipher() -> MultiFernet:
    return MultiFernet([Fernet(key.get_secret_value()) for key in get_settings().broker.token_keys])
