"""One contract for both object stores. The S3 cases run when S3_ENDPOINT_URL is set."""

from datetime import timedelta
from urllib.parse import urlsplit
from uuid import uuid4

import pytest
import requests
import time_machine

from sectorline.clock import get_utc_now
from sectorline.storage.interface import (
    DOWNLOAD_URL_LIFETIME,
    UPLOAD_TARGET_LIFETIME,
    ObjectNotFoundError,
)
from sectorline.storage.s3 import S3ObjectStore
from tests.support.clients import serve_app

CONTENT = b"0123456789"
EXPIRY_MARGIN = timedelta(seconds=5)


@pytest.fixture(params=["directory", "s3"])
def store(request):
    if request.param == "s3":
        yield S3ObjectStore(request.getfixturevalue("s3_settings"))
        return
    app = request.getfixturevalue("app")
    with serve_app(app) as base_url, app.test_request_context(base_url=base_url):
        yield request.getfixturevalue("object_store")


@pytest.fixture
def key():
    return f"{uuid4()}/video/clip.mp4"


def post_file(target, content):
    return requests.post(target.url, target.fields, files={"file": content}, allow_redirects=False)


def test_stored_object_is_downloaded_unchanged(store, key, tmp_path):
    store.put_object(key, b"an earlier version")
    store.put_object(key, CONTENT)

    store.download_object(key, tmp_path / "copy")

    assert (tmp_path / "copy").read_bytes() == CONTENT


def test_download_of_a_missing_object_raises(store, key, tmp_path):
    with pytest.raises(ObjectNotFoundError):
        store.download_object(key, tmp_path / "copy")

    assert not (tmp_path / "copy").exists()


def test_has_object_needs_the_whole_key(store, key):
    store.put_object(key, CONTENT)

    assert store.has_object(key)
    assert not store.has_object(key.removesuffix(".mp4"))


def test_listing_is_recursive_and_limited_to_the_prefix(store):
    prefix = uuid4()
    expected_keys = [f"{prefix}/a/1", f"{prefix}/a/b/2", f"{prefix}/c"]
    for key in [*expected_keys, f"{prefix}-other/a"]:
        store.put_object(key, CONTENT)

    assert list(store.list_keys(f"{prefix}/")) == expected_keys


def test_prefix_can_end_inside_a_directory_name(store, key):
    store.put_object(key, CONTENT)

    assert list(store.list_keys(key[:12])) == [key]


def test_deletion_ignores_missing_keys(store, key):
    store.put_object(key, CONTENT)

    store.delete_objects([f"{key}.missing", key])

    assert not store.has_object(key)


def test_upload_target_accepts_a_file_at_its_size_limit(store, key):
    response = post_file(store.create_upload_target(key, len(CONTENT)), CONTENT)

    assert response.status_code == 204
    assert requests.get(store.create_download_url(key)).content == CONTENT


@pytest.mark.parametrize("content", [b"", CONTENT + b"!"])
def test_upload_target_refuses_an_empty_or_oversized_file(store, key, content):
    response = post_file(store.create_upload_target(key, len(CONTENT)), content)

    assert response.status_code == 400
    assert not store.has_object(key)


def test_upload_target_expires(store, key):
    with time_machine.travel(get_utc_now() - UPLOAD_TARGET_LIFETIME - EXPIRY_MARGIN):
        target = store.create_upload_target(key, len(CONTENT))

    assert post_file(target, CONTENT).status_code != 204
    assert not store.has_object(key)


def test_download_url_serves_a_byte_range(store, key):
    store.put_object(key, CONTENT)

    response = requests.get(store.create_download_url(key), headers={"Range": "bytes=2-4"})

    assert (response.status_code, response.content) == (206, b"234")
    assert response.headers["Content-Type"] == "video/mp4"


def test_download_url_expires(store, key):
    store.put_object(key, CONTENT)
    with time_machine.travel(get_utc_now() - DOWNLOAD_URL_LIFETIME - EXPIRY_MARGIN):
        url = store.create_download_url(key)

    assert requests.get(url).status_code == 403


def test_download_needs_a_signature(store, key):
    store.put_object(key, CONTENT)
    unsigned_url = store.create_download_url(key).partition("?")[0]

    assert requests.get(unsigned_url).status_code == 403


def test_signature_is_valid_for_one_key(store, key):
    store.put_object(key, CONTENT)
    url = store.create_download_url("other/clip.mp4").replace("other/clip.mp4", key)

    assert requests.get(url).status_code == 403


def test_s3_urls_are_signed_for_the_public_endpoint(unreachable_s3_settings, key):
    unreachable_s3_settings.public_endpoint_url = "https://media.example"
    store = S3ObjectStore(unreachable_s3_settings)

    assert urlsplit(store.create_download_url(key)).hostname == "media.example"
    assert urlsplit(store.create_upload_target(key, 1).url).hostname == "media.example"
