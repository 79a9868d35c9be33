import shutil

import pytest
from click.testing import CliRunner

from dev.demo import SAMPLE_DIRECTORY
from dev.settings import DevSettings
from evaluation.evaluate_engine import evaluate_engine
from evaluation.real_clips.baseline import Count, list_regressions
from evaluation.real_clips.clip_cache import Variant
from evaluation.real_clips.labels import ClipLabel
from evaluation.real_clips.outcomes import ClipOutcome
from evaluation.real_clips.recognition_figures import iterate_release_cases
from evaluation.real_clips.report_figures import compute_knee_agreement, compute_score_stability
from sectorline.engine.report import NoThrowReport, ThrowReport

REFUSAL = NoThrowReport(model_version="test", reason="no_throw")


def create_outcome(report, variant_reports=None, **label_fields):
    label = ClipLabel(file="clip.mp4", event="discus", **label_fields)
    return ClipOutcome(label, report, {}, variant_reports or {}, hip_error_heights=None)


def run_quick_evaluation(directory, label_row):
    (directory / "labels.csv").write_text(f"file,event,release_sec\n{label_row}\n")
    arguments = [directory, "--quick", "--model-directory", DevSettings().pose_model_directory]
    return CliRunner().invoke(evaluate_engine, list(map(str, arguments)))


def test_quick_run_prints_counts_and_names_the_failing_clip(tmp_path):
    shutil.copy(SAMPLE_DIRECTORY / "discus.mp4", tmp_path)

    result = run_quick_evaluation(tmp_path, "discus.mp4,discus,0.5")

    assert "Throws refused as another event | 3/3 (100%)" in " ".join(result.stdout.split())
    assert "Failing: Release within tolerance\n  discus.mp4" in result.stdout


def test_unusable_clip_stops_the_run_with_its_name(tmp_path):
    (tmp_path / "text.mp4").write_text("not a video")

    result = run_quick_evaluation(tmp_path, "text.mp4,none,")

    assert result.exit_code == 1
    assert result.stderr.startswith("Error: text.mp4: ")


@pytest.mark.parametrize(
    ("error_sec", "uncertainty_sec", "is_expected_to_pass"),
    [(0.06, 0.0, True), (-0.08, 0.0, False), (0.13, 0.1, True), (0.14, 0.1, False)],
)
def test_release_tolerance_widens_with_the_label(error_sec, uncertainty_sec, is_expected_to_pass):
    report = ThrowReport.model_construct(release_sec=3 + error_sec)
    outcome = create_outcome(report, release_sec=3, release_uncertainty_sec=uncertainty_sec)

    [case] = iterate_release_cases([outcome])

    assert case.has_passed is is_expected_to_pass


def test_refused_variant_fails_score_stability():
    outcome = create_outcome(ThrowReport.model_construct(score=7.0), {Variant.MIRRORED: REFUSAL})

    assert compute_score_stability([outcome]).is_met is False


def test_knee_of_a_refused_throw_counts_as_wrong():
    outcome = create_outcome(REFUSAL, camera_view="side", front_knee_at_release="bent")

    assert compute_knee_agreement([outcome]).result == "0/1 (0%)"


@pytest.mark.parametrize(("passed_count", "expected_count"), [(39, 0), (37, 0), (36, 1)])
def test_regression_is_more_than_one_case_below_the_baseline(passed_count, expected_count):
    baseline = {"row": Count(passed_count=38, total_count=41)}
    counts = {"row": Count(passed_count=passed_count, total_count=41)}

    assert len(list_regressions(counts, baseline)) == expected_count
