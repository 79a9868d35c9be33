"""Assembles the data of the Progress screen."""

from sectorline.engine.scoring import SCORE_NOISE
from sectorline.progress.plateau import build_plateau
from sectorline.progress.schemas import Progress
from sectorline.progress.scope import AthleteScope
from sectorline.progress.tracked_fixes import build_tracked_fixes
from sectorline.progress.tracker import list_trackings
from sectorline.progress.trend import list_measured_throws, list_personal_bests, list_score_points


def build_progress(scope: AthleteScope) -> Progress:
    measured_throws = list_measured_throws(scope)
    return Progress(
        score_points=list_score_points(scope),
        score_noise=SCORE_NOISE,
        distance_points=measured_throws,
        personal_bests=list_personal_bests(measured_throws),
        tracked_fixes=build_tracked_fixes(scope, list_trackings(scope)),
        plateau=build_plateau(measured_throws),
    )
