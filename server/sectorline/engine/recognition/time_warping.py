"""Dynamic time warping of a template's steps onto an even time grid."""

from dataclasses import dataclass
from functools import cache

import numpy as np

from sectorline.engine.pose.sequence import FloatArray
from sectorline.engine.recognition.evidence import EvidenceArray

STRETCH_FACTORS = np.array([0.3, 0.5, 0.75, 1.0, 1.3, 1.8, 2.5, 3.5])
"""How much longer than in the template a step may last. The range covers a change of speed."""
STRETCH_COST = 1.5
"""The evidence that a step loses, times the squared logarithm of its stretch."""


@dataclass(frozen=True)
class Warping:
    totals: list[EvidenceArray]
    """For each step, shape (cells, directions): the most evidence of a path that ends there."""
    advance_costs: list[dict[int, float]]
    """For each step but the last, the cost of advancing by each number of cells."""
    optional_step_count: int

    def trace_cells(self, last_cell: int, direction_index: int) -> list[int]:
        """Return the cells of the best path that ends in last_cell, from its last step back."""
        cells = [last_cell]
        for step in reversed(range(len(self.advance_costs))):
            total, cell = max(
                (
                    (
                        self.totals[step][cells[-1] - advance, direction_index] - cost,
                        cells[-1] - advance,
                    )
                    for advance, cost in self.advance_costs[step].items()
                    if advance <= cells[-1]
                ),
                default=(0.0, 0),
            )
            if total <= 0 and step < self.optional_step_count:
                break
            cells.append(cell)
        return cells


def warp_steps(
    evidence: EvidenceArray, step_lengths_cells: FloatArray, optional_step_count: int = 0
) -> Warping:
    """Accumulate evidence of shape (steps, cells, directions) along every best path.

    A path may leave out any of the first optional_step_count steps that would lower its total.
    """
    totals = [evidence[0]]
    advance_costs = [_list_advance_costs(length) for length in step_lengths_cells]
    for step, costs in enumerate(advance_costs):
        best = np.full_like(totals[step], 0 if step < optional_step_count else -np.inf)
        for advance, cost in costs.items():
            np.maximum(best[advance:], totals[step][:-advance] - cost, out=best[advance:])
        totals.append(best + evidence[step + 1])
    return Warping(totals, advance_costs, optional_step_count)


@cache
def _list_advance_costs(step_length_cells: float) -> dict[int, float]:
    advances = np.maximum(np.round(step_length_cells * STRETCH_FACTORS), 1).astype(int)
    costs = STRETCH_COST * np.log(advances / step_length_cells) ** 2
    return dict(zip(advances.tolist(), costs.tolist(), strict=True))
