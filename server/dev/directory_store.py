"""An ObjectStore in a local directory, which the dev API serves with S3's rules."""

import os
from collections.abc import Iterable, Iterator
from datetime import timedelta
from http import HTTPStatus
from pathlib import Path
from shutil import copyfile
from typing import Any
from uuid import uuid4

from flask import Blueprint, Response, request, send_from_directory, url_for
from itsdangerous import BadData, URLSafeTimedSerializer
from werkzeug.exceptions import BadRequest, Forbidden

from sectorline.auth.tokens import allow_anonymous
from sectorline.limits import INPUT_LIMITS
from sectorline.storage.interface import (
    DOWNLOAD_URL_LIFETIME,
    UPLOAD_TARGET_LIFETIME,
    ObjectNotFoundError,
    ObjectStoreUnavailableError,
    UploadTarget,
)

MAX_FORM_OVERHEAD_BYTES = 64 * 1024


class DirectoryObjectStore:
    """Its URLs use the host of the current request, so they work from a phone too."""

    def __init__(self, root_directory: Path, secret_key: str) -> None:
        self._object_directory = root_directory.resolve() / "objects"
        self._staging_directory = root_directory.resolve() / "staging"
        self._serializer = URLSafeTimedSerializer(secret_key)
        for directory in (self._object_directory, self._staging_directory):
            directory.mkdir(parents=True, exist_ok=True)

    def create_upload_target(self, key: str, max_size_bytes: int) -> UploadTarget:
        policy = self._serializer.dumps([key, max_size_bytes], salt="upload")
        url = url_for("objects.upload_object", _external=True)
        return UploadTarget(url=url, fields={"policy": policy})

    def create_download_url(self, key: str) -> str:
        signature = self._serializer.dumps(None, salt=f"download:{key}")
        return url_for("objects.get_object", key=key, signature=signature, _external=True)

    def put_object(self, key: str, content: bytes) -> None:
        staging_path, object_path = self._staging_directory / uuid4().hex, self._get_path(key)
        staging_path.write_bytes(content)
        object_path.parent.mkdir(parents=True, exist_ok=True)
        staging_path.replace(object_path)

    def download_object(self, key: str, output_path: Path) -> None:
        try:
            copyfile(self._get_path(key), output_path)
        except FileNotFoundError as error:
            raise ObjectNotFoundError(f"{key=} does not exist") from error

    def list_keys(self, prefix: str) -> Iterator[str]:
        for path in sorted(self._get_path(prefix.rpartition("/")[0]).rglob("*")):
            key = path.relative_to(self._object_directory).as_posix()
            if path.is_file() and key.startswith(prefix):
                yield key

    def has_object(self, key: str) -> bool:
        return self._get_path(key).is_file()

    def delete_objects(self, keys: Iterable[str]) -> None:
        for key in keys:
            self._get_path(key).unlink(missing_ok=True)

    def check_connection(self) -> None:
        if not os.access(self._object_directory, os.W_OK):
            raise ObjectStoreUnavailableError(f"{self._object_directory} is not writable")

    def create_blueprint(self) -> Blueprint:
        """Return the routes that the signed URLs point to."""
        blueprint = Blueprint("objects", __name__, url_prefix="/dev/objects")

        @blueprint.post("")
        @allow_anonymous
        def upload_object() -> Response:
            request.max_content_length = INPUT_LIMITS.max_video_size_bytes + MAX_FORM_OVERHEAD_BYTES
            key, max_size_bytes = self._verify_signature(
                request.form["policy"], "upload", UPLOAD_TARGET_LIFETIME
            )
            content = request.files["file"].read()
            if not 0 < len(content) <= max_size_bytes:
                raise BadRequest(f"size_bytes={len(content)} is outside 1 to {max_size_bytes}")
            self.put_object(key, content)
            return Response(status=HTTPStatus.NO_CONTENT)

        @blueprint.get("/<path:key>")
        @allow_anonymous
        def get_object(key: str) -> Response:
            signature = request.args.get("signature", "")
            self._verify_signature(signature, f"download:{key}", DOWNLOAD_URL_LIFETIME)
            return send_from_directory(self._object_directory, key)

        return blueprint

    def _get_path(self, key: str) -> Path:
        return self._object_directory / key

    def _verify_signature(self, signed_value: str, salt: str, lifetime: timedelta) -> Any:
        try:
            max_age_sec = int(lifetime.total_seconds())
            return self._serializer.loads(signed_value, max_age=max_age_sec, salt=salt)
        except BadData as error:
            raise Forbidden("the signature is invalid or has expired") from error
