"""The production entry points, in processes of their own."""

import json
import os
import re
import shutil
import subprocess
import sys
from contextlib import ExitStack
from unittest.mock import patch
from urllib.parse import urlsplit

import pytest
import requests
import socketio
from dotenv import dotenv_values

from dev.processes import (
    SERVER_DIRECTORY,
    build_environment,
    run_production_api,
    run_production_worker,
    wait_until,
)
from dev.settings import REPOSITORY_ROOT
from evaluation.api_client import ApiClient
from sectorline.config import S3Settings, Settings, load_settings
from sectorline.engine.pose_engine import MODEL_VERSION
from tests.factories import create_completed_analysis
from tests.support.sockets import wait_for_socket_subscription

SAMPLE_CLIP_PATH = REPOSITORY_ROOT / "dev" / "public" / "samples" / "discus.mp4"
EXAMPLE_VARIABLES = dotenv_values(SERVER_DIRECTORY / ".env.example")


def run_python(source, environment):
    command = [sys.executable, "-c", source]
    return subprocess.run(command, env=environment, capture_output=True, text=True)


def test_env_example_lists_every_setting():
    names = [*Settings.model_fields, *(f"s3_{name}" for name in S3Settings.model_fields)]

    assert EXAMPLE_VARIABLES.keys() == {name.upper() for name in names}


def test_entry_point_refuses_the_unedited_env_example():
    result = run_python("import sectorline.wsgi", EXAMPLE_VARIABLES)

    (line,) = result.stderr.splitlines()
    assert result.returncode == 1
    assert "SECRET_KEY: Field required" in line


@pytest.mark.parametrize(
    ("settings_class", "variable", "value"),
    [
        (Settings, "SECRET_KEY", "too-short"),
        (Settings, "DATABASE_URL", ""),
        (Settings, "DATABASE_URL", "mysql://user:password@localhost/sectorline"),
        (Settings, "UPLOAD_RATE_LIMIT", "plenty"),
        (S3Settings, "S3_SECRET_ACCESS_KEY", ""),
    ],
)
def test_missing_or_invalid_setting_is_named(
    settings, unreachable_s3_settings, settings_class, variable, value
):
    environment = build_environment(settings, unreachable_s3_settings) | {variable: value}

    with patch.dict(os.environ, environment), pytest.raises(SystemExit, match=variable):
        load_settings(settings_class)


def test_api_loads_no_model_and_no_development_code(settings, unreachable_s3_settings):
    environment = build_environment(settings, unreachable_s3_settings)

    result = run_python("import sys, sectorline.wsgi; print(*sys.modules)", environment)

    module_names = set(result.stdout.split())
    assert "sectorline.app" in module_names
    assert not module_names & {"sectorline.engine.pose_engine", "dev", "evaluation"}


def test_api_excludes_its_modules_from_garbage_collection(settings, unreachable_s3_settings):
    environment = build_environment(settings, unreachable_s3_settings)

    result = run_python("import gc, sectorline.wsgi; print(len(gc.get_objects()))", environment)

    assert int(result.stdout) < 1000


def test_logs_are_json_without_code_token_address_or_signed_url(
    inbox, settings, tmp_path, unreachable_s3_settings, user
):
    create_completed_analysis(user, athlete_label="Sam")
    environment = build_environment(settings, unreachable_s3_settings) | {"LOG_FORMAT": "json"}
    log_path = tmp_path / "api.log"

    with run_production_api(environment, log_path) as url:
        requests.post(f"{url}/auth/code", json={"email": user.email})
        verification = {"email": user.email, "code": inbox.get_latest_code()}
        token = requests.post(f"{url}/auth/verify", json=verification).json()["token"]
        with socketio.SimpleClient() as socket:
            socket.connect(url, auth={"token": token}, transports=["websocket"])
        page = ApiClient(url, token).send_request("GET", "/analyses?label=Sam")

    log_text = log_path.read_text()
    signature = page["items"][0]["thumbnailUrl"].rpartition("Signature=")[2]
    assert json.loads(log_text.splitlines()[-1])["path"] == "/analyses"
    for private_text in [*verification.values(), token, signature, "Sam"]:
        assert private_text not in log_text


def test_two_workers_complete_real_analyses_on_s3(client, s3_settings, settings, tmp_path):
    environment = build_environment(settings, s3_settings)
    worker_log_paths = [tmp_path / "worker-1.log", tmp_path / "worker-2.log"]
    with ExitStack() as processes:
        api_url = processes.enter_context(run_production_api(environment, tmp_path / "api.log"))
        for log_path in worker_log_paths:
            processes.enter_context(run_production_worker(environment, log_path))
        socket = processes.enter_context(socketio.SimpleClient(reconnection=False))
        socket.connect(api_url, auth={"token": client.token}, transports=["websocket"])
        wait_for_socket_subscription(settings)

        analyses = ApiClient(api_url, client.token).analyse_clips([SAMPLE_CLIP_PATH] * 2)

        pushed_statuses = [socket.receive(timeout=10)[1]["status"] for _ in range(6)]
        wait_until(
            lambda: all("analysis_finished" in path.read_text() for path in worker_log_paths)
        )

    first_result, second_result = (analysis["result"] for analysis in analyses)
    assert pushed_statuses.count("complete") == 2
    assert first_result["modelVersion"] == MODEL_VERSION
    assert first_result["measurements"] == second_result["measurements"]
    assert requests.get(first_result["clip"]["url"]).headers["Content-Type"] == "video/mp4"


@pytest.mark.skipif(not shutil.which("strace"), reason="strace is not installed")
def test_worker_contacts_only_its_own_services(client, s3_settings, settings, tmp_path):
    environment = build_environment(settings, s3_settings)
    trace_path = tmp_path / "trace.log"
    strace = ["strace", "-f", "--seccomp-bpf", "--trace=connect,sendto", f"--output={trace_path}"]
    with (
        run_production_api(environment, tmp_path / "api.log") as api_url,
        run_production_worker(environment, tmp_path / "worker.log", strace),
    ):
        (analysis,) = ApiClient(api_url, client.token).analyse_clips([SAMPLE_CLIP_PATH])

    contacted_ports = set(map(int, re.findall(r"port=htons\((\d+)\)", trace_path.read_text())))
    database_port = urlsplit(settings.database_url).port or 5432
    assert analysis["status"] == "complete"
    assert contacted_ports - {database_port} == {
        urlsplit(settings.redis_url).port,
        urlsplit(s3_settings.endpoint_url).port,
    }
