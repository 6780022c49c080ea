"""Generated keys of the fake providers. They persist in the data directory."""

import os
import tempfile
from collections.abc import Callable
from contextlib import suppress
from pathlib import Path

from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import ec, rsa

from dev.config import DevConfig


def ensure_key_file(config: DevConfig, name: str, generate_content: Callable[[], bytes]) -> Path:
    """Create the file unless it exists. When processes race, all of them get the first content."""
    path = config.data_directory / "keys" / name
    if not path.exists():
        path.parent.mkdir(parents=True, exist_ok=True)
        with tempfile.NamedTemporaryFile(dir=path.parent) as temporary_file:
            temporary_file.write(generate_content())
            temporary_file.flush()
            # A hard link appears atomically and never replaces an existing file.
            with suppress(FileExistsError):
                os.link(temporary_file.name, path)
    return path


def ensure_ec_key_file(config: DevConfig, name: str) -> Path:
    return ensure_key_file(
        config, name, lambda: _encode_key(ec.generate_private_key(ec.SECP256R1()))
    )


def ensure_rsa_key_file(config: DevConfig, name: str) -> Path:
    return ensure_key_file(config, name, lambda: _encode_key(rsa.generate_private_key(65537, 2048)))


def load_ec_key(path: Path) -> ec.EllipticCurvePrivateKey:
    key = serialization.load_pem_private_key(path.read_bytes(), None)
    assert isinstance(key, ec.EllipticCurvePrivateKey)
    return key


def load_rsa_key(path: Path) -> rsa.RSAPrivateKey:
    key = serialization.load_pem_private_key(path.read_bytes(), None)
    assert isinstance(key, rsa.RSAPrivateKey)
    return key


def _encode_key(key: ec.EllipticCurvePrivateKey | rsa.RSAPrivateKey) -> bytes:
    return key.private_bytes(
        serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    )
