"""Prints the engine's accuracy on a directory of labelled clips."""

from collections import Counter
from collections.abc import Sequence
from concurrent.futures import ProcessPoolExecutor
from functools import partial
from pathlib import Path

import click
from tabulate import tabulate

from evaluation.figure import Figure, count_cases
from evaluation.options import model_directory_option
from evaluation.real_clips import baseline
from evaluation.real_clips.clip_cache import Variant
from evaluation.real_clips.labels import LABELS_FILE_NAME, read_labels
from evaluation.real_clips.outcomes import ClipOutcome, evaluate_clip, iterate_analysed_throws
from evaluation.real_clips.recognition_figures import RECOGNITION_ROWS
from evaluation.real_clips.report_figures import compute_report_figures
from evaluation.synthetic.evaluate import evaluate_synthetic_throws
from sectorline.engine.enums import ThrowEvent
from sectorline.media.errors import UnusableVideoError

STATUS_WORDS = {True: "met", False: "MISSED", None: ""}


@click.command()
@click.argument("directory", type=click.Path(exists=True, file_okay=False, path_type=Path))
@click.option(
    "--quick",
    "is_quick",
    is_flag=True,
    help="Measure the first five rows only, and exit with 1 if one is below the baseline.",
)
@click.option("--update-baseline", is_flag=True, help="Store the first five rows as the baseline.")
@model_directory_option
def evaluate_engine(
    directory: Path, is_quick: bool, update_baseline: bool, model_directory: Path
) -> None:
    """Print the accuracy table for DIRECTORY, which holds clips and their labels.csv."""
    outcomes = evaluate_clips(directory, model_directory, is_quick)
    figures = [
        count_cases(row.name, row.iterate_cases(outcomes), row.min_share)
        for row in RECOGNITION_ROWS
    ]
    if not is_quick:
        figures += compute_report_figures(outcomes) + evaluate_synthetic_throws(model_directory)
    print_figures(figures)
    print_event_figures(outcomes)
    print_first_fixes(outcomes)

    counts = baseline.count_rows(outcomes)
    if update_baseline:
        baseline.write_baseline(counts)
    if is_quick and (regressions := baseline.list_regressions(counts, baseline.read_baseline())):
        raise click.ClickException("accuracy regressed. " + "; ".join(regressions))


def evaluate_clips(directory: Path, model_directory: Path, is_quick: bool) -> list[ClipOutcome]:
    if not (directory / LABELS_FILE_NAME).is_file():
        raise click.BadParameter(f"{directory} has no {LABELS_FILE_NAME}", param_hint="DIRECTORY")
    variants = [] if is_quick else [Variant.MIRRORED, Variant.REENCODED, Variant.LATER_START]
    evaluate_label = partial(
        evaluate_clip, directory=directory, model_directory=model_directory, variants=variants
    )
    labels = read_labels(directory)
    outcomes: list[ClipOutcome] = []
    with ProcessPoolExecutor() as executor:
        try:
            for outcome in executor.map(evaluate_label, labels):
                outcomes.append(outcome)
                click.echo(f"{len(outcomes)}/{len(labels)} {outcome.label.file}", err=True)
        except (FileNotFoundError, UnusableVideoError) as error:
            raise click.ClickException(f"{labels[len(outcomes)].file}: {error}") from error
    return outcomes


def print_figures(figures: Sequence[Figure]) -> None:
    rows = [
        [figure.name, figure.result, figure.target, STATUS_WORDS[figure.is_met]]
        for figure in figures
    ]
    click.echo(format_table(["Figure", "Result", "Target", "Status"], rows))
    for figure in figures:
        if figure.failures:
            click.echo("\n  ".join([f"\nFailing: {figure.name}", *figure.failures]))


def print_event_figures(outcomes: Sequence[ClipOutcome]) -> None:
    counts_by_event = {
        event: baseline.count_rows([item for item in outcomes if item.label.event is event])
        for event in ThrowEvent
    }
    rows = []
    for row in RECOGNITION_ROWS:
        counts = [event_counts[row.name] for event_counts in counts_by_event.values()]
        if any(count.total_count for count in counts):
            rows.append([row.name, *(f"{item.passed_count}/{item.total_count}" for item in counts)])
    click.echo("\n" + format_table(["By labelled event", *ThrowEvent], rows))


def print_first_fixes(outcomes: Sequence[ClipOutcome]) -> None:
    reports = [report for _, report in iterate_analysed_throws(outcomes)]
    rows = []
    for event in ThrowEvent:
        counts = Counter(report.fixes[0].fix_key for report in reports if report.event is event)
        rows += [
            [fix_key, f"{count}/{counts.total()} ({count / counts.total():.0%})"]
            for fix_key, count in counts.most_common()
        ]
    click.echo("\n" + format_table(["First fix", "Throws of its event"], rows))


def format_table(headers: Sequence[str], rows: Sequence[Sequence[str]]) -> str:
    return tabulate(rows, headers, tablefmt="github")


if __name__ == "__main__":
    evaluate_engine()
