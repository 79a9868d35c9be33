"""Reads the labels.csv of a directory of real clips."""

import csv
from pathlib import Path
from typing import Literal

from pydantic import BaseModel

from sectorline.engine.enums import Handedness, ShotStyle, ThrowEvent, ThrowType

LABELS_FILE_NAME = "labels.csv"


class ClipLabel(BaseModel):
    """One row. An empty cell takes its default; the event "none" marks a non-throw."""

    file: str
    event: ThrowEvent | None = None
    shot_style: ShotStyle = ShotStyle.GLIDE
    handedness: Handedness = Handedness.RIGHT
    throw_type: ThrowType | None = None
    camera_view: str | None = None
    is_slow_motion: bool = False
    release_sec: float | None = None
    release_uncertainty_sec: float = 0.0
    hip_x: float | None = None
    hip_y: float | None = None
    """The thrower's hips at release_sec, as fractions of the frame."""
    athlete_height_px: float | None = None
    front_knee_at_release: Literal["straight", "bent"] | None = None
    skill_level: Literal["novice", "trained"] | None = None


def read_labels(directory: Path) -> list[ClipLabel]:
    with (directory / LABELS_FILE_NAME).open(newline="", encoding="utf-8-sig") as labels_file:
        return [
            ClipLabel.model_validate(
                {column: cell for column, cell in row.items() if cell not in ("", "none")}
            )
            for row in csv.DictReader(labels_file)
        ]
