"""Checks that phone recordings are normalised, and that the format does not move a score."""

import json
import math
import subprocess
from pathlib import Path
from tempfile import TemporaryDirectory

import click

from evaluation.options import model_directory_option
from evaluation.phone_formats import write_phone_formats
from sectorline.engine.enums import Handedness, ShotStyle, ThrowEvent
from sectorline.engine.interface import AnalysisRequest
from sectorline.engine.pose_engine import PoseAnalysisEngine
from sectorline.engine.report import ThrowReport, parse_report
from sectorline.limits import INPUT_LIMITS
from sectorline.media.cut import cut_clip
from sectorline.media.probe import probe_video
from sectorline.media.stills import encode_frame_jpegs

MAX_SCORE_DIFFERENCE = 0.5
CONTAINER_TAGS = {"major_brand", "minor_version", "compatible_brands", "encoder"}
EXPECTED_STREAM = {
    "codec_name": "h264",
    "pix_fmt": "yuv420p",
    "color_space": "bt709",
    "color_transfer": "bt709",
    "color_primaries": "bt709",
    "side_data_list": None,
}


@click.group()
def cli() -> None:
    """Exit with status 1 if a check fails."""


@cli.command("files")
@click.argument("directory", type=click.Path(exists=True, file_okay=False, path_type=Path))
@click.argument("output_directory", type=click.Path(file_okay=False, path_type=Path))
def evaluate_files(directory: Path, output_directory: Path) -> None:
    """Cut each file in DIRECTORY. Its clip and a frame to look at go to OUTPUT_DIRECTORY."""
    output_directory.mkdir(parents=True, exist_ok=True)
    failure_count = 0
    for source_path in sorted(directory.iterdir()):
        clip_path = output_directory / f"{source_path.stem}-cut.mp4"
        with TemporaryDirectory() as loop_directory:
            clip = cut_clip(_loop_to_minimum(source_path, Path(loop_directory)), clip_path)
        clip_path.with_suffix(".jpg").write_bytes(encode_frame_jpegs(clip_path, [0])[0])
        defects = _list_defects(clip_path)
        failure_count += bool(defects)
        click.echo(
            f"{source_path.name:40}{clip.width_px}x{clip.height_px} at {clip.frame_rate:g} fps: "
            f"{', '.join(defects) or 'ok'}"
        )
    raise SystemExit(failure_count > 0)


@cli.command("formats")
@click.argument("throw_path", type=click.Path(exists=True, dir_okay=False, path_type=Path))
@click.option("--event", type=ThrowEvent, required=True)
@click.option("--handedness", type=Handedness, default="right")
@click.option("--shot-style", type=ShotStyle)
@model_directory_option
def evaluate_formats(
    throw_path: Path,
    event: ThrowEvent,
    handedness: Handedness,
    shot_style: ShotStyle | None,
    model_directory: Path,
) -> None:
    """Save the throw at THROW_PATH in each phone format, and compare the scores."""
    engine = PoseAnalysisEngine(model_directory)
    scores: dict[str, float | None] = {}
    with TemporaryDirectory() as directory:
        source_paths = {"original": throw_path} | write_phone_formats(throw_path, Path(directory))
        request = AnalysisRequest(Path(directory) / "clip.mp4", event, handedness, shot_style)
        for name, source_path in source_paths.items():
            cut_clip(source_path, request.clip_path)
            report = parse_report(engine.analyse_clip(request))
            scores[name] = report.score if isinstance(report, ThrowReport) else None
            click.echo(f"{name:28}{report.verdict:10}{scores[name]}")
    raise SystemExit(not all(_is_same_result(scores["original"], item) for item in scores.values()))


def _is_same_result(first_score: float | None, second_score: float | None) -> bool:
    if first_score is None or second_score is None:
        return first_score == second_score
    return round(abs(first_score - second_score), 1) <= MAX_SCORE_DIFFERENCE


def _loop_to_minimum(source_path: Path, output_directory: Path) -> Path:
    duration_sec = probe_video(source_path).duration_sec
    if duration_sec >= INPUT_LIMITS.clip_duration_sec.minimum:
        return source_path
    loop_count = math.ceil(INPUT_LIMITS.clip_duration_sec.minimum / duration_sec) + 1
    output_path = output_directory / source_path.name
    command = ["ffmpeg", "-loglevel", "error", "-stream_loop", str(loop_count), "-i"]
    subprocess.run([*command, source_path, "-codec", "copy", output_path], check=True)
    return output_path


def _list_defects(clip_path: Path) -> list[str]:
    command = ["ffprobe", "-loglevel", "error", "-show_streams", "-show_format", "-of", "json"]
    description = json.loads(subprocess.check_output([*command, clip_path]))
    video_stream, *other_streams = description["streams"]
    return [
        *(f"extra {stream['codec_type']} stream" for stream in other_streams),
        *(f"tag {tag}" for tag in description["format"]["tags"].keys() - CONTAINER_TAGS),
        *(
            f"{field}={video_stream.get(field)}"
            for field, expected in EXPECTED_STREAM.items()
            if video_stream.get(field) != expected
        ),
    ]


if __name__ == "__main__":
    cli()
