"""The boundary between the server and the store that holds videos and images."""

from collections.abc import Iterable, Iterator
from datetime import timedelta
from pathlib import Path
from typing import Protocol

from sectorline.schema import CamelCaseModel

UPLOAD_TARGET_LIFETIME = timedelta(hours=1)
DOWNLOAD_URL_LIFETIME = timedelta(hours=1)


class UploadTarget(CamelCaseModel):
    """A multipart POST to url: fields first, then the video as "file"."""

    url: str
    fields: dict[str, str]


class ObjectNotFoundError(Exception):
    """No object has the key."""


class ObjectStoreUnavailableError(Exception):
    """The store did not answer, or refused the request."""


class ObjectStore(Protocol):
    def create_upload_target(self, key: str, max_size_bytes: int) -> UploadTarget:
        """Return a signed target that expires after UPLOAD_TARGET_LIFETIME."""

    def create_download_url(self, key: str) -> str:
        """Return a signed URL that expires after DOWNLOAD_URL_LIFETIME."""

    def put_object(self, key: str, content: bytes) -> None:
        """Store content atomically. The extension of key gives its content type."""

    def download_object(self, key: str, output_path: Path) -> None:
        """Write the object to output_path, or raise ObjectNotFoundError."""

    def list_keys(self, prefix: str) -> Iterator[str]:
        """Yield the keys that start with prefix, with the keys of one directory adjacent."""

    def has_object(self, key: str) -> bool: ...

    def delete_objects(self, keys: Iterable[str]) -> None:
        """Delete the objects, and ignore keys that do not exist."""

    def check_connection(self) -> None:
        """Raise ObjectStoreUnavailableError unless the store answers."""
