"""The boundary between the server and an analysis engine."""

from collections.abc import Mapping
from dataclasses import dataclass, field
from pathlib import Path
from typing import Protocol

from sectorline.engine.enums import OVERALL_FOCUS_AREA, Handedness, ShotStyle, ThrowEvent


@dataclass(frozen=True)
class AthleteHistory:
    """What earlier throws change in a report: filler ranks and drills, never a score."""

    tracked_fix_keys: frozenset[str] = frozenset()
    """Fixes in the athlete's tracker, active or resolved."""
    practice_day_counts: Mapping[str, int] = field(default_factory=dict)
    """For each fix key, the number of earlier days on which it was reported as a fault."""


@dataclass(frozen=True)
class AnalysisRequest:
    clip_path: Path
    """An upright H.264 clip with a constant frame rate."""
    event: ThrowEvent
    handedness: Handedness
    shot_style: ShotStyle | None = None
    focus_areas: tuple[str, ...] = (OVERALL_FOCUS_AREA,)
    athlete_history: AthleteHistory = field(default_factory=AthleteHistory)
    pose_cache_path: Path | None = None
    """A file that holds this clip's poses. It is read if current, and written otherwise."""
    user_id: str | None = None
    """The account that requested the analysis. It has no effect on a measurement."""


class AnalysisEngine(Protocol):
    def analyse_clip(self, request: AnalysisRequest) -> str:
        """Return JSON text that `sectorline.engine.report.parse_report` accepts."""
