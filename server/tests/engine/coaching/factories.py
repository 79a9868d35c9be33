"""Builds scored checks with round limits, and reports of synthetic throws with known truth."""

from copy import deepcopy
from dataclasses import replace
from pathlib import Path

import numpy as np

from evaluation.synthetic.camera import AZIMUTH_DEG_BY_VIEW, CameraSetup
from evaluation.synthetic.projection import project_poses
from sectorline.engine.catalogue.lookup import find_check
from sectorline.engine.enums import CameraView
from sectorline.engine.events.observation import Observation
from sectorline.engine.interface import AnalysisRequest
from sectorline.engine.motion.cleaning import clean_poses
from sectorline.engine.motion.prior import create_neutral_prior
from sectorline.engine.recognition.recognised_throw import RecognisedThrow
from sectorline.engine.report import PoseFrame, PoseTrack
from sectorline.engine.report_builder import build_throw_report
from sectorline.engine.scoring import ScoredCheck

ELITE_LIMIT, SCHOOL_LIMIT, FAULT_VALUE = 170, 160, 140
NOISE = 5


def score_value(check, value, confidence=1.0):
    return ScoredCheck(check, Observation(value, time_sec=1.0, landmarks=(), confidence=confidence))


def create_scored_check(name="knee", value=FAULT_VALUE, confidence=1.0, **overrides):
    """Return a discus check that fails low and has a cause of its own, measured at value."""
    check = find_check("discus.bent_block_leg")
    fault = check.too_low.model_copy(
        update={
            "elite_limit": ELITE_LIMIT,
            "school_limit": SCHOOL_LIMIT,
            "fault_value": FAULT_VALUE,
        }
    )
    defaults = {
        "key": f"discus.{name}",
        "cause": name,
        "weight": 3,
        "noise": NOISE,
        "too_low": fault,
    }
    return score_value(check.model_copy(update=defaults | overrides), value, confidence)


def list_names(scored_checks):
    return [scored.check.key.removeprefix("discus.") for scored in scored_checks]


def create_recognised_throw(
    motion, view=CameraView.SIDE, noise_m=0.0, playback_speed=1.0, azimuth_deg=None
):
    """Return motion as perfect recognition would."""
    if azimuth_deg is None:
        azimuth_deg = AZIMUTH_DEG_BY_VIEW[view]
    poses = project_poses(motion, CameraSetup(azimuth_deg), noise_m)
    prior = replace(create_neutral_prior(len(poses.times_sec)), playback_speed=playback_speed)
    return RecognisedThrow(
        motion=clean_poses(poses, motion.handedness, prior),
        event=motion.technique.event,
        shot_style=motion.technique.shot_style,
        handedness=motion.handedness,
        release_sec=motion.key_moments_sec["release"],
        camera_view=view,
        throw_yaw_deg=180 - azimuth_deg,
    )


def trim_motion(motion, start_sec, end_sec):
    is_kept = (motion.times_sec >= start_sec) & (motion.times_sec <= end_sec)
    trimmed = motion.sample_at(motion.times_sec[is_kept])
    return replace(
        trimmed,
        times_sec=trimmed.times_sec - start_sec,
        key_moments_sec={name: sec - start_sec for name, sec in motion.key_moments_sec.items()},
    )


def hide_landmarks(throw, landmarks, samples=slice(None)):
    motion = deepcopy(throw.motion)
    motion.xy_px[samples, landmarks] = motion.world_xyz_m[samples, landmarks] = np.nan
    motion.confidence[samples, landmarks] = 0.0
    return replace(throw, motion=motion)


def create_report(throw, frame_times_sec=(), **request_fields):
    request = AnalysisRequest(
        Path(), throw.event, throw.handedness, throw.shot_style, **request_fields
    )
    frames = [PoseFrame(time_sec=time_sec, coordinates=[]) for time_sec in frame_times_sec]
    return build_throw_report(throw, request, PoseTrack(joints=[], frames=frames), "test")


def find_by_key(items, fix_key):
    return next((item for item in items if item.fix_key == fix_key), None)
