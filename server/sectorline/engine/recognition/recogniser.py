"""Decides whether the poses show the throw that the athlete selected."""

import numpy as np

from sectorline.engine.enums import CameraView, Handedness, NoThrowReason, ShotStyle, ThrowEvent
from sectorline.engine.motion.body_scale import estimate_body_scale
from sectorline.engine.motion.cleaning import clean_poses
from sectorline.engine.motion.mirroring import mirror_poses
from sectorline.engine.pose.sequence import PoseSequence
from sectorline.engine.recognition.alignment import match_template
from sectorline.engine.recognition.framing import find_framing_fault, has_person
from sectorline.engine.recognition.recognised_throw import RecognisedThrow
from sectorline.engine.recognition.templates import load_templates
from sectorline.engine.report import NoThrowDetails

MIN_EVIDENCE = 75.0
RIVAL_MARGIN = 1.1


def recognise_throw(
    poses: PoseSequence, event: ThrowEvent, handedness: Handedness, shot_style: ShotStyle | None
) -> RecognisedThrow | NoThrowDetails:
    if not has_person(poses):
        return NoThrowDetails(reason=NoThrowReason.NO_PERSON)
    canonical = mirror_poses(poses) if handedness is Handedness.LEFT else poses
    scale = estimate_body_scale(canonical, poses.times_sec)
    unit_px = (scale.leg_length_px + scale.torso_length_px) / 2.6
    matches = [match_template(canonical, unit_px, template) for template in load_templates()]
    matches.sort(key=lambda match: -match.evidence)
    match = next(match for match in matches if match.template.event is event)
    if match.evidence < MIN_EVIDENCE:
        fault = find_framing_fault(poses, 0, poses.duration_sec)
        return NoThrowDetails(reason=fault or NoThrowReason.NO_THROW)
    if matches[0].evidence > RIVAL_MARGIN * match.evidence:
        detected_event = matches[0].template.event
        reason = NoThrowReason.WRONG_EVENT if detected_event else NoThrowReason.NO_THROW
        return NoThrowDetails(reason=reason, detected_event=detected_event)
    axis_angle_deg = abs((match.throw_yaw_deg + 90) % 180 - 90)
    views = [CameraView.REAR, CameraView.OBLIQUE, CameraView.SIDE]
    return RecognisedThrow(
        motion=clean_poses(poses, handedness, match.speed),
        event=event,
        shot_style=shot_style or match.template.shot_style,
        handedness=handedness,
        release_sec=min(match.release_sec, poses.times_sec[-1]),
        camera_view=views[np.searchsorted([25, 55], axis_angle_deg)],
        throw_yaw_deg=match.throw_yaw_deg,
        is_playback_speed_known=match.speed == 1,
    )
