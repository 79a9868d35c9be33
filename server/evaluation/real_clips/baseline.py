"""The committed counts that a change of the engine must not fall below."""

from collections.abc import Sequence
from pathlib import Path

from pydantic import BaseModel, TypeAdapter

from evaluation.real_clips.outcomes import ClipOutcome
from evaluation.real_clips.recognition_figures import RECOGNITION_ROWS

BASELINE_PATH = Path(__file__).with_name("baseline.json")
TOLERATED_CASE_COUNT = 1
"""Inference differs in its last digits between processors, which can tip a borderline case."""


class Count(BaseModel):
    passed_count: int
    total_count: int


_COUNTS_ADAPTER = TypeAdapter(dict[str, Count])


def count_rows(outcomes: Sequence[ClipOutcome]) -> dict[str, Count]:
    counts = {}
    for row in RECOGNITION_ROWS:
        results = [case.has_passed for case in row.iterate_cases(outcomes)]
        counts[row.name] = Count(passed_count=sum(results), total_count=len(results))
    return counts


def read_baseline() -> dict[str, Count]:
    return _COUNTS_ADAPTER.validate_json(BASELINE_PATH.read_bytes())


def write_baseline(counts: dict[str, Count]) -> None:
    BASELINE_PATH.write_bytes(_COUNTS_ADAPTER.dump_json(counts, indent=2) + b"\n")


def list_regressions(counts: dict[str, Count], baseline: dict[str, Count]) -> list[str]:
    """Compare shares, since the totals of two rows depend on how many throws are analysed."""
    return [
        f"{name}: {count.passed_count}/{count.total_count}, "
        f"baseline {baseline[name].passed_count}/{baseline[name].total_count}"
        for name, count in counts.items()
        if (count.passed_count + TOLERATED_CASE_COUNT) * baseline[name].total_count
        < baseline[name].passed_count * count.total_count
    ]
