"""The synthetic rows of the accuracy table, through rendered video and the real pose model."""

from concurrent.futures import ProcessPoolExecutor
from functools import partial
from pathlib import Path

from evaluation.figure import Case, Figure, count_cases
from evaluation.synthetic.camera import AZIMUTH_DEG_BY_VIEW
from evaluation.synthetic.cases import SyntheticCase, analyse_motion, list_single_fault_cases
from evaluation.synthetic.motion import Technique
from evaluation.synthetic.rendered_poses import extract_rendered_poses
from sectorline.engine.enums import ThrowType
from sectorline.engine.report import FixKind, Report, ThrowReport

MIN_DETECTED_SHARE = 0.9
MIN_SCORE_DROP = 1.5

TRIPLE_FAULT_CASES = [
    SyntheticCase(
        Technique.DISCUS, ("discus.narrow_sweep", "discus.early_arm", "discus.bent_block_leg")
    ),
    SyntheticCase(
        Technique.SHOT_GLIDE, ("shot.glide_early_rise", "shot.bent_block_leg", "shot.low_elbow")
    ),
    SyntheticCase(
        Technique.SHOT_ROTATIONAL,
        ("shot.rotational_narrow_sweep", "shot.early_weight_transfer", "shot.bent_block_leg"),
    ),
    SyntheticCase(
        Technique.HAMMER, ("hammer.upright_entry", "hammer.bent_arms", "hammer.no_acceleration")
    ),
    SyntheticCase(
        Technique.JAVELIN, ("javelin.bent_arm", "javelin.bent_block_leg", "javelin.low_elbow")
    ),
]
STANDING_CASES = [
    SyntheticCase(technique, azimuth_deg=azimuth_deg, is_standing=True)
    for technique in Technique
    for azimuth_deg in AZIMUTH_DEG_BY_VIEW.values()
]


def evaluate_synthetic_throws(model_directory: Path) -> list[Figure]:
    single_fault_cases = list_single_fault_cases()
    clean_cases = [SyntheticCase(technique) for technique in Technique]
    cases = clean_cases + TRIPLE_FAULT_CASES + STANDING_CASES + single_fault_cases
    with ProcessPoolExecutor() as executor:
        results = executor.map(
            partial(analyse_rendered_case, model_directory=model_directory), cases
        )
        reports = dict(zip(cases, results, strict=True))
    return [
        count_cases(
            "Synthetic: a planted fault appears in the top three",
            (judge_planted_fault(case, reports[case]) for case in single_fault_cases),
            MIN_DETECTED_SHARE,
        ),
        compute_score_drop_figure(reports),
        count_cases(
            "Synthetic: standing throws analysed and labelled partial",
            (judge_standing_throw(case, reports[case]) for case in STANDING_CASES),
            min_share=1.0,
        ),
    ]


def analyse_rendered_case(case: SyntheticCase, model_directory: Path) -> Report:
    motion = case.create_motion()
    return analyse_motion(motion, extract_rendered_poses(motion, case.azimuth_deg, model_directory))


def judge_planted_fault(case: SyntheticCase, report: Report) -> Case:
    """A refinement does not count: the fix must be ranked as a fault."""
    if not isinstance(report, ThrowReport):
        return Case(f"{case}: refused as {report.reason}", has_passed=False)
    fault_keys = [fix.fix_key for fix in report.fixes if fix.kind is FixKind.FAULT]
    return Case(f"{case}: faults are {fault_keys}", set(case.fault_keys) <= set(fault_keys))


def judge_standing_throw(case: SyntheticCase, report: Report) -> Case:
    if not isinstance(report, ThrowReport):
        return Case(f"{case}: refused as {report.reason}", has_passed=False)
    return Case(f"{case}: labelled {report.throw_type}", report.throw_type is ThrowType.PARTIAL)


def compute_score_drop_figure(reports: dict[SyntheticCase, Report]) -> Figure:
    drops = {
        case: _compute_score_drop(reports[SyntheticCase(case.technique)], reports[case])
        for case in TRIPLE_FAULT_CASES
    }
    failures = tuple(
        f"{case}: {drop} lower" for case, drop in drops.items() if drop < MIN_SCORE_DROP
    )
    return Figure(
        name="Synthetic: three planted faults against the clean throw",
        result=f"{min(drops.values())} to {max(drops.values())} lower ({len(drops)} techniques)",
        target=f"at least {MIN_SCORE_DROP} lower",
        is_met=not failures,
        failures=failures,
    )


def _compute_score_drop(clean: Report, faulty: Report) -> float:
    """A refused throw counts as no drop."""
    if isinstance(clean, ThrowReport) and isinstance(faulty, ThrowReport):
        return round(clean.score - faulty.score, 1)
    return 0.0
