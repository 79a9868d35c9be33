"""Chooses the drills of a fix for one athlete."""

from collections import deque
from collections.abc import Collection

from sectorline.engine.catalogue.definitions import DrillDefinition, DrillLevel, render_text
from sectorline.engine.catalogue.lookup import load_catalogue
from sectorline.engine.enums import Handedness
from sectorline.engine.report import Drill
from sectorline.engine.scoring import ScoredCheck

DRILLS_PER_FIX = 2
MIN_BEGINNER_SEVERITY = 0.8
ROTATION_PRACTICE_DAY_COUNT = 3


def select_drills(
    scored: ScoredCheck,
    handedness: Handedness,
    practice_day_count: int,
    used_names: Collection[str] = (),
) -> list[Drill]:
    """Return drills at the fix's level, rotated by one every ROTATION_PRACTICE_DAY_COUNT days.

    practice_day_count is the number of earlier days on which the fix was reported as a fault.
    The drills in used_names, which a higher fix already has, come last.
    """
    is_severe = scored.is_failed and scored.severity >= MIN_BEGINNER_SEVERITY
    level = DrillLevel.BEGINNER if is_severe else DrillLevel.ADVANCED
    definitions_by_slug = load_catalogue(scored.check.event).drills
    definitions = [definitions_by_slug[slug] for slug in scored.fault.drills]
    queue = deque(sorted(definitions, key=lambda definition: definition.level is not level))
    queue.rotate(-(practice_day_count // ROTATION_PRACTICE_DAY_COUNT))
    unused_first = sorted(queue, key=lambda definition: definition.name in used_names)
    return [_render_drill(definition, handedness) for definition in unused_first[:DRILLS_PER_FIX]]


def _render_drill(definition: DrillDefinition, handedness: Handedness) -> Drill:
    return Drill(
        name=definition.name,
        prescription=render_text(definition.prescription, handedness),
        cues=[render_text(cue, handedness) for cue in definition.cues],
        equipment=render_text(definition.equipment, handedness),
        how_to=render_text(definition.how_to, handedness),
        safety_note=render_text(definition.safety_note, handedness),
    )
