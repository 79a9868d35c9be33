"""Temporary directories of jobs. They hold the original upload, so none may be left behind.

A job locks its directory before it writes to it. A directory with files and no lock therefore
belongs to a worker that was killed, and the next job on the host deletes it.
"""

import fcntl
import os
import shutil
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from pathlib import Path
from tempfile import TemporaryDirectory, gettempdir

JOB_DIRECTORY_PREFIX = "sectorline-analysis-"


@contextmanager
def create_job_directory() -> Iterator[Path]:
    _delete_stale_directories()
    with (
        TemporaryDirectory(prefix=JOB_DIRECTORY_PREFIX, ignore_cleanup_errors=True) as directory,
        _lock_directory(Path(directory)),
    ):
        yield Path(directory)


@contextmanager
def _lock_directory(directory: Path) -> Iterator[None]:
    """Raise BlockingIOError if another job holds the lock."""
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        fcntl.flock(descriptor, fcntl.LOCK_EX | fcntl.LOCK_NB)
        yield
    finally:
        os.close(descriptor)


def _delete_stale_directories() -> None:
    for directory in Path(gettempdir()).glob(f"{JOB_DIRECTORY_PREFIX}*"):
        # It may be locked, already deleted, or another user's.
        with suppress(OSError):
            if any(directory.iterdir()):
                with _lock_directory(directory):
                    shutil.rmtree(directory)
