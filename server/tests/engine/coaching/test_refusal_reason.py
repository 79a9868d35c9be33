import pytest

from sectorline.engine.catalogue.lookup import find_check
from sectorline.engine.enums import NoThrowReason
from sectorline.engine.events.observation import UnmeasuredReason
from sectorline.engine.measuring import SkippedCheck
from sectorline.engine.refusal_reason import select_refusal_reason

SIDE_CHECK = find_check("discus.bent_block_leg")
REAR_CHECK = find_check("discus.side_lean")


@pytest.mark.parametrize(
    ("reason", "expected_reason"),
    [
        (UnmeasuredReason.UNSUPPORTED_VIEW, NoThrowReason.CAMERA_ANGLE),
        (UnmeasuredReason.NOT_TRACKED, NoThrowReason.POOR_VISIBILITY),
        (UnmeasuredReason.BEFORE_CLIP, NoThrowReason.BODY_CUT_OFF),
    ],
)
def test_refusal_follows_the_most_frequent_reason(reason, expected_reason):
    reasons = [UnmeasuredReason.FORESHORTENED, reason, reason]

    refusal_reason = select_refusal_reason([SkippedCheck(SIDE_CHECK, item) for item in reasons])

    assert refusal_reason is expected_reason


def test_checks_of_the_rear_view_do_not_count_against_the_camera_angle():
    rear_checks = [SkippedCheck(REAR_CHECK, UnmeasuredReason.UNSUPPORTED_VIEW)] * 2
    skipped_checks = [*rear_checks, SkippedCheck(SIDE_CHECK, UnmeasuredReason.NOT_TRACKED)]

    assert select_refusal_reason(skipped_checks) is NoThrowReason.POOR_VISIBILITY
