"""Builds the motion of a throw, with or without planted faults."""

from collections.abc import Mapping

import numpy as np
from scipy.ndimage import gaussian_filter1d

from evaluation.synthetic.geometry import compute_direction
from evaluation.synthetic.keyframes import (
    Channels,
    Fault,
    get_end_sec,
    interpolate_keyframes,
    load_keyframe_file,
    sample_channels,
)
from evaluation.synthetic.motion import BodyMotion, Technique, convert_to_left_handed
from evaluation.synthetic.skeleton import solve_skeleton
from evaluation.synthetic.walking import (
    STEP_LENGTH_M,
    add_walk_in_and_out,
    create_stance,
    create_walk_tracks,
)
from sectorline.engine.enums import Handedness
from sectorline.engine.pose.sequence import FloatArray

SAMPLE_RATE_HZ = 200
TEMPO_SMOOTHING_SEC = 0.015
WALK_IN_SHARE = 0.6
"""The share of a long clip's extra time that precedes the throw."""


def list_fault_keys(technique: Technique) -> list[str]:
    return list(load_keyframe_file(technique).faults)


def create_throw(
    technique: Technique,
    faults: Mapping[str, float] | None = None,
    *,
    handedness: Handedness = Handedness.RIGHT,
    is_standing: bool = False,
    duration_sec: float | None = None,
) -> BodyMotion:
    """Return a throw that is technically good apart from faults.

    faults maps a fix key to a severity: 0 changes nothing and 1 is about the fault value.
    duration_sec lengthens the motion with a walk in, a wait and a walk out.
    """
    file = load_keyframe_file(f"{technique.event}_standing" if is_standing else technique)
    planted_faults = [(file.faults[key], severity) for key, severity in (faults or {}).items()]

    throw_end_sec = get_end_sec(file.tracks)
    extra_sec = 0.0 if duration_sec is None else duration_sec - throw_end_sec
    if extra_sec < 0:
        raise ValueError(f"{duration_sec=} is shorter than the throw's {throw_end_sec} s")
    before_sec, after_sec = WALK_IN_SHARE * extra_sec, (1 - WALK_IN_SHARE) * extra_sec
    keyframe_times_sec = _create_sample_times(-before_sec, throw_end_sec + after_sec)
    tracks = add_walk_in_and_out(file.tracks, before_sec, after_sec)

    channels = sample_channels(tracks, keyframe_times_sec)
    for fault, severity in planted_faults:
        for name, keyframes in fault.offsets.items():
            channels[name] += severity * interpolate_keyframes(keyframes, keyframe_times_sec)[0]

    times_sec = _stretch_times(keyframe_times_sec, planted_faults)
    key_moments_sec = {
        name: float(np.interp(time_sec, keyframe_times_sec, times_sec))
        for name, time_sec in file.key_moments_sec.items()
    }
    motion = _solve_motion(technique, times_sec, channels, key_moments_sec)
    return convert_to_left_handed(motion) if handedness is Handedness.LEFT else motion


def create_walk(step_count: int = 8) -> BodyMotion:
    """Return a person who walks through the discus circle and throws nothing."""
    half_distance_m = (step_count - 1) * STEP_LENGTH_M / 2
    start, end = create_stance(-half_distance_m, 180.0), create_stance(half_distance_m, 180.0)
    tracks = create_walk_tracks(start, end, 180.0, step_count)
    times_sec = _create_sample_times(0.0, get_end_sec(tracks))
    return _solve_motion(Technique.DISCUS, times_sec, sample_channels(tracks, times_sec), {})


def _create_sample_times(start_sec: float, end_sec: float) -> FloatArray:
    return np.linspace(start_sec, end_sec, round((end_sec - start_sec) * SAMPLE_RATE_HZ) + 1)


def _stretch_times(times_sec: FloatArray, faults: list[tuple[Fault, float]]) -> FloatArray:
    """Return the clip time, from 0, of each keyframe time in times_sec."""
    factors = np.ones(len(times_sec))
    for fault, severity in faults:
        for start_sec, end_sec, factor in fault.stretches:
            factors[(times_sec > start_sec) & (times_sec <= end_sec)] *= factor**severity
    smooth_factors = gaussian_filter1d(factors, TEMPO_SMOOTHING_SEC * SAMPLE_RATE_HZ)
    return np.cumsum(np.diff(times_sec, prepend=times_sec[0]) * smooth_factors)


def _solve_motion(
    technique: Technique,
    times_sec: FloatArray,
    channels: Channels,
    key_moments_sec: dict[str, float],
) -> BodyMotion:
    zeros = np.zeros(len(times_sec))
    implement_axes = compute_direction(
        channels.get("implement.azimuth_deg", zeros), channels.get("implement.elevation_deg", zeros)
    )
    return BodyMotion(
        technique, times_sec, solve_skeleton(channels), implement_axes, key_moments_sec
    )
