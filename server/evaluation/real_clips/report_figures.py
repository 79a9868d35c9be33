"""The rows of the accuracy table that judge the reports of real throws."""

import math
from collections import defaultdict
from collections.abc import Sequence
from dataclasses import replace
from itertools import product

import numpy as np

from evaluation.figure import Case, Figure, count_cases
from evaluation.real_clips.outcomes import ClipOutcome, iterate_analysed_throws
from sectorline.engine.catalogue.lookup import list_checks
from sectorline.engine.enums import CameraView, ThrowType
from sectorline.engine.report import Report, ThrowReport

MAX_MEDIAN_SCORE_CHANGE = 0.2
MAX_P90_SCORE_CHANGE = 0.5
MIN_FIRST_FIX_SHARE = 0.9
MIN_MEDIAN_COVERAGE = 0.7
MIN_KNEE_AGREEMENT = 0.8
KNEE_BOUNDARY_DEG = 152.5
"""Midway between the labels' "bent", under 145 degrees, and "straight", over 160."""


def compute_report_figures(outcomes: Sequence[ClipOutcome]) -> list[Figure]:
    return [
        compute_score_stability(outcomes),
        compute_first_fix_stability(outcomes),
        compute_check_coverage(outcomes),
        compute_knee_agreement(outcomes),
        compute_skill_order(outcomes),
    ]


def compute_score_stability(outcomes: Sequence[ClipOutcome]) -> Figure:
    """A variant that is refused counts as an infinite change."""
    name = "Score change: mirrored, re-encoded, later start"
    target = f"median at most {MAX_MEDIAN_SCORE_CHANGE}, p90 at most {MAX_P90_SCORE_CHANGE}"
    changes = {
        description: round(abs(variant.score - original.score), 1)
        if isinstance(variant, ThrowReport)
        else math.inf
        for description, original, variant in _list_variant_pairs(outcomes)
    }
    if not changes:
        return Figure(name, "no cases", target, is_met=None)
    median, p90 = np.quantile(list(changes.values()), [0.5, 0.9], method="inverted_cdf")
    return Figure(
        name,
        f"median {median}, p90 {p90} of {len(changes)}",
        target,
        is_met=bool(median <= MAX_MEDIAN_SCORE_CHANGE and p90 <= MAX_P90_SCORE_CHANGE),
        failures=tuple(
            f"{description}: {change}"
            for description, change in changes.items()
            if change > MAX_P90_SCORE_CHANGE
        ),
    )


def compute_first_fix_stability(outcomes: Sequence[ClipOutcome]) -> Figure:
    cases = []
    for description, original, variant in _list_variant_pairs(outcomes):
        first_key = original.fixes[0].fix_key
        variant_fixes = variant.fixes if isinstance(variant, ThrowReport) else []
        is_kept = any(fix.fix_key == first_key for fix in variant_fixes)
        cases.append(Case(f"{description}: {first_key}", is_kept))
    return count_cases("First fix still in the top three", cases, MIN_FIRST_FIX_SHARE)


def compute_check_coverage(outcomes: Sequence[ClipOutcome]) -> Figure:
    name = "Checks measured on full throws, of the view's"
    target = f"median at least {MIN_MEDIAN_COVERAGE:.0%}"
    shares = {}
    for label, report in iterate_analysed_throws(outcomes):
        if label.throw_type is ThrowType.FULL:
            checks = list_checks(report.event, label.shot_style)
            supported_count = sum(report.camera_view in check.views for check in checks)
            shares[label.file] = len(report.measurements) / supported_count
    if not shares:
        return Figure(name, "no cases", target, is_met=None)
    median = float(np.median(list(shares.values())))
    return Figure(
        name,
        f"median {median:.0%} of {len(shares)}",
        target,
        is_met=median >= MIN_MEDIAN_COVERAGE,
        failures=tuple(
            f"{file}: {share:.0%}" for file, share in shares.items() if share < MIN_MEDIAN_COVERAGE
        ),
    )


def compute_knee_agreement(outcomes: Sequence[ClipOutcome]) -> Figure:
    """A knee that was not measured counts as wrong, also if the throw was refused."""
    cases = []
    for outcome in outcomes:
        label = outcome.label
        if label.camera_view == CameraView.SIDE and label.front_knee_at_release:
            knee_deg = _find_front_knee_deg(outcome.report)
            is_straight = label.front_knee_at_release == "straight"
            agrees = knee_deg is not None and (knee_deg > KNEE_BOUNDARY_DEG) == is_straight
            cases.append(Case(f"{label.file}: {label.front_knee_at_release}, {knee_deg=}", agrees))
    return count_cases("Front knee agrees with its label, side view", cases, MIN_KNEE_AGREEMENT)


def compute_skill_order(outcomes: Sequence[ClipOutcome]) -> Figure:
    """Compare every trained throw with every novice throw of its event and labelled view."""
    groups = defaultdict(list)
    for label, report in iterate_analysed_throws(outcomes):
        groups[label.event, label.camera_view].append((label, report.score))
    cases = [
        Case(
            f"{first.file} {first_score}, {second.file} {second_score}", first_score > second_score
        )
        for group in groups.values()
        for (first, first_score), (second, second_score) in product(group, repeat=2)
        if (first.skill_level, second.skill_level) == ("trained", "novice")
    ]
    figure = count_cases("Trained above novice, pairs of one event and view", cases, 1.0)
    return replace(figure, target="none", is_met=None)


def _list_variant_pairs(outcomes: Sequence[ClipOutcome]) -> list[tuple[str, ThrowReport, Report]]:
    return [
        (f"{outcome.label.file} {variant}", outcome.report, variant_report)
        for outcome in outcomes
        if isinstance(outcome.report, ThrowReport)
        for variant, variant_report in outcome.variant_reports.items()
    ]


def _find_front_knee_deg(report: Report | None) -> float | None:
    if not isinstance(report, ThrowReport):
        return None
    values = {measurement.fix_key: measurement.value for measurement in report.measurements}
    return values.get(f"{report.event}.bent_block_leg")
