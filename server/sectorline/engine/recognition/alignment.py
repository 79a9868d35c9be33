from dataclasses import dataclass
import numpy as np
from sectorline.engine.recognition.evidence import compute_evidence

THROW_YAWS_DEG = np.arange(0.0, 360.0, 15.0)
SPEEDS = (1.0, 0.6, 0.35, 0.2, 0.1)
GRID_RATE_HZ = 60
STRETCH_COST = 1.5
SLOW_COST = 2.0


@dataclass(frozen=True)
class Match:
    template: object
    evidence: float
    throw_yaw_deg: float
    speed: float
    step_times_sec: object
    step_evidence: object

    @property
    def release_sec(self):
        return float(np.interp(0, self.template.times_sec, self.step_times_sec))


def match_template(poses, unit_px, template):
    evidence = compute_evidence(poses, unit_px, template, THROW_YAWS_DEG)
    evidence = np.ascontiguousarray(evidence.transpose(0, 2, 1))
    return max(
        (_align(poses.times_sec, evidence, template, s) for s in SPEEDS), key=lambda m: m.evidence
    )


def _align(times_sec, sample_evidence, template, speed):
    step = 1 / GRID_RATE_HZ / speed
    grid = np.arange(times_sec[0], times_sec[-1] + template.times_sec[-1] / speed, step)
    pos = np.interp(grid, times_sec, np.arange(len(times_sec)))
    lo = np.minimum(pos.astype(int), len(times_sec) - 2)
    share = (pos - lo).astype(np.float32)[:, None]
    seen = (np.abs(times_sec[pos.round().astype(int)] - grid) * speed <= 0.06)[:, None] & (
        grid <= times_sec[-1]
    )[:, None]
    evidence = sample_evidence[:, lo] * ((1 - share) * seen) + sample_evidence[:, lo + 1] * (
        share * seen
    )
    n = len(grid)
    totals = [evidence[0]]
    moves = []
    for k, d in enumerate(np.diff(template.times_sec) * GRID_RATE_HZ, 1):
        shifts = np.unique(
            np.maximum(1, np.round(d * np.array([0.4, 0.55, 0.75, 1, 1.3, 1.8, 2.5]))).astype(int)
        )
        costs = STRETCH_COST * np.log(shifts / d) ** 2
        best = np.full_like(
            totals[-1], 0 if template.times_sec[k] <= template.required_from_sec else -np.inf
        )
        for s, c in zip(shifts.tolist(), costs.tolist()):
            np.maximum(best[s:], totals[-1][:-s] - c, out=best[s:])
        totals.append(best + evidence[k])
        moves.append((shifts, costs))
    i, y = np.unravel_index(totals[-1].argmax(), totals[-1].shape)
    total = totals[-1][i, y]
    T = np.full(len(totals), np.nan)
    E = np.zeros(len(totals))
    for k in range(len(totals) - 1, -1, -1):
        T[k] = grid[i]
        E[k] = evidence[k, i, y]
        if k == 0:
            break
        shifts, costs = moves[k - 1]
        c = np.where(shifts <= i, totals[k - 1][np.maximum(i - shifts, 0), y] - costs, -np.inf)
        if c.max() <= (0 if template.times_sec[k] <= template.required_from_sec else -np.inf):
            break
        i -= shifts[c.argmax()]
    return Match(template, float(total + SLOW_COST * np.log(speed)), THROW_YAWS_DEG[y], speed, T, E)
