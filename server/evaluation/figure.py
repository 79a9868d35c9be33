"""One row of the accuracy table."""

from collections.abc import Iterable
from dataclasses import dataclass
from typing import NamedTuple


class Case(NamedTuple):
    description: str
    has_passed: bool


@dataclass(frozen=True)
class Figure:
    name: str
    result: str
    target: str
    is_met: bool | None
    """None if the figure has no target, or no case."""
    failures: tuple[str, ...] = ()


def count_cases(name: str, cases: Iterable[Case], min_share: float) -> Figure:
    """Return the share of cases that passed, against a target of min_share."""
    case_list = list(cases)
    target = "all" if min_share == 1 else f"at least {min_share:.0%}"
    if not case_list:
        return Figure(name, "no cases", target, is_met=None)
    failures = tuple(case.description for case in case_list if not case.has_passed)
    passed_count = len(case_list) - len(failures)
    share = passed_count / len(case_list)
    result = f"{passed_count}/{len(case_list)} ({share:.0%})"
    return Figure(name, result, target, share >= min_share, failures)
