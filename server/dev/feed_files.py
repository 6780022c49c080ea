"""Writes files in the feed format."""

import gzip
import hashlib
import json
from datetime import date
from pathlib import Path

import polars as pl

ManifestEntry = dict[str, str]


def write_table_file(
    output_directory: Path, table: str, file_stem: str, rows: pl.DataFrame
) -> ManifestEntry:
    # A fixed mtime keeps the checksum of unchanged rows stable.
    content = gzip.compress(rows.write_csv().encode(), compresslevel=1, mtime=0)
    return write_file(output_directory, table, f"{file_stem}.csv.gz", content)


def write_file(output_directory: Path, table: str, path: str, content: bytes) -> ManifestEntry:
    output_path = output_directory / path
    output_path.parent.mkdir(parents=True, exist_ok=True)
    output_path.write_bytes(content)
    return {"table": table, "path": path, "sha256": hashlib.sha256(content).hexdigest()}


def write_manifest(
    output_directory: Path, as_of: date, files: list[ManifestEntry], is_simulated: bool = True
) -> None:
    manifest = {
        "formatVersion": 1,
        "source": "Simulated data",
        "isSimulated": is_simulated,
        "asOf": as_of.isoformat(),
        "benchmarkName": "Simulated index (with dividends)",
        "files": files,
    }
    (output_directory / "manifest.json").write_text(json.dumps(manifest, indent=1))
