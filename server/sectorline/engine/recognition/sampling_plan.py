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

MIN_THROW_SEC = 1.0
FOLLOW_THROUGH_SEC = 0.3
RECOVERY_SEC = 0.7


class EventPlan(NamedTuple):
    preparation_duration_sec: float
    """The wind-up, run-up or winds that precede the first pose of a template."""
    lead_up_density: SamplingDensity
    delivery_duration_sec: float


PLANS_BY_EVENT: dict[ThrowEvent | None, EventPlan] = {
    ThrowEvent.DISCUS: EventPlan(1.0, LEAD_UP_DENSITY, 0.45),
    ThrowEvent.SHOT: EventPlan(1.0, LEAD_UP_DENSITY, 0.45),
    ThrowEvent.HAMMER: EventPlan(4.0, HAMMER_TURN_DENSITY, 0.45),
    ThrowEvent.JAVELIN: EventPlan(1.5, LEAD_UP_DENSITY, 0.6),
}


def plan_sampling(match: Match) -> list[SamplingRange]:
    plan = PLANS_BY_EVENT[match.template.event]
    release_sec, speed = match.release_sec, match.playback_speed
    lead_up_start_sec = min(match.step_times_sec[0], release_sec - MIN_THROW_SEC / speed)
    preparation_start_sec = lead_up_start_sec - plan.preparation_duration_sec / speed
    delivery_start_sec = min(
        match.get_clip_time_sec(-plan.delivery_duration_sec),
        release_sec - plan.delivery_duration_sec / speed,
    )
    return [
        SamplingRange(preparation_start_sec, lead_up_start_sec, PREPARATION_DENSITY),
        SamplingRange(lead_up_start_sec, delivery_start_sec, plan.lead_up_density),
        SamplingRange(
            delivery_start_sec, release_sec + FOLLOW_THROUGH_SEC / speed, DELIVERY_DENSITY
        ),
        SamplingRange(release_sec, release_sec + RECOVERY_SEC / speed, RECOVERY_DENSITY),
        # A poorly tracked throw resembles slow motion, whose frames the ranges above thin out.
        SamplingRange(
            release_sec - plan.delivery_duration_sec,
            release_sec + FOLLOW_THROUGH_SEC,
            DELIVERY_DENSITY,
        ),
    ]
