"""Runs the server's entry points as child processes, for tests and benchmarks."""

import os
import signal
import subprocess
import sys
import time
from collections.abc import Callable, Iterator, Sequence
from contextlib import contextmanager, suppress
from pathlib import Path

import requests
from pydantic import SecretStr

from dev.provisioning import find_free_port
from sectorline.config import EnvironmentSettings

SERVER_DIRECTORY = Path(__file__).parents[1]
CELERY_COMMAND = (sys.executable, "-m", "celery", "--quiet", "--app", "sectorline.worker")


def build_environment(*settings_objects: EnvironmentSettings) -> dict[str, str]:
    """Return the variables from which a child process reads the same settings."""
    environment = dict(os.environ)
    for settings in settings_objects:
        for name, value in settings:
            plain_value = value.get_secret_value() if isinstance(value, SecretStr) else value
            variable = f"{settings.model_config['env_prefix']}{name}".upper()
            environment[variable] = "" if plain_value is None else str(plain_value)
    return environment


@contextmanager
def run_process(
    command: Sequence[str], environment: dict[str, str], log_path: Path
) -> Iterator[subprocess.Popen[bytes]]:
    """Run command until the block ends, and then kill it and its children with SIGKILL."""
    with log_path.open("wb") as log_file:
        process = subprocess.Popen(
            command,
            cwd=SERVER_DIRECTORY,
            env=environment,
            stdout=log_file,
            stderr=log_file,
            start_new_session=True,
        )
    try:
        yield process
    finally:
        # macOS raises PermissionError for a group whose processes have all exited.
        with suppress(ProcessLookupError, PermissionError):
            os.killpg(process.pid, signal.SIGKILL)
        process.wait()


@contextmanager
def run_production_api(environment: dict[str, str], log_path: Path) -> Iterator[str]:
    """Run gunicorn on a free loopback port, and yield its URL once it answers."""
    address = f"127.0.0.1:{find_free_port()}"
    with run_process([sys.executable, "-m", "gunicorn", "--bind", address], environment, log_path):
        wait_until(lambda: _is_answering(f"http://{address}"))
        yield f"http://{address}"


@contextmanager
def run_production_worker(
    environment: dict[str, str], log_path: Path, command_prefix: Sequence[str] = ()
) -> Iterator[subprocess.Popen[bytes]]:
    """Run a worker, and yield its main process once it can start a job."""
    command = [*command_prefix, *CELERY_COMMAND, "worker"]
    with run_process(command, environment, log_path) as process:
        wait_until(lambda: "models_loaded" in log_path.read_text())
        wait_until(lambda: "worker_ready" in log_path.read_text())
        yield process


def wait_until(
    condition: Callable[[], object], timeout_sec: float = 60, interval_sec: float = 0.1
) -> None:
    deadline_sec = time.monotonic() + timeout_sec
    while not condition():
        if time.monotonic() > deadline_sec:
            raise TimeoutError(f"the condition did not hold within {timeout_sec=}")
        time.sleep(interval_sec)


def _is_answering(url: str) -> bool:
    try:
        requests.head(url, timeout=60)
    except requests.ConnectionError:
        return False
    return True
