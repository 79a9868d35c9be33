"""Decides whether the poses show the throw that the athlete selected."""

import numpy as np

from sectorline.engine.enums import Handedness, NoThrowReason, ShotStyle, ThrowEvent
from sectorline.engine.motion.cleaning import clean_poses
from sectorline.engine.pose.sequence import PoseSequence
from sectorline.engine.recognition.alignment import match_template
from sectorline.engine.recognition.camera_view import classify_camera_view
from sectorline.engine.recognition.framing import find_framing_fault, has_person
from sectorline.engine.recognition.match import Match
from sectorline.engine.recognition.matching import match_throw_templates
from sectorline.engine.recognition.motion_prior import build_motion_prior
from sectorline.engine.recognition.recognised_throw import RecognisedThrow
from sectorline.engine.recognition.release import refine_release
from sectorline.engine.recognition.selection import select_throw
from sectorline.engine.recognition.shot_style import detect_shot_style
from sectorline.engine.recognition.templates import load_templates
from sectorline.engine.recognition.travel import measure_travel_legs
from sectorline.engine.recognition.verification import DELIVERY_SEC, is_convincing
from sectorline.engine.report import NoThrowDetails

MIN_SELECTED_EVIDENCE_SHARES = (0.6, 0.75)
"""The athlete's selection stands if it has this share of the best match's evidence.

The first is for a view along the throw, in which a trailing arm resembles a hand at the neck, and
the second for a view across it.
"""
OTHER_SPORT_RANGE_SEC = (-1.5, 0.7)
"""Real time around the release, in which the templates of other sports compete."""


def recognise_throw(
    poses: PoseSequence, event: ThrowEvent, handedness: Handedness, shot_style: ShotStyle | None
) -> RecognisedThrow | NoThrowDetails:
    """Return the throw, or why there is none. A shot_style of None accepts either style."""
    if not has_person(poses):
        return NoThrowDetails(reason=NoThrowReason.NO_PERSON)

    match = _find_throw(poses, event, handedness)
    if match is None or _is_other_sport(match):
        fault = find_framing_fault(poses, 0.0, poses.times_sec[-1])
        return NoThrowDetails(reason=fault or NoThrowReason.NO_THROW)

    delivery_start_sec = match.get_clip_time_sec(DELIVERY_SEC[0])
    if fault := find_framing_fault(poses, delivery_start_sec, match.release_sec):
        return NoThrowDetails(reason=fault)
    if match.template.event is not event:
        return NoThrowDetails(reason=NoThrowReason.WRONG_EVENT, detected_event=match.template.event)
    if match.posture.handedness is not handedness:
        return NoThrowDetails(
            reason=NoThrowReason.WRONG_HANDEDNESS, detected_handedness=match.posture.handedness
        )

    travel_legs = measure_travel_legs(match, poses)
    if event is ThrowEvent.SHOT:
        detected_style = detect_shot_style(match, travel_legs)
        shot_style = shot_style or detected_style or ShotStyle.GLIDE
        if detected_style not in (None, shot_style):
            return NoThrowDetails(
                reason=NoThrowReason.WRONG_SHOT_STYLE, detected_shot_style=detected_style
            )

    camera_view = classify_camera_view(event, match.throw_yaw_deg, travel_legs)
    if camera_view is None:
        return NoThrowDetails(reason=NoThrowReason.CAMERA_ANGLE)
    motion = clean_poses(poses, handedness, build_motion_prior(match))
    throw = RecognisedThrow(
        motion, event, shot_style, handedness, match.release_sec, camera_view, match.throw_yaw_deg
    )
    return refine_release(throw)


def _find_throw(poses: PoseSequence, event: ThrowEvent, handedness: Handedness) -> Match | None:
    """Return a throw of event and handedness or, if another is clearly shown, that one."""
    matches = [match for match in match_throw_templates(poses) if is_convincing(match)]
    if not matches:
        return None

    best_match = max(matches, key=lambda match: match.evidence)
    selected_matches = [
        match
        for match in matches
        if match.template.event is event and match.posture.handedness is handedness
    ]
    across_share = abs(np.sin(np.radians(best_match.throw_yaw_deg)))
    min_share = np.interp(across_share, (0, 1), MIN_SELECTED_EVIDENCE_SHARES)
    if any(match.evidence >= min_share * best_match.evidence for match in selected_matches):
        return select_throw(selected_matches)
    return best_match


def _is_other_sport(match: Match) -> bool:
    start_sec, end_sec = (
        match.release_sec + offset_sec / match.playback_speed
        for offset_sec in OTHER_SPORT_RANGE_SEC
    )
    rivals = (
        match_template(match.posture, template, start_sec, end_sec)
        for template in load_templates()
        if template.event is None
    )
    return any(rival and rival.evidence > match.evidence for rival in rivals)
