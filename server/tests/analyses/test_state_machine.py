"""Interleaves requests, current and stale workers and the clock, against a model of the rules."""

from datetime import UTC, datetime
from uuid import UUID

from hypothesis import settings
from hypothesis import strategies as st
from hypothesis.stateful import RuleBasedStateMachine, invariant, rule, run_state_machine_as_test

from dev.canned_report import build_canned_report
from sectorline.analyses.state import Attempt, Failure, finish_attempt, start_attempt
from sectorline.engine.enums import ThrowEvent
from sectorline.error_codes import ErrorCode
from tests.factories import create_user, create_video
from tests.support.api import build_analysis_body, get_used_count

OUTCOMES_BY_STATUS = {
    "failed": Failure(ErrorCode.BAD_RESPONSE),
    "complete": build_canned_report(ThrowEvent.DISCUS),
}


class AnalysisMachine(RuleBasedStateMachine):
    def __init__(self, create_client, clock):
        super().__init__()
        clock.move_to(datetime(2030, 1, 1, 12, tzinfo=UTC), tick=False)
        user = create_user()
        self.clock, self.user_id, self.client = clock, user.id, create_client(user)
        self.body = build_analysis_body(create_video(user).id)
        self.path = f"/analyses/{self.body['id']}"
        self.status, self.retry_count, self.pending_sec = "queued", 0, 0
        self.post_analysis()

    @property
    def is_pending(self):
        return self.status in ("queued", "analysing")

    def build_attempt(self, is_stale):
        return Attempt(UUID(self.body["id"]), self.user_id, self.retry_count - int(is_stale))

    @rule()
    def post_analysis(self):
        assert self.client.post("/analyses", json=self.body).status_code == 200

    @rule()
    def post_retry(self):
        self.client.post(f"{self.path}/retry")
        if self.status == "failed" and self.retry_count < 3:
            self.status, self.retry_count, self.pending_sec = "queued", self.retry_count + 1, 0

    @rule(is_stale=st.booleans())
    def start_job(self, is_stale):
        is_expected_to_apply = self.is_pending and not is_stale
        assert start_attempt(self.build_attempt(is_stale)) == is_expected_to_apply
        if is_expected_to_apply:
            self.status = "analysing"

    @rule(is_stale=st.booleans(), status=st.sampled_from(list(OUTCOMES_BY_STATUS)))
    def finish_job(self, is_stale, status):
        is_expected_to_apply = self.is_pending and not is_stale
        outcome = OUTCOMES_BY_STATUS[status]
        assert finish_attempt(self.build_attempt(is_stale), outcome) == is_expected_to_apply
        if is_expected_to_apply:
            self.status = status

    @rule(duration_sec=st.sampled_from([1, 119, 120]))
    def advance_clock(self, duration_sec):
        self.clock.shift(duration_sec)
        self.pending_sec += duration_sec
        if self.is_pending and self.pending_sec >= 120:
            self.status = "failed"

    @invariant()
    def check_server_matches_model(self):
        analysis = self.client.get(self.path).json
        assert analysis["status"] == self.status
        assert analysis["remainingRetryCount"] == 3 - self.retry_count
        assert bool(analysis["result"]) == (self.status == "complete")
        assert bool(analysis["errorCode"]) == (self.status == "failed")
        assert get_used_count(self.client) == int(self.status != "failed")


def test_any_sequence_of_events_follows_the_state_machine(create_client, clock):
    run_state_machine_as_test(
        lambda: AnalysisMachine(create_client, clock),
        settings=settings(max_examples=15, stateful_step_count=15),
    )
