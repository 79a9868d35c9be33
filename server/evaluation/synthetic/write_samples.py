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

DISCUS_SEVERITIES_BY_WEEK = {
    "discus.early_arm": (1.2, 1.0, 0.0),
    "discus.bent_block_leg": (0.9, 0.8, 0.7),
    "discus.narrow_sweep": (1.0, 0.75, 0.3),
    "discus.upright_entry": (0.9, 0.6, 0.45),
    "discus.low_backswing": (1.0, 0.9, 0.85),
    "discus.dropped_arm": (0.6, 0.45, 0.3),
}

SAMPLE_THROWS: dict[str, tuple[Technique, dict[str, float]]] = {
    "discus": (
        Technique.DISCUS,
        {"discus.early_arm": 1.15, "discus.bent_block_leg": 0.95, "discus.narrow_sweep": 1.0},
    ),
    "shot-glide": (
        Technique.SHOT_GLIDE,
        {"shot.glide_early_rise": 1.0, "shot.bent_block_leg": 1.0, "shot.release_direction": 1.0},
    ),
    "shot-rotational": (
        Technique.SHOT_ROTATIONAL,
        {
            "shot.rotational_narrow_sweep": 1.0,
            "shot.early_weight_transfer": 1.0,
            "shot.bent_block_leg": 1.0,
        },
    ),
    "hammer": (
        Technique.HAMMER,
        {"hammer.bent_arms": 1.0, "hammer.low_finish": 1.0, "hammer.high_right_foot": 1.0},
    ),
    "javelin": (
        Technique.JAVELIN,
        {"javelin.bent_block_leg": 1.0, "javelin.bent_arm": 1.0, "javelin.landing_trunk_lean": 1.0},
    ),
} | {
    f"discus-week-{week_index + 1}": (
        Technique.DISCUS,
        {key: severities[week_index] for key, severities in DISCUS_SEVERITIES_BY_WEEK.items()},
    )
    for week_index in range(3)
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
