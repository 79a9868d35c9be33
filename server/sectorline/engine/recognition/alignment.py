"""Finds the time, direction and playback speed at which a template fits a clip best."""

import math
from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

from sectorline.engine.pose.sequence import FloatArray
from sectorline.engine.recognition.evidence import EvidenceArray, compute_evidence
from sectorline.engine.recognition.framing import MIN_SAMPLE_COUNT
from sectorline.engine.recognition.match import Match
from sectorline.engine.recognition.posture import Posture
from sectorline.engine.recognition.templates import Template
from sectorline.engine.recognition.time_warping import STRETCH_FACTORS, Warping, warp_steps

THROW_YAWS_RAD = np.radians(np.arange(0.0, 360.0, 20.0))
PLAYBACK_SPEEDS = (1.0, 0.6, 0.35, 0.2, 0.11)
SLOW_MOTION_COST = 2.0
"""The evidence lost for each e-fold slowing. Most clips play in real time."""
CELL_RATE_HZ = 60.0
"""Grid cells for each second of the athlete's time."""
DENSE_INTERVAL_SEC = 0.05
"""Real time. Sparser samples serve several steps each, so their evidence is discounted."""
AVERAGING_EVIDENCE = 3.0
"""An alignment with this much less evidence than the best has 1/e of its weight in the averages."""
AVERAGING_CELL_COUNT = 9
AVERAGING_ANGLE_RAD = np.radians(70.0)
"""Beyond these distances an alignment is another reading of the clip, and is not averaged in."""


@dataclass(frozen=True)
class _Alignment:
    grid_sec: FloatArray
    totals: EvidenceArray
    """Shape (cells, directions): the evidence of the best path whose release is there."""
    lead_up: Warping
    follow_through: Warping
    """It runs backwards in time, from the end of the template to the release."""


def match_template(
    posture: Posture, template: Template, start_sec: float = -np.inf, end_sec: float = np.inf
) -> Match | None:
    """Return the best match from start_sec to end_sec, or None if the required steps do not fit."""
    samples = np.flatnonzero((posture.times_sec > start_sec) & (posture.times_sec < end_sec))
    if len(samples) < MIN_SAMPLE_COUNT:
        return None
    evidence = compute_evidence(posture, template, THROW_YAWS_RAD)
    alignment = _align_steps(posture.times_sec[samples], evidence[:, samples], template)
    if np.isneginf(alignment.totals.max()):
        return None

    cell, direction_index = divmod(int(alignment.totals.argmax()), len(THROW_YAWS_RAD))
    last_cell = len(alignment.grid_sec) - 1
    earlier_cells = alignment.lead_up.trace_cells(cell, direction_index)[::-1]
    reversed_cells = alignment.follow_through.trace_cells(last_cell - cell, direction_index)[1:]
    times_sec = alignment.grid_sec[earlier_cells + [last_cell - index for index in reversed_cells]]
    sample_indices = np.abs(times_sec[:, None] - posture.times_sec).argmin(axis=1)
    release_sec, throw_yaw_deg = _average_near_best(alignment, cell, direction_index)
    return Match(
        full_template=template,
        posture=posture,
        evidence=float(alignment.totals.max()),
        release_sec=release_sec,
        throw_yaw_deg=throw_yaw_deg,
        step_times_sec=times_sec,
        sample_indices=sample_indices,
        pair_evidence=evidence[-len(times_sec) :, sample_indices, direction_index],
    )


def _align_steps(
    times_sec: FloatArray, sample_evidence: EvidenceArray, template: Template
) -> _Alignment:
    grid_sec, speeds = _build_grid(times_sec, template)
    evidence = _resample_evidence(sample_evidence, times_sec, grid_sec, speeds)
    evidence[:, np.isinf(grid_sec)] = -np.inf

    release = template.release_step
    step_lengths_cells = np.diff(template.times_sec) * CELL_RATE_HZ
    lead_up = warp_steps(
        evidence[: release + 1], step_lengths_cells[:release], template.optional_step_count
    )
    # Both paths end in the release step, and lead_up has counted it.
    evidence[release] = 0
    follow_through = warp_steps(evidence[release:][::-1, ::-1], step_lengths_cells[release:][::-1])
    totals = lead_up.totals[-1] + follow_through.totals[-1][::-1]
    totals += SLOW_MOTION_COST * np.log(speeds, dtype=np.float32)[:, None]
    totals[grid_sec > times_sec[-1]] = -np.inf
    return _Alignment(grid_sec, totals, lead_up, follow_through)


def _build_grid(times_sec: FloatArray, template: Template) -> tuple[FloatArray, FloatArray]:
    """Return the clip time and playback speed of each cell, so that one pass tries every speed.

    The grids of the speeds lie end to end, parted by more infinite cells than a step can cross.
    """
    longest_step_cells = np.diff(template.times_sec).max() * CELL_RATE_HZ * STRETCH_FACTORS.max()
    separator = np.full(math.ceil(longest_step_cells), np.inf)
    grids_sec = []
    for speed in PLAYBACK_SPEEDS:
        # The follow-through may lie past the end of the track, where there is no evidence.
        end_sec = times_sec[-1] + template.times_sec[-1] / speed
        grid_sec = np.arange(times_sec[0], end_sec, 1 / (CELL_RATE_HZ * speed))
        grids_sec.append(np.concatenate([grid_sec, separator]))
    return np.concatenate(grids_sec), np.repeat(PLAYBACK_SPEEDS, [len(grid) for grid in grids_sec])


def _resample_evidence(
    evidence: EvidenceArray, times_sec: FloatArray, grid_sec: FloatArray, speeds: FloatArray
) -> EvidenceArray:
    positions = np.interp(grid_sec, times_sec, np.arange(len(times_sec)))
    lower = np.minimum(positions.astype(int), len(times_sec) - 2)
    density = np.minimum(DENSE_INTERVAL_SEC / (np.diff(times_sec)[lower] * speeds), 1.0)
    weights = np.sqrt(density) * (grid_sec <= times_sec[-1])
    upper_weights = weights * (positions - lower)

    def weigh_samples(indices: NDArray[np.int_], cell_weights: FloatArray) -> EvidenceArray:
        values = evidence.take(indices, axis=1)
        # Broadcasting along the short last axis would take several times as long.
        values *= cell_weights.astype(np.float32)[:, None].repeat(values.shape[2], axis=1)
        return values

    return weigh_samples(lower, weights - upper_weights) + weigh_samples(lower + 1, upper_weights)


def _average_near_best(
    alignment: _Alignment, cell: int, direction_index: int
) -> tuple[float, float]:
    """Return release_sec and throw_yaw_deg. Averages move less with noise than the best does."""
    cells = slice(max(cell - AVERAGING_CELL_COUNT, 0), cell + AVERAGING_CELL_COUNT + 1)
    yaw_offsets_rad = THROW_YAWS_RAD - THROW_YAWS_RAD[direction_index]
    weights = np.exp((alignment.totals[cells] - alignment.totals.max()) / AVERAGING_EVIDENCE)
    weights *= np.cos(yaw_offsets_rad) > np.cos(AVERAGING_ANGLE_RAD)
    # A separator cell has no weight, but infinity times 0 is NaN.
    times_sec = np.nan_to_num(alignment.grid_sec[cells], posinf=0)
    release_sec = np.average(times_sec, weights=weights.sum(axis=1))
    direction = weights.sum(axis=0) @ np.exp(1j * THROW_YAWS_RAD)
    return float(release_sec), float(np.angle(direction, deg=True) % 360)
