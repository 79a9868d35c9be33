"""Writes docs/checks.md from the catalogue: `python -m dev.checks_page`."""

from pathlib import Path

from sectorline.engine.catalogue.definitions import Check, Fault, render_text, substitute_sides
from sectorline.engine.catalogue.lookup import load_catalogue
from sectorline.engine.enums import CameraView, Handedness, ThrowEvent
from sectorline.engine.measuring import METRICS
from sectorline.engine.wording import format_value

CHECKS_PAGE_PATH = Path(__file__).parents[2] / "docs" / "checks.md"
INTRODUCTION = """\
# Checks

Every check, worded for a right-handed thrower. [Scoring](scoring.md) explains the limits, the noise
and the weight. A check that can fail in both directions has a row for each.

This page is generated from `server/sectorline/engine/catalogue/`. After a change there, run
`poetry -C server run python -m dev.checks_page`.
"""
COLUMN_NAMES = (
    "Key",
    "Phase",
    "Measures",
    "Fix",
    "Elite",
    "School",
    "Fault",
    "Noise",
    "Weight",
    "Views",
)


def render_checks_page() -> str:
    return "\n".join([INTRODUCTION, *(_render_section(event) for event in ThrowEvent)])


def _render_section(event: ThrowEvent) -> str:
    checks = load_catalogue(event).checks
    rows = [
        COLUMN_NAMES,
        ("---",) * len(COLUMN_NAMES),
        *(_list_cells(check, fault) for check in checks for fault in check.faults),
    ]
    table = "".join(f"| {' | '.join(row)} |\n" for row in rows)
    return f"## {event.capitalize()}\n\n<!-- prettier-ignore -->\n{table}"


def _list_cells(check: Check, fault: Fault) -> tuple[str, ...]:
    unit_description = substitute_sides(check.unit_description, Handedness.RIGHT)
    definition = f"**{check.label}** ({unit_description}). {METRICS[check.metric].__doc__}"
    values = (fault.elite_limit, fault.school_limit, fault.fault_value, check.noise)
    return (
        f"`{check.key}`",
        check.phase,
        definition.splitlines()[0] if fault is check.faults[0] else "As above.",
        render_text(fault.title, Handedness.RIGHT),
        *(format_value(value, check.unit) for value in values),
        str(check.weight),
        "all" if set(check.views) == set(CameraView) else ", ".join(check.views),
    )


if __name__ == "__main__":
    CHECKS_PAGE_PATH.write_text(render_checks_page(), encoding="utf-8")
