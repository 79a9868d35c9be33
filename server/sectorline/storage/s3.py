"""An ObjectStore on any S3-compatible service."""

import mimetypes
from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from pathlib import Path
from shutil import copyfileobj
from typing import TYPE_CHECKING

import boto3
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError

from sectorline.config import CONNECT_TIMEOUT_SEC, S3Settings
from sectorline.storage.interface import (
    DOWNLOAD_URL_LIFETIME,
    UPLOAD_TARGET_LIFETIME,
    ObjectNotFoundError,
    ObjectStoreUnavailableError,
    UploadTarget,
)

if TYPE_CHECKING:
    from mypy_boto3_s3 import S3Client

MAX_KEYS_PER_DELETE = 1000


class S3ObjectStore:
    def __init__(self, settings: S3Settings) -> None:
        self._bucket = settings.bucket
        self._client = create_s3_client(settings, settings.endpoint_url)
        # A signature covers the host, so URLs for phones are signed for the public endpoint.
        self._signing_client = create_s3_client(
            settings, settings.public_endpoint_url or settings.endpoint_url
        )

    def create_upload_target(self, key: str, max_size_bytes: int) -> UploadTarget:
        presigned_post = self._signing_client.generate_presigned_post(
            self._bucket,
            key,
            Conditions=[["content-length-range", 1, max_size_bytes]],
            ExpiresIn=int(UPLOAD_TARGET_LIFETIME.total_seconds()),
        )
        return UploadTarget.model_validate(presigned_post)

    def create_download_url(self, key: str) -> str:
        return self._signing_client.generate_presigned_url(
            "get_object",
            Params={"Bucket": self._bucket, "Key": key},
            ExpiresIn=int(DOWNLOAD_URL_LIFETIME.total_seconds()),
        )

    def put_object(self, key: str, content: bytes) -> None:
        content_type = mimetypes.guess_type(key)[0] or "application/octet-stream"
        with _translate_errors():
            self._client.put_object(
                Bucket=self._bucket, Key=key, Body=content, ContentType=content_type
            )

    def download_object(self, key: str, output_path: Path) -> None:
        with _translate_errors():
            try:
                body = self._client.get_object(Bucket=self._bucket, Key=key)["Body"]
            except self._client.exceptions.NoSuchKey as error:
                raise ObjectNotFoundError(f"{key=} does not exist") from error
            with output_path.open("wb") as output_file:
                copyfileobj(body, output_file)

    def list_keys(self, prefix: str) -> Iterator[str]:
        paginator = self._client.get_paginator("list_objects_v2")
        with _translate_errors():
            for page in paginator.paginate(Bucket=self._bucket, Prefix=prefix):
                yield from (item["Key"] for item in page.get("Contents", []))

    def has_object(self, key: str) -> bool:
        return key in self.list_keys(key)

    def delete_objects(self, keys: Iterable[str]) -> None:
        key_list = list(keys)
        for start in range(0, len(key_list), MAX_KEYS_PER_DELETE):
            batch = key_list[start : start + MAX_KEYS_PER_DELETE]
            with _translate_errors():
                response = self._client.delete_objects(
                    Bucket=self._bucket, Delete={"Objects": [{"Key": key} for key in batch]}
                )
            if errors := response.get("Errors"):
                raise ObjectStoreUnavailableError(f"delete_objects failed with {errors=}")

    def check_connection(self) -> None:
        with _translate_errors():
            self._client.head_bucket(Bucket=self._bucket)


def create_s3_client(settings: S3Settings, endpoint_url: str) -> "S3Client":
    return boto3.client(
        "s3",
        endpoint_url=endpoint_url,
        region_name=settings.region,
        aws_access_key_id=settings.access_key_id,
        aws_secret_access_key=settings.secret_access_key.get_secret_value(),
        config=Config(
            signature_version="s3v4",
            s3={"addressing_style": "path"},
            connect_timeout=CONNECT_TIMEOUT_SEC,
            read_timeout=15,
            retries={"mode": "standard", "total_max_attempts": 2},
            request_checksum_calculation="when_required",
            response_checksum_validation="when_required",
        ),
    )


@contextmanager
def _translate_errors() -> Iterator[None]:
    try:
        yield
    except (BotoCoreError, ClientError) as error:
        raise ObjectStoreUnavailableError(str(error)) from error
