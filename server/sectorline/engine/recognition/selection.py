"""Chooses the throw to analyse when a clip holds practice swings or several throws."""

from collections.abc import Iterator, Sequence

import numpy as np

from sectorline.engine.recognition.alignment import match_template
from sectorline.engine.recognition.match import Match
from sectorline.engine.recognition.verification import DELIVERY_SEC, is_convincing

MIN_EVIDENCE_SHARE = 0.55
"""Of the best match. The throws of one clip are filmed alike, so they match about equally well."""
SAME_RELEASE_SEC = 0.5
MIN_PAUSE_SEC = 2.0
"""Real time. Taking another implement takes longer, so a shorter pause follows no release."""


def select_throw(matches: Sequence[Match]) -> Match:
    """Return the fastest release. matches are convincing, and each is the best of its template."""
    min_evidence = MIN_EVIDENCE_SHARE * max(match.evidence for match in matches)
    candidates = [
        candidate for match in matches for candidate in _iterate_repeats(match, min_evidence)
    ]
    candidates.sort(key=lambda candidate: -candidate.evidence)
    swings: list[Match] = []
    for candidate in candidates:
        if all(abs(_compute_interval_sec(swing, candidate)) > SAME_RELEASE_SEC for swing in swings):
            swings.append(candidate)
    throws = [
        swing for swing in swings if not any(_is_preliminary(swing, other) for other in swings)
    ]
    return max(throws, key=lambda throw: throw.measure_tempo(*DELIVERY_SEC))


def _iterate_repeats(
    match: Match | None, min_evidence: float, start_sec: float = -np.inf, end_sec: float = np.inf
) -> Iterator[Match]:
    """Yield match, and the other convincing matches of its template from start_sec to end_sec."""
    if match is None or match.evidence < min_evidence or not is_convincing(match):
        return
    yield match
    for range_sec in ((start_sec, match.step_times_sec[0]), (match.step_times_sec[-1], end_sec)):
        repeat = match_template(match.posture, match.full_template, *range_sec)
        yield from _iterate_repeats(repeat, min_evidence, *range_sec)


def _compute_interval_sec(first: Match, second: Match) -> float:
    return (second.release_sec - first.release_sec) * first.playback_speed


def _is_preliminary(swing: Match, other: Match) -> bool:
    pause_sec = (other.step_times_sec[0] - swing.release_sec) * other.playback_speed
    return other.release_sec > swing.release_sec and bool(pause_sec < MIN_PAUSE_SEC)
