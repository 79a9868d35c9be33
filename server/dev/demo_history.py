"""The demo account's throws. Their dates, distances and notes are made up."""

from dataclasses import dataclass

from sectorline.engine.enums import ShotStyle, ThrowEvent


@dataclass(frozen=True)
class SampleClip:
    file_name: str
    event: ThrowEvent
    implement_weight_kg: float
    shot_style: ShotStyle | None = None


@dataclass(frozen=True)
class DemoThrow:
    days_ago: int
    clip: SampleClip
    distance_m: float
    athlete_label: str | None = None
    note: str | None = None


EARLY_DISCUS = SampleClip("discus-week-1.mp4", ThrowEvent.DISCUS, 1.75)
MIDDLE_DISCUS = SampleClip("discus-week-2.mp4", ThrowEvent.DISCUS, 1.75)
LATE_DISCUS = SampleClip("discus-week-3.mp4", ThrowEvent.DISCUS, 1.75)
GLIDE = SampleClip("shot-glide.mp4", ThrowEvent.SHOT, 6, ShotStyle.GLIDE)
HAMMER = SampleClip("hammer.mp4", ThrowEvent.HAMMER, 4)
JAVELIN = SampleClip("javelin.mp4", ThrowEvent.JAVELIN, 0.7)

TRACKING_START_DAYS_AGO = 39

DEMO_THROWS = (
    DemoThrow(40, EARLY_DISCUS, 38.45, note="First practice of the season."),
    DemoThrow(40, EARLY_DISCUS, 39.1),
    DemoThrow(33, EARLY_DISCUS, 38.9),
    DemoThrow(27, EARLY_DISCUS, 39.65),
    DemoThrow(23, MIDDLE_DISCUS, 41.2),
    DemoThrow(23, GLIDE, 12.84),
    DemoThrow(19, EARLY_DISCUS, 40.05, note="Wet circle."),
    DemoThrow(15, MIDDLE_DISCUS, 41.85),
    DemoThrow(12, MIDDLE_DISCUS, 42.3),
    DemoThrow(12, JAVELIN, 43.6, athlete_label="Sam"),
    DemoThrow(8, LATE_DISCUS, 43.95),
    DemoThrow(5, MIDDLE_DISCUS, 42.7),
    DemoThrow(5, GLIDE, 13.12),
    DemoThrow(2, HAMMER, 47.25, athlete_label="Priya"),
    DemoThrow(2, JAVELIN, 44.9, athlete_label="Sam"),
    DemoThrow(2, LATE_DISCUS, 44.1),
    DemoThrow(1, LATE_DISCUS, 44.8, note="Felt the hips go first."),
)
