"""Stores a clip's poses, so that a re-analysis needs no inference."""

from dataclasses import asdict
from pathlib import Path

import numpy as np

from sectorline.engine.pose.sequence import PoseSequence

EXTRACTOR_VERSION = 5
"""Increment it whenever PoseExtractor's output changes."""


def save_poses(poses: PoseSequence, path: Path) -> None:
    """Create path by a rename, so that a job that times out leaves no partial file."""
    fields = {name: value for name, value in asdict(poses).items() if value is not None}
    partial_path = path.with_suffix(".partial")
    with partial_path.open("wb") as file:
        np.savez_compressed(file, allow_pickle=False, extractor_version=EXTRACTOR_VERSION, **fields)
    partial_path.replace(path)


def load_poses(path: Path) -> PoseSequence | None:
    """Return None if path is absent or was written by another EXTRACTOR_VERSION."""
    if not path.exists():
        return None
    with np.load(path, allow_pickle=False) as archive:
        fields = {name: array if array.ndim else array.item() for name, array in archive.items()}
    if fields.pop("extractor_version") != EXTRACTOR_VERSION:
        return None
    return PoseSequence(**fields)
