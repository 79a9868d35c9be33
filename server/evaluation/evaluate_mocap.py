"""Prints each shot metric's error against motion capture that is rendered from three views."""

from collections import defaultdict
from pathlib import Path

import click
import numpy as np
from tabulate import tabulate

from evaluation.mocap.recordings import read_recording
from evaluation.mocap.true_values import compute_true_values
from evaluation.options import model_directory_option
from evaluation.synthetic.camera import AZIMUTH_DEG_BY_VIEW
from evaluation.synthetic.cases import analyse_motion
from evaluation.synthetic.rendered_poses import extract_rendered_poses
from sectorline.engine.catalogue.lookup import list_checks
from sectorline.engine.enums import CameraView, ShotStyle, ThrowEvent
from sectorline.engine.report import ThrowReport

RELEASE_ROW = "Release time"

Errors = dict[tuple[str, CameraView], list[float]]
"""Measured less true values, by fix key or RELEASE_ROW and by the camera's true view."""


@click.command()
@click.argument("directory", type=click.Path(exists=True, file_okay=False, path_type=Path))
@model_directory_option
def evaluate_mocap(directory: Path, model_directory: Path) -> None:
    """Print the error table for DIRECTORY, which holds one CSV file for each rotational put."""
    csv_paths = sorted(directory.glob("*.csv"))
    if not csv_paths:
        raise click.BadParameter(f"{directory} has no CSV file", param_hint="DIRECTORY")
    errors = measure_errors(csv_paths, model_directory)

    checks = list_checks(ThrowEvent.SHOT, ShotStyle.ROTATIONAL)
    rows = [[check.key, check.unit, f"{check.noise:g}"] for check in checks]
    rows.append([RELEASE_ROW, "ms", ""])
    for row in rows:
        row += [format_errors(errors[row[0], view]) for view in AZIMUTH_DEG_BY_VIEW]
    click.echo("Each cell is the root-mean-square error (mean error, throws measured).")
    click.echo(tabulate(rows, ["Check", "Unit", "Noise", *AZIMUTH_DEG_BY_VIEW], "github"))


def measure_errors(csv_paths: list[Path], model_directory: Path) -> Errors:
    errors: Errors = defaultdict(list)
    for csv_path in csv_paths:
        motion = read_recording(csv_path)
        true_values = compute_true_values(motion)
        for view, azimuth_deg in AZIMUTH_DEG_BY_VIEW.items():
            poses = extract_rendered_poses(motion, azimuth_deg, model_directory)
            report = analyse_motion(motion, poses)
            if not isinstance(report, ThrowReport):
                click.echo(f"{csv_path.name} in {view} view was refused: {report.reason}")
                continue
            release_error_sec = report.release_sec - motion.key_moments_sec["release"]
            errors[RELEASE_ROW, view].append(1000 * release_error_sec)
            for measurement in report.measurements:
                error = measurement.value - true_values[measurement.fix_key]
                errors[measurement.fix_key, view].append(error)
    return errors


def format_errors(errors: list[float]) -> str:
    if not errors:
        return "-"
    return f"{np.sqrt(np.mean(np.square(errors))):.0f} ({np.mean(errors):+.0f}, {len(errors)})"


if __name__ == "__main__":
    evaluate_mocap()
