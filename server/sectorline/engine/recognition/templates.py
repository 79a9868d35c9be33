"""Movement templates: the key poses of each technique, and of sports that resemble one.

A file under data/ is a table of a right-hander's key poses, in torso lengths. Times count from
the release. Yaw is the chest's direction: 0 faces the sector, and it grows anticlockwise from
above. Trunk lean and ankles are measured from the hips, as (forward, right, up) of the field.
Elbow and wrists are measured from the middle of the shoulders, as (front, right, up) of the chest.
null stands for a joint that may be anywhere.
"""

from dataclasses import dataclass, replace
from functools import cache
from pathlib import Path
from typing import NamedTuple, Self

import numpy as np
import yaml
from pydantic import BaseModel, ConfigDict

from sectorline.engine.enums import ShotStyle, ThrowEvent
from sectorline.engine.motion.smoothing import interpolate_columns
from sectorline.engine.pose.sequence import FloatArray
from sectorline.engine.recognition.posture import ARM_PARTS, LEG_PARTS, BodyPart

DATA_DIRECTORY = Path(__file__).parent / "data"
STEPS_PER_KEY_POSE = 2

Position = tuple[float, float, float] | None


class KeyPose(NamedTuple):
    time_sec: float
    yaw_deg: float
    trunk_lean: tuple[float, float]
    right_elbow: Position
    right_wrist: Position
    left_wrist: Position
    left_ankle: Position
    right_ankle: Position


class TemplateFile(BaseModel):
    model_config = ConfigDict(extra="forbid")

    event: ThrowEvent | None = None
    shot_style: ShotStyle | None = None
    required_from_sec: float
    key_poses: list[KeyPose]


@dataclass(frozen=True)
class Template:
    """A movement as a series of steps, interpolated between its key poses."""

    name: str
    event: ThrowEvent | None
    """None for a movement that is not a throw."""
    shot_style: ShotStyle | None
    required_from_sec: float
    """A match may leave out the steps before this time, as a standing throw does."""
    times_sec: FloatArray
    yaw_deg: FloatArray
    positions: dict[BodyPart, FloatArray]
    """For each body part, shape (steps, 3): forward, right and up of the field, or NaN."""

    @property
    def release_step(self) -> int:
        return int(np.abs(self.times_sec).argmin())

    @property
    def optional_step_count(self) -> int:
        return int((self.times_sec < self.required_from_sec).sum())

    def keep_last_steps(self, step_count: int) -> Self:
        return replace(
            self,
            times_sec=self.times_sec[-step_count:],
            yaw_deg=self.yaw_deg[-step_count:],
            positions={part: values[-step_count:] for part, values in self.positions.items()},
        )


@cache
def load_templates() -> tuple[Template, ...]:
    return tuple(_load_template(path) for path in sorted(DATA_DIRECTORY.glob("*.yaml")))


def _load_template(path: Path) -> Template:
    file = TemplateFile.model_validate(yaml.safe_load(path.read_text()))
    key_indices = np.arange(len(file.key_poses), dtype=float)
    step_indices = np.arange(key_indices[-1] * STEPS_PER_KEY_POSE + 1) / STEPS_PER_KEY_POSE

    def interpolate_field(name: str) -> FloatArray:
        values = [getattr(key_pose, name) for key_pose in file.key_poses]
        rows = np.vstack([np.full(3, np.nan) if value is None else value for value in values])
        return interpolate_columns(step_indices, key_indices, rows)

    yaw_deg = interpolate_field("yaw_deg")[:, 0]
    lean = interpolate_field("trunk_lean")
    positions = {BodyPart.TRUNK: np.column_stack([lean, np.sqrt(1 - (lean**2).sum(axis=1))])}
    for part in ARM_PARTS:
        positions[part] = _rotate_to_field(interpolate_field(part), yaw_deg)
    for part in LEG_PARTS:
        positions[part] = interpolate_field(part)
    return Template(
        name=path.stem,
        event=file.event,
        shot_style=file.shot_style,
        required_from_sec=file.required_from_sec,
        times_sec=interpolate_field("time_sec")[:, 0],
        yaw_deg=yaw_deg,
        positions=positions,
    )


def _rotate_to_field(chest_positions: FloatArray, yaw_deg: FloatArray) -> FloatArray:
    front, right, up = chest_positions.T
    cosine, sine = np.cos(np.radians(yaw_deg)), np.sin(np.radians(yaw_deg))
    return np.column_stack([front * cosine + right * sine, right * cosine - front * sine, up])
