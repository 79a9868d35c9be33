import tempfile

import pytest

from sectorline.analyses.job_directory import JOB_DIRECTORY_PREFIX, create_job_directory
from tests.support.api import submit_analysis
from tests.support.engine import raise_engine_error


@pytest.fixture
def temporary_directory(tmp_path_factory, monkeypatch):
    directory = tmp_path_factory.mktemp("temporary")
    monkeypatch.setattr(tempfile, "tempdir", str(directory))
    return directory


def test_failed_job_leaves_no_temporary_file(client, engine, run_jobs, temporary_directory):
    engine.side_effects = [raise_engine_error]
    submit_analysis(client)

    run_jobs()

    assert engine.requests[0].clip_path.is_relative_to(temporary_directory)
    assert list(temporary_directory.iterdir()) == []


def test_job_deletes_the_directory_of_a_killed_worker(client, run_jobs, temporary_directory):
    stale_directory = temporary_directory / f"{JOB_DIRECTORY_PREFIX}stale"
    stale_directory.mkdir()
    (stale_directory / "upload").touch()
    submit_analysis(client)

    run_jobs()

    assert not stale_directory.exists()


@pytest.mark.usefixtures("temporary_directory")
def test_job_keeps_the_directory_of_a_running_job():
    with create_job_directory() as running_directory:
        (running_directory / "upload").touch()

        with create_job_directory():
            assert (running_directory / "upload").exists()
