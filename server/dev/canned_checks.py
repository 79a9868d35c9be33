"""The fixed wording and skeleton of canned reports."""

from dataclasses import dataclass

from sectorline.engine.enums import Joint
from sectorline.engine.report import Drill

_ARM = (Joint.RIGHT_SHOULDER, Joint.RIGHT_ELBOW, Joint.RIGHT_WRIST)
_FRONT_LEG = (Joint.LEFT_HIP, Joint.LEFT_KNEE, Joint.LEFT_ANKLE)
_REAR_LEG = (Joint.RIGHT_HIP, Joint.RIGHT_KNEE, Joint.RIGHT_ANKLE)
_TRUNK = (Joint.LEFT_SHOULDER, Joint.LEFT_HIP, Joint.LEFT_KNEE)


@dataclass(frozen=True)
class CannedCheck:
    slug: str
    """The fix key without its event."""
    phase_index: int = -1
    label: str = "Arm angle"
    title: str = "Finish with a long arm"
    cue: str = "Reach out through the release"
    joints: tuple[Joint, ...] = _ARM


CANNED_CHECKS = (
    CannedCheck("early_arm", -2, "Arm delay", "Keep the arm back longer", "Hips first, arm last"),
    CannedCheck(
        "bent_block_leg", -1, "Block knee", "Firm up your block leg", "Hit a wall", _FRONT_LEG
    ),
    CannedCheck("upright_entry", 1, "Trunk angle", "Stay lower early on", "Sit into it", _TRUNK),
    CannedCheck("short_drive", 2, "Leg drive", "Drive further", "Push the ground away", _REAR_LEG),
    CannedCheck("windup_sway", 0, "Balance", "Start from a still base", "Stay centred", _TRUNK),
    CannedCheck("release_trunk_lean", -1, "Finish", "Finish taller", "Chest to the sky", _TRUNK),
)

CANNED_DRILLS = (
    Drill(
        name="Standing throws",
        prescription="3 sets of 5",
        cues=["Turn the hip first", "Finish tall"],
        equipment="Your implement",
        how_to="Set up in the power position, pause for a count of two, then throw.",
        safety_note="Check that the sector is clear before every throw.",
    ),
    Drill(
        name="Slow walk-throughs",
        prescription="2 sets of 8",
        cues=["Hold each position"],
        equipment="None",
        how_to="Walk through the throw empty-handed, and stop for a second in each position.",
        safety_note="Use a dry, level surface.",
    ),
)

CANNED_SKELETON = {
    Joint.HEAD: (0.50, 0.20),
    Joint.LEFT_SHOULDER: (0.53, 0.31),
    Joint.RIGHT_SHOULDER: (0.47, 0.30),
    Joint.LEFT_ELBOW: (0.58, 0.37),
    Joint.RIGHT_ELBOW: (0.41, 0.30),
    Joint.LEFT_WRIST: (0.62, 0.33),
    Joint.RIGHT_WRIST: (0.35, 0.26),
    Joint.LEFT_HIP: (0.52, 0.53),
    Joint.RIGHT_HIP: (0.48, 0.53),
    Joint.LEFT_KNEE: (0.57, 0.67),
    Joint.RIGHT_KNEE: (0.47, 0.70),
    Joint.LEFT_ANKLE: (0.58, 0.85),
    Joint.RIGHT_ANKLE: (0.42, 0.83),
    Joint.LEFT_TOE: (0.61, 0.87),
    Joint.RIGHT_TOE: (0.44, 0.87),
}
