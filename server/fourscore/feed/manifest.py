"""The feed's manifest.json."""

import re
from collections import Counter
from datetime import date
from pathlib import PurePosixPath
from typing import Literal, Self

from pydantic import BaseModel, ConfigDict, Field, ValidationError, field_validator, model_validator
from pydantic.alias_generators import to_camel

from fourscore.companies.logos import LOGO_CONTENT_TYPES
from fourscore.feed.errors import InvalidFeedError
from fourscore.feed.tables import TABLES

MANIFEST_PATH = "manifest.json"
LOGOS_TABLE = "logos"

_PATH_SEGMENT_PATTERN = re.compile(r"\w[\w .=+-]*")


class ManifestFile(BaseModel):
    model_config = ConfigDict(frozen=True, strict=True)

    table: str
    path: str = Field(max_length=255)
    sha256: str = Field(pattern=r"^[0-9a-fA-F]{64}$")

    @field_validator("table")
    @classmethod
    def check_table(cls, table: str) -> str:
        if table != LOGOS_TABLE and table not in TABLES:
            raise ValueError(f"expected one of {', '.join([*TABLES, LOGOS_TABLE])}, got {table!r}")
        return table

    @field_validator("path")
    @classmethod
    def check_path(cls, path: str) -> str:
        if not all(_PATH_SEGMENT_PATTERN.fullmatch(segment) for segment in path.split("/")):
            raise ValueError(f"expected a relative path inside the feed, got {path!r}")
        return path

    @field_validator("sha256")
    @classmethod
    def normalize_checksum(cls, sha256: str) -> str:
        return sha256.lower()

    @model_validator(mode="after")
    def check_logo_extension(self) -> Self:
        if self.table == LOGOS_TABLE and PurePosixPath(self.path).suffix not in LOGO_CONTENT_TYPES:
            raise ValueError(f"a logo path must end in .png or .svg, got {self.path!r}")
        return self


class Manifest(BaseModel):
    model_config = ConfigDict(frozen=True, strict=True, alias_generator=to_camel)

    format_version: Literal[1]
    source: str = Field(pattern=r"^[^\x00]{1,200}$")
    is_simulated: bool
    as_of: date
    benchmark_name: str = Field(pattern=r"^[^\x00]{1,200}$")
    files: list[ManifestFile]

    @field_validator("files")
    @classmethod
    def check_paths_are_unique(cls, files: list[ManifestFile]) -> list[ManifestFile]:
        for path, count in Counter(file.path for file in files).items():
            if count > 1:
                raise ValueError(f"path {path!r} is listed {count} times")
        return files


def parse_manifest(content: bytes) -> Manifest:
    try:
        return Manifest.model_validate_json(content.decode("utf-8-sig"))
    except UnicodeDecodeError as error:
        raise InvalidFeedError(MANIFEST_PATH, f"expected UTF-8 text: {error}") from error
    except ValidationError as error:
        first_error = error.errors()[0]
        field_path = ".".join(str(part) for part in first_error["loc"])
        problem = f"{field_path}: {first_error['msg']}" if field_path else first_error["msg"]
        raise InvalidFeedError(MANIFEST_PATH, problem) from error
