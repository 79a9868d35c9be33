"""A synthetic throw as it is submitted to the engine."""

from dataclasses import dataclass
from pathlib import Path

from evaluation.synthetic.camera import AZIMUTH_DEG_BY_VIEW
from evaluation.synthetic.motion import BodyMotion, Technique
from evaluation.synthetic.throws import create_throw, list_fault_keys
from sectorline.engine.catalogue.lookup import list_checks
from sectorline.engine.enums import CameraView, Handedness
from sectorline.engine.interface import AnalysisRequest
from sectorline.engine.pose.sequence import PoseSequence
from sectorline.engine.pose_engine import analyse_poses
from sectorline.engine.report import Report


@dataclass(frozen=True)
class SyntheticCase:
    technique: Technique
    fault_keys: tuple[str, ...] = ()
    azimuth_deg: float = AZIMUTH_DEG_BY_VIEW[CameraView.SIDE]
    handedness: Handedness = Handedness.RIGHT
    is_standing: bool = False

    def __str__(self) -> str:
        name = f"standing {self.technique}" if self.is_standing else self.technique
        return " ".join([name, *self.fault_keys, f"at {self.azimuth_deg:g} degrees"])

    def create_motion(self) -> BodyMotion:
        return create_throw(
            self.technique,
            dict.fromkeys(self.fault_keys, 1.0),
            handedness=self.handedness,
            is_standing=self.is_standing,
        )


def list_single_fault_cases() -> list[SyntheticCase]:
    """Return one case for each planted fault, filmed from the first view that its check lists."""
    return [
        SyntheticCase(technique, (check.key,), AZIMUTH_DEG_BY_VIEW[check.views[0]])
        for technique in Technique
        for check in list_checks(technique.event, technique.shot_style)
        if check.key in list_fault_keys(technique)
    ]


def analyse_motion(motion: BodyMotion, poses: PoseSequence) -> Report:
    """Submit poses with the event, hand and style of the motion that they show."""
    technique = motion.technique
    request = AnalysisRequest(Path(), technique.event, motion.handedness, technique.shot_style)
    return analyse_poses(poses, request)
