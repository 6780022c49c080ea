"""Object storage for logos and trained models."""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import Protocol

import boto3
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError

from fourscore.core.errors import DependencyUnavailableError
from fourscore.settings.storage import StorageSettings


class ObjectStorage(Protocol):
    def put_object(self, key: str, content: bytes, content_type: str) -> None: ...

    def get_object(self, key: str) -> bytes | None:
        """Return the content stored under `key`, or None when the key does not exist."""


class S3ObjectStorage:
    def __init__(self, settings: StorageSettings) -> None:
        self._bucket = settings.bucket
        self._client = boto3.client(
            "s3",
            endpoint_url=settings.endpoint_url,
            region_name=settings.region,
            aws_access_key_id=settings.access_key_id,
            aws_secret_access_key=settings.secret_access_key.get_secret_value(),
            config=Config(connect_timeout=3, read_timeout=15, retries={"total_max_attempts": 2}),
        )

    def put_object(self, key: str, content: bytes, content_type: str) -> None:
        with _translate_s3_errors():
            self._client.put_object(
                Bucket=self._bucket, Key=key, Body=content, ContentType=content_type
            )

    def get_object(self, key: str) -> bytes | None:
        with _translate_s3_errors():
            try:
                return self._client.get_object(Bucket=self._bucket, Key=key)["Body"].read()
            except self._client.exceptions.NoSuchKey:
                return None


@contextmanager
def _translate_s3_errors() -> Iterator[None]:
    try:
        yield
    except (BotoCoreError, ClientError) as error:
        raise DependencyUnavailableError("Object storage", "S3_ENDPOINT_URL") from error
