"""How densely each part of a located throw must be sampled for its checks.

Durations are in the athlete's time, and rates in clip time. The frame counts thin out slow motion.
"""

from typing import NamedTuple

from sectorline.engine.enums import ThrowEvent
from sectorline.engine.pose.sampling import SamplingDensity, SamplingRange
from sectorline.engine.pose.search_frames import MAX_SEARCH_RATE_HZ
from sectorline.engine.recognition.match import Match

PREPARATION_DENSITY = SamplingDensity(MAX_SEARCH_RATE_HZ, max_frame_count=45)
LEAD_UP_DENSITY = SamplingDensity(max_rate_hz=17, max_frame_count=90)
HAMMER_TURN_DENSITY = SamplingDensity(max_rate_hz=31, max_frame_count=90)
DELIVERY_DENSITY = SamplingDensity(max_rate_hz=60, max_frame_count=60)
RECOVERY_DENSITY = SamplingDensity(MAX_SEARCH_RATE_HZ, max_frame_count=15)

MAX_THROW_SEC = 3.0
"""Whatever a match covers before this, such as a hammer's winds, is preparation."""
FOLLOW_THROUGH_SEC = 0.3
RECOVERY_SEC = 0.7


class EventPlan(NamedTuple):
    preparation_duration_sec: float
    """The wind-up, run-up or winds that precede the first pose of a template."""
    min_throw_duration_sec: float = 1.0
    """Up to the release. For the hammer it includes a fourth turn, which the template lacks."""
    lead_up_density: SamplingDensity = LEAD_UP_DENSITY
    delivery_duration_sec: float = 0.45
    is_preparation_paired: bool = False
    is_lead_up_paired: bool = True
    is_delivery_paired: bool = True


PLANS_BY_EVENT: dict[ThrowEvent | None, EventPlan] = {
    ThrowEvent.DISCUS: EventPlan(preparation_duration_sec=1.0),
    # From behind, jitter in a standing putter's ankles resembles the kick of a glide.
    ThrowEvent.SHOT: EventPlan(preparation_duration_sec=1.0, is_preparation_paired=True),
    # Its key moments do not depend on left and right, so single estimates suffice.
    ThrowEvent.HAMMER: EventPlan(
        preparation_duration_sec=3.5,
        min_throw_duration_sec=2.7,
        lead_up_density=HAMMER_TURN_DENSITY,
        is_lead_up_paired=False,
        is_delivery_paired=False,
    ),
    # Its score is as steady with single estimates of the crossovers.
    ThrowEvent.JAVELIN: EventPlan(
        preparation_duration_sec=1.5, delivery_duration_sec=0.6, is_lead_up_paired=False
    ),
}


def plan_sampling(match: Match) -> list[SamplingRange]:
    plan = PLANS_BY_EVENT[match.template.event]
    release_sec, speed = match.release_sec, match.playback_speed
    match_start_sec = min(
        match.step_times_sec[0], release_sec - plan.min_throw_duration_sec / speed
    )
    preparation_start_sec = match_start_sec - plan.preparation_duration_sec / speed
    lead_up_start_sec = max(match_start_sec, release_sec - MAX_THROW_SEC / speed)
    delivery_start_sec = min(
        match.get_clip_time_sec(-plan.delivery_duration_sec),
        release_sec - plan.delivery_duration_sec / speed,
    )
    delivery_end_sec = release_sec + FOLLOW_THROUGH_SEC / speed
    real_time_start_sec = release_sec - plan.delivery_duration_sec
    real_time_end_sec = release_sec + FOLLOW_THROUGH_SEC
    return [
        SamplingRange(
            preparation_start_sec,
            lead_up_start_sec,
            PREPARATION_DENSITY,
            plan.is_preparation_paired,
        ),
        SamplingRange(
            lead_up_start_sec, delivery_start_sec, plan.lead_up_density, plan.is_lead_up_paired
        ),
        SamplingRange(
            delivery_start_sec, delivery_end_sec, DELIVERY_DENSITY, plan.is_delivery_paired
        ),
        SamplingRange(release_sec, release_sec + RECOVERY_SEC / speed, RECOVERY_DENSITY),
        # A poorly tracked throw resembles slow motion, whose frames the ranges above thin out.
        SamplingRange(
            real_time_start_sec, real_time_end_sec, DELIVERY_DENSITY, plan.is_delivery_paired
        ),
    ]
