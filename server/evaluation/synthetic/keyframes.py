"""The format of the keyframe files in data/, and their interpolation."""

import tomllib
from functools import cache
from pathlib import Path

import numpy as np
from pydantic import BaseModel, ConfigDict
from scipy.interpolate import PchipInterpolator

from sectorline.engine.pose.sequence import FloatArray

DATA_DIRECTORY = Path(__file__).parent / "data"

FOOT_COLUMNS = ("x_m", "y_m", "z_m", "azimuth_deg", "heel_lift_deg")
HAND_COLUMNS = ("azimuth_deg", "elevation_deg", "distance_m", "elbow_lift_deg")
COLUMNS_BY_TRACK = {
    "pelvis": ("x_m", "y_m", "z_m", "azimuth_deg"),
    "trunk": ("azimuth_deg", "forward_tilt_deg", "right_tilt_deg", "head_turn_deg"),
    "left_foot": FOOT_COLUMNS,
    "right_foot": FOOT_COLUMNS,
    "left_hand": HAND_COLUMNS,
    "right_hand": HAND_COLUMNS,
    "implement": ("azimuth_deg", "elevation_deg"),
}

Keyframes = list[list[float]]
"""Rows in time order. Each holds a time in seconds, then one value for each column."""

Tracks = dict[str, Keyframes]

Channels = dict[str, FloatArray]
"""Sampled values by channel name, which is a track and a column, such as "pelvis.y_m"."""


class Fault(BaseModel):
    """The change of movement that takes one check to about its fault value."""

    model_config = ConfigDict(extra="forbid", frozen=True)

    offsets: dict[str, Keyframes] = {}
    """Values that are added to a channel."""
    stretches: list[tuple[float, float, float]] = []
    """start_sec, end_sec and the factor by which that interval's duration is multiplied."""


class KeyframeFile(BaseModel):
    """One right-handed throw."""

    model_config = ConfigDict(extra="forbid", frozen=True)

    key_moments_sec: dict[str, float]
    tracks: Tracks
    faults: dict[str, Fault] = {}


@cache
def load_keyframe_file(name: str) -> KeyframeFile:
    content = tomllib.loads((DATA_DIRECTORY / f"{name}.toml").read_text())
    return KeyframeFile.model_validate(content)


def interpolate_keyframes(keyframes: Keyframes, times_sec: FloatArray) -> FloatArray:
    """Return shape (columns, samples). The first and last rows hold outside their time range.

    The interpolation is monotone, so a value is constant between two equal keyframes.
    """
    rows = np.array(keyframes)
    interpolator = PchipInterpolator(rows[:, 0], rows[:, 1:])
    return np.asarray(interpolator(times_sec.clip(rows[0, 0], rows[-1, 0])), dtype=np.float64).T


def sample_channels(tracks: Tracks, times_sec: FloatArray) -> Channels:
    return {
        f"{track_name}.{column}": values
        for track_name, keyframes in tracks.items()
        for column, values in zip(
            COLUMNS_BY_TRACK[track_name], interpolate_keyframes(keyframes, times_sec), strict=True
        )
    }


def get_end_sec(tracks: Tracks) -> float:
    return max(keyframes[-1][0] for keyframes in tracks.values())
