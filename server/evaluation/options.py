"""Command-line options that the evaluation commands share."""

from pathlib import Path

import click

model_directory_option = click.option(
    "--model-directory",
    envvar="POSE_MODEL_DIRECTORY",
    show_envvar=True,
    required=True,
    type=click.Path(exists=True, file_okay=False, path_type=Path),
    help="The directory that holds the pose models.",
)
