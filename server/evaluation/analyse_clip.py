"""Runs the real cut and engine on one file, with no database, and prints the report as JSON."""

from pathlib import Path
from tempfile import TemporaryDirectory

import click

from evaluation.contact_sheet import encode_contact_sheet
from evaluation.options import model_directory_option
from sectorline.engine.enums import (
    FOCUS_AREAS_BY_EVENT,
    OVERALL_FOCUS_AREA,
    Handedness,
    ShotStyle,
    ThrowEvent,
)
from sectorline.engine.interface import AnalysisRequest
from sectorline.engine.pose_engine import analyse_poses
from sectorline.engine.pose_extractor import PoseExtractor
from sectorline.media.cut import cut_clip
from sectorline.media.errors import UnusableVideoError

CONTACT_SHEET_SUFFIXES = (".jpg", ".jpeg", ".png")


class UnusableFileError(click.ClickException):
    exit_code = 2


@click.command()
@click.argument("source_path", metavar="CLIP", type=click.Path(path_type=Path))
@click.option("--event", required=True, type=click.Choice(ThrowEvent, case_sensitive=False))
@click.option("--handedness", required=True, type=click.Choice(Handedness, case_sensitive=False))
@click.option(
    "--shot-style",
    type=click.Choice(ShotStyle, case_sensitive=False),
    help="Shot put only. Without it, the style is recognised from the movement.",
)
@click.option("--focus", "focus_values", multiple=True, help="Focus areas, separated by commas.")
@click.option(
    "--contact-sheet",
    "contact_sheet_path",
    type=click.Path(dir_okay=False, path_type=Path),
    help="Also draw the skeleton on the key frames, in this JPEG or PNG file.",
)
@model_directory_option
def analyse_clip(
    source_path: Path,
    event: ThrowEvent,
    handedness: Handedness,
    shot_style: ShotStyle | None,
    focus_values: tuple[str, ...],
    contact_sheet_path: Path | None,
    model_directory: Path,
) -> None:
    """Print the report of CLIP. Exit with 0 for either verdict, and 2 for an unusable file."""
    focus_areas = parse_focus_areas(focus_values, event)
    if contact_sheet_path and contact_sheet_path.suffix.lower() not in CONTACT_SHEET_SUFFIXES:
        raise click.BadParameter(
            f"{contact_sheet_path} must end in one of {CONTACT_SHEET_SUFFIXES}",
            param_hint="--contact-sheet",
        )
    if not source_path.is_file():
        raise UnusableFileError(f"{source_path} is not a file")

    with TemporaryDirectory() as working_directory:
        clip_path = Path(working_directory) / "clip.mp4"
        try:
            cut_clip(source_path, clip_path)
        except UnusableVideoError as error:
            raise UnusableFileError(f"{source_path}: {error.error_code}: {error}") from error

        poses = PoseExtractor(model_directory).extract_poses(clip_path)
        request = AnalysisRequest(clip_path, event, handedness, shot_style, focus_areas)
        report = analyse_poses(poses, request)
        if contact_sheet_path:
            contact_sheet_path.parent.mkdir(parents=True, exist_ok=True)
            contact_sheet_path.write_bytes(
                encode_contact_sheet(clip_path, poses, report, contact_sheet_path.suffix)
            )
    click.echo(report.model_dump_json())


def parse_focus_areas(focus_values: tuple[str, ...], event: ThrowEvent) -> tuple[str, ...]:
    """Accept "Power position" and "power-position" for power_position."""
    focus_areas = tuple(
        "_".join(name.lower().replace("-", " ").split())
        for focus_value in focus_values
        for name in focus_value.split(",")
    )
    for focus_area in focus_areas:
        if focus_area not in FOCUS_AREAS_BY_EVENT[event]:
            raise click.BadParameter(
                f"{focus_area!r} is not one of {', '.join(FOCUS_AREAS_BY_EVENT[event])}",
                param_hint="--focus",
            )
    return focus_areas or (OVERALL_FOCUS_AREA,)


if __name__ == "__main__":
    analyse_clip()
