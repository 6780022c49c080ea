from dataclasses import dataclass
from pathlib import Path
from urllib.parse import quote


@dataclass(frozen=True)
class DirectoryStorage:
    """An ObjectStorage that keeps one file per key, so that it survives a restart."""

    directory: Path

    def put_object(self, key: str, content: bytes, content_type: str) -> None:
        self.directory.mkdir(parents=True, exist_ok=True)
        self._get_path(key).write_bytes(content)

    def get_object(self, key: str) -> bytes | None:
        path = self._get_path(key)
        return path.read_bytes() if path.is_file() else None

    def _get_path(self, key: str) -> Path:
        return self.directory / quote(key, safe="")
