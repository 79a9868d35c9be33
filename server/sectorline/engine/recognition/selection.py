"""Chooses the throw to analyse when a clip holds practice swings or several throws."""

from collections.abc import Sequence

from sectorline.engine.recognition.match import Match
from sectorline.engine.recognition.matching import iterate_occurrences
from sectorline.engine.recognition.verification import DELIVERY_SEC, is_convincing

MIN_EVIDENCE_SHARE = 0.55
"""Of the best match. The throws of one clip are filmed alike, so they match about equally well."""
SAME_RELEASE_SEC = 0.5
MIN_PAUSE_SEC = 2.0
"""Real time. Taking another implement takes longer, so a shorter pause follows no release."""


def select_throw(matches: Sequence[Match]) -> Match:
    """Return the fastest release. matches are convincing, and each is the best of its template."""
    min_evidence = MIN_EVIDENCE_SHARE * max(match.evidence for match in matches)

    def is_throw(match: Match) -> bool:
        return match.evidence >= min_evidence and is_convincing(match)

    candidates = [
        candidate for match in matches for candidate in iterate_occurrences(match, is_throw)
    ]
    candidates.sort(key=lambda candidate: -candidate.evidence)
    swings: list[Match] = []
    for candidate in candidates:
        if not any(is_same_release(swing, candidate) for swing in swings):
            swings.append(candidate)
    throws = [
        swing for swing in swings if not any(_is_preliminary(swing, other) for other in swings)
    ]
    return max(throws, key=lambda throw: throw.measure_tempo(*DELIVERY_SEC))


def is_same_release(first: Match, second: Match) -> bool:
    return abs(second.release_sec - first.release_sec) * first.playback_speed <= SAME_RELEASE_SEC


def _is_preliminary(swing: Match, other: Match) -> bool:
    pause_sec = (other.step_times_sec[0] - swing.release_sec) * other.playback_speed
    return other.release_sec > swing.release_sec and bool(pause_sec < MIN_PAUSE_SEC)
