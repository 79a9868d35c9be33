"""The BlazePose models of one process."""

from dataclasses import dataclass
from pathlib import Path

from sectorline.engine.pose.detector import PersonDetector
from sectorline.engine.pose.landmarker import Landmarker


@dataclass(frozen=True)
class PoseModels:
    detector: PersonDetector
    lite: Landmarker
    full: Landmarker


def load_pose_models(model_directory: Path) -> PoseModels:
    return PoseModels(
        PersonDetector(model_directory),
        Landmarker(model_directory, "lite"),
        Landmarker(model_directory, "full"),
    )
