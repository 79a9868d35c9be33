"""Matches the throw templates to a clip, and finds where a movement recurs in it."""

from collections.abc import Callable, Iterator
from itertools import product, starmap

import numpy as np

from sectorline.engine.enums import Handedness
from sectorline.engine.pose.sequence import PoseSequence
from sectorline.engine.recognition.alignment import match_template
from sectorline.engine.recognition.match import Match
from sectorline.engine.recognition.posture import measure_posture
from sectorline.engine.recognition.templates import load_templates


def match_throw_templates(poses: PoseSequence) -> list[Match]:
    """Return the best match of each throw template for each hand, however poor."""
    postures = [measure_posture(poses, assumed_hand) for assumed_hand in Handedness]
    templates = [template for template in load_templates() if template.event]
    return [match for match in starmap(match_template, product(postures, templates)) if match]


def iterate_occurrences(
    match: Match | None,
    is_acceptable: Callable[[Match], bool],
    start_sec: float = -np.inf,
    end_sec: float = np.inf,
) -> Iterator[Match]:
    """Yield match, and the other acceptable matches of its template from start_sec to end_sec."""
    if match is None or not is_acceptable(match):
        return
    yield match
    for range_sec in ((start_sec, match.step_times_sec[0]), (match.step_times_sec[-1], end_sec)):
        other = match_template(match.posture, match.full_template, *range_sec)
        yield from iterate_occurrences(other, is_acceptable, *range_sec)
