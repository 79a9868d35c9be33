"""Finds the likely throws in the sparse poses, so that only they need precise estimates.

Nothing is verified here: sparse poses show where a throw may be, but not whether it is one.
"""

from sectorline.engine.pose.sequence import FloatArray, PoseSequence
from sectorline.engine.recognition.match import Match
from sectorline.engine.recognition.matching import iterate_occurrences, match_throw_templates
from sectorline.engine.recognition.selection import is_same_release
from sectorline.engine.recognition.verification import DELIVERY_SEC, RELEASE_SEC

MIN_EVIDENCE_SHARE = 0.45
"""Of the best match's evidence."""
MIN_SCORE_SHARE = 0.55
MIN_REDUNDANT_SCORE_SHARE = 0.8
"""Of another match's score. The second applies if that match already covers this one's release."""


def locate_throws(poses: PoseSequence, pixel_motion: FloatArray) -> list[Match]:
    """pixel_motion is the changed fraction of the body in each sample of poses."""
    scored_matches = [(match, _score_match(match, pixel_motion)) for match in _list_matches(poses)]
    throws = [
        match
        for match, score in scored_matches
        if all(
            score >= _get_min_share(match, rival) * rival_score
            for rival, rival_score in scored_matches
        )
    ]
    return [throw for throw in throws if not any(_is_stretched(throw, rival) for rival in throws)]


def _list_matches(poses: PoseSequence) -> list[Match]:
    matches = match_throw_templates(poses)
    min_evidence = MIN_EVIDENCE_SHARE * max((match.evidence for match in matches), default=0)
    return [
        candidate
        for match in matches
        for candidate in iterate_occurrences(match, lambda other: other.evidence > min_evidence)
    ]


def _score_match(match: Match, pixel_motion: FloatArray) -> float:
    """A slow gesture can fit a template as well as a fast throw whose arm the search missed."""
    steps = match.select_steps(DELIVERY_SEC[0], RELEASE_SEC[1])
    return match.evidence * float(pixel_motion[match.sample_indices[steps]].mean())


def _get_min_share(match: Match, rival: Match) -> float:
    """A faster reading is never redundant: sparse samples favour one in slow motion."""
    is_covered = (
        is_same_release(rival, match)
        or rival.step_times_sec[0] <= match.release_sec <= rival.release_sec
    )
    is_redundant = is_covered and match.playback_speed <= rival.playback_speed
    return MIN_REDUNDANT_SCORE_SHARE if is_redundant else MIN_SCORE_SHARE


def _is_stretched(match: Match, rival: Match) -> bool:
    """Return whether match fits a standing throw's winds, in slow motion, to rival's turns."""
    return (
        (match.template.name, rival.template.name) == ("hammer_standing", "hammer")
        and is_same_release(rival, match)
        and match.playback_speed < rival.playback_speed
    )
