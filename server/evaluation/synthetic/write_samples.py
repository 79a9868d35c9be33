"""Writes the sample clips: python -m evaluation.synthetic.write_samples DIRECTORY"""

from pathlib import Path

import click

from evaluation.synthetic.camera import CameraSetup, create_cameras
from evaluation.synthetic.motion import Technique
from evaluation.synthetic.rendering.background import render_background
from evaluation.synthetic.throws import create_throw
from evaluation.synthetic.video import encode_video, write_video
from sectorline.engine.enums import ThrowEvent

SAMPLE_CAMERA = CameraSetup()

SAMPLE_THROWS: dict[str, tuple[Technique, dict[str, float]]] = {
    "discus": (
        Technique.DISCUS,
        {"discus.early_arm": 1.0, "discus.bent_block_leg": 1.0, "discus.low_backswing": 1.0},
    ),
    "shot-glide": (
        Technique.SHOT_GLIDE,
        {"shot.glide_early_rise": 0.9, "shot.bent_block_leg": 1.0, "shot.release_direction": 0.9},
    ),
    "shot-rotational": (
        Technique.SHOT_ROTATIONAL,
        {"shot.upright_start": 1.0, "shot.early_weight_transfer": 1.0, "shot.bent_block_leg": 1.0},
    ),
    "hammer": (
        Technique.HAMMER,
        {"hammer.bent_arms": 1.0, "hammer.entry_trunk_flexion": 0.9, "hammer.high_right_foot": 1.0},
    ),
    "javelin": (
        Technique.JAVELIN,
        {"javelin.bent_block_leg": 1.0, "javelin.bent_arm": 1.0, "javelin.landing_trunk_lean": 0.9},
    ),
    "discus-week-1": (
        Technique.DISCUS,
        {
            "discus.early_arm": 1.1,
            "discus.bent_block_leg": 1.1,
            "discus.upright_entry": 1.0,
            "discus.low_backswing": 1.0,
        },
    ),
    "discus-week-2": (
        Technique.DISCUS,
        {
            "discus.early_arm": 0.8,
            "discus.bent_block_leg": 1.0,
            "discus.upright_entry": 0.6,
            "discus.low_backswing": 0.9,
        },
    ),
    "discus-week-3": (
        Technique.DISCUS,
        {"discus.bent_block_leg": 0.9, "discus.upright_entry": 0.5, "discus.low_backswing": 0.8},
    ),
}


def write_empty_field(output_path: Path) -> None:
    frames = create_throw(Technique.DISCUS).sample_frames(SAMPLE_CAMERA.frame_rate)
    cameras = create_cameras(frames, SAMPLE_CAMERA)
    images = (render_background(camera, ThrowEvent.DISCUS) for camera in cameras)
    encode_video(images, SAMPLE_CAMERA, output_path)


@click.command()
@click.argument("output_directory", type=click.Path(file_okay=False, path_type=Path))
def write_samples(output_directory: Path) -> None:
    """Render the sample clips into OUTPUT_DIRECTORY."""
    output_directory.mkdir(parents=True, exist_ok=True)
    for name, (technique, faults) in SAMPLE_THROWS.items():
        click.echo(f"Rendering {name}.mp4")
        write_video(
            create_throw(technique, faults), SAMPLE_CAMERA, output_directory / f"{name}.mp4"
        )
    write_empty_field(output_directory / "empty-field.mp4")


if __name__ == "__main__":
    write_samples()
