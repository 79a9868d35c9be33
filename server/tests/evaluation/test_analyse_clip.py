import json

import cv2
import pytest
from click.testing import CliRunner

from dev.demo import SAMPLE_DIRECTORY
from dev.settings import DevSettings
from evaluation.analyse_clip import analyse_clip, parse_focus_areas
from evaluation.contact_sheet import COLUMN_COUNT, TILE_SIDE_PX
from sectorline.engine.enums import ThrowEvent


def run_command(clip_path, *options):
    return CliRunner().invoke(
        analyse_clip,
        [str(clip_path), "--event", "discus", "--handedness", "right", *map(str, options)],
        env={"POSE_MODEL_DIRECTORY": str(DevSettings().pose_model_directory)},
    )


@pytest.mark.parametrize(
    ("file_name", "expected_verdict"),
    [("discus.mp4", "throw"), ("shot-glide.mp4", "no_throw"), ("empty-field.mp4", "no_throw")],
)
def test_prints_only_the_report_and_draws_a_contact_sheet(file_name, expected_verdict, tmp_path):
    sheet_path = tmp_path / "sheet.jpg"

    result = run_command(SAMPLE_DIRECTORY / file_name, "--contact-sheet", sheet_path)

    assert result.exit_code == 0
    assert json.loads(result.stdout)["verdict"] == expected_verdict
    assert cv2.imread(sheet_path).shape[1] == COLUMN_COUNT * TILE_SIDE_PX


@pytest.mark.parametrize("file_name", ["text.mp4", "absent.mp4"])
def test_unusable_file_gets_one_line_and_exit_code_2(file_name, tmp_path):
    (tmp_path / "text.mp4").write_text("not a video")

    result = run_command(tmp_path / file_name)

    assert (result.exit_code, result.stdout) == (2, "")
    [error_line] = result.stderr.splitlines()
    assert file_name in error_line


def test_focus_area_of_another_event_lists_the_valid_ones():
    result = run_command(SAMPLE_DIRECTORY / "discus.mp4", "--focus", "winds")

    assert result.exit_code == 2
    assert "power_position" in result.stderr


@pytest.mark.parametrize("focus_value", ["power_position,block", "Power position, block"])
def test_focus_areas_are_read_as_people_type_them(focus_value):
    assert parse_focus_areas((focus_value,), ThrowEvent.DISCUS) == ("power_position", "block")
