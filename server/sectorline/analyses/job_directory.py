"""Temporary directories of jobs. They hold the original upload, so none may be left behind."""

import shutil
import time
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from pathlib import Path
from tempfile import TemporaryDirectory, gettempdir

JOB_DIRECTORY_PREFIX = "sectorline-job-"
STALE_DIRECTORY_AGE_SEC = 600


@contextmanager
def create_job_directory() -> Iterator[Path]:
    _delete_stale_directories()
    with TemporaryDirectory(prefix=JOB_DIRECTORY_PREFIX) as directory:
        yield Path(directory)


def _delete_stale_directories() -> None:
    """Delete the directories of workers on this host that were killed during a job."""
    for directory in Path(gettempdir()).glob(f"{JOB_DIRECTORY_PREFIX}*"):
        with suppress(FileNotFoundError):
            if time.time() - directory.stat().st_mtime > STALE_DIRECTORY_AGE_SEC:
                shutil.rmtree(directory, ignore_errors=True)
