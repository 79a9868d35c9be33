"""Submits clips to a running API over HTTP, as the app does."""

from pathlib import Path
from typing import Any
from uuid import uuid4

import requests

from dev.processes import wait_until
from sectorline.config import MAX_ANALYSIS_TIMEOUT_SEC
from sectorline.media.probe import probe_video

REQUEST_TIMEOUT_SEC = 60


class ApiClient:
    def __init__(self, base_url: str, token: str) -> None:
        self._base_url = base_url
        self._session = requests.Session()
        self._session.headers["Authorization"] = f"Bearer {token}"

    def send_request(self, method: str, path: str, body: dict[str, Any] | None = None) -> Any:
        url = self._base_url + path
        response = self._session.request(method, url, json=body, timeout=REQUEST_TIMEOUT_SEC)
        response.raise_for_status()
        return response.json()

    def upload_video(self, clip_path: Path) -> str:
        """Upload the whole clip and return the id of its video."""
        video_id = str(uuid4())
        body = {
            "id": video_id,
            "sizeBytes": clip_path.stat().st_size,
            "contentType": "video/mp4",
            "trimStartSec": 0,
            "trimEndSec": probe_video(clip_path).duration_sec,
        }
        target = self.send_request("POST", "/videos", body)["uploadTarget"]
        files = {"file": clip_path.read_bytes()}
        requests.post(
            target["url"], target["fields"], files=files, timeout=REQUEST_TIMEOUT_SEC
        ).raise_for_status()
        return video_id

    def submit_discus_analysis(self, video_id: str) -> str:
        """Return the path of the new analysis."""
        body = {
            "id": str(uuid4()),
            "videoId": video_id,
            "event": "discus",
            "focusAreas": ["overall"],
        }
        self.send_request("POST", "/analyses", body)
        return f"/analyses/{body['id']}"

    def wait_for_analyses(self, paths: list[str]) -> list[dict[str, Any]]:
        """Return the analyses once the account has none pending."""
        wait_until(
            lambda: self.send_request("GET", "/me")["pendingAnalysisCount"] == 0,
            timeout_sec=MAX_ANALYSIS_TIMEOUT_SEC + REQUEST_TIMEOUT_SEC,
            interval_sec=1,
        )
        return [self.send_request("GET", path) for path in paths]

    def analyse_clips(self, clip_paths: list[Path]) -> list[dict[str, Any]]:
        """Upload the clips, submit them all at once and return their finished analyses."""
        video_ids = [self.upload_video(clip_path) for clip_path in clip_paths]
        return self.wait_for_analyses([self.submit_discus_analysis(id_) for id_ in video_ids])
