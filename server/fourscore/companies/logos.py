"""Logos in object storage. A file's name is its checksum, so its content never changes."""

import re
from pathlib import PurePosixPath

from fourscore.core.context import get_services
from fourscore.core.errors import NotFoundError

LOGO_CONTENT_TYPES = {".png": "image/png", ".svg": "image/svg+xml"}


def save_logo(file_name: str, content: bytes) -> str:
    """Store `content` and return its key."""
    key = f"logos/{file_name}"
    get_services().storage.put_object(key, content, get_logo_content_type(file_name))
    return key


def load_logo(file_name: str) -> bytes:
    is_valid_name = re.fullmatch(r"[0-9a-f]{64}\.(png|svg)", file_name)
    content = get_services().storage.get_object(f"logos/{file_name}") if is_valid_name else None
    if content is None:
        raise NotFoundError(f"no logo has file name {file_name!r}")
    return content


def get_logo_content_type(file_name: str) -> str:
    return LOGO_CONTENT_TYPES[PurePosixPath(file_name).suffix]
