"""Loads the catalogue and finds its checks and drills."""

from functools import cache
from pathlib import Path
from typing import Self

import yaml
from pydantic import model_validator

from sectorline.engine.catalogue.definitions import (
    CatalogueModel,
    Check,
    DrillDefinition,
    DrillLevel,
)
from sectorline.engine.enums import ShotStyle, ThrowEvent

CATALOGUE_DIRECTORY = Path(__file__).parent
MIN_DRILLS_PER_FAULT = 3
"""One more than a report shows, so that rotation has a drill to bring in."""


class EventCatalogue(CatalogueModel):
    checks: tuple[Check, ...]
    drills: dict[str, DrillDefinition]

    @model_validator(mode="after")
    def validate_drill_references(self) -> Self:
        for check in self.checks:
            for fault in check.faults:
                slugs = set(fault.drills)
                if len(slugs) < MIN_DRILLS_PER_FAULT or not slugs <= self.drills.keys():
                    raise ValueError(
                        f"{slugs=} of key={check.key} must name {MIN_DRILLS_PER_FAULT} known drills"
                    )
                if {self.drills[slug].level for slug in slugs} != set(DrillLevel):
                    raise ValueError(f"{slugs=} of key={check.key} must cover every level")
        return self


@cache
def load_catalogue(event: ThrowEvent) -> EventCatalogue:
    return EventCatalogue.model_validate(
        {
            name: yaml.safe_load((CATALOGUE_DIRECTORY / name / f"{event}.yaml").read_bytes())
            for name in EventCatalogue.model_fields
        }
    )


def list_checks(event: ThrowEvent, shot_style: ShotStyle | None = None) -> list[Check]:
    """Return the checks that apply to one technique, in the order of its phases."""
    checks = load_catalogue(event).checks
    return [check for check in checks if check.shot_style in (None, shot_style)]


def find_check(fix_key: str) -> Check | None:
    """Return the check with fix_key, or None if the catalogue has none."""
    checks = (check for event in ThrowEvent for check in load_catalogue(event).checks)
    return next((check for check in checks if check.key == fix_key), None)
