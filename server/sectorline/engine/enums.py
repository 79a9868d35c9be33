"""The enumerations that the engine, the API and the app share."""

from enum import StrEnum, auto


class ThrowEvent(StrEnum):
    DISCUS = auto()
    SHOT = auto()
    HAMMER = auto()
    JAVELIN = auto()


class Handedness(StrEnum):
    LEFT = auto()
    RIGHT = auto()


OPPOSITE_HANDEDNESS = {Handedness.LEFT: Handedness.RIGHT, Handedness.RIGHT: Handedness.LEFT}


class ShotStyle(StrEnum):
    GLIDE = auto()
    ROTATIONAL = auto()


class CameraView(StrEnum):
    SIDE = auto()
    REAR = auto()
    OBLIQUE = auto()


class ThrowType(StrEnum):
    FULL = auto()
    PARTIAL = auto()


class NoThrowReason(StrEnum):
    NO_PERSON = auto()
    TOO_SMALL = auto()
    BODY_CUT_OFF = auto()
    CAMERA_ANGLE = auto()
    POOR_VISIBILITY = auto()
    NO_THROW = auto()
    WRONG_EVENT = auto()
    WRONG_HANDEDNESS = auto()
    WRONG_SHOT_STYLE = auto()


class Joint(StrEnum):
    """The joints that the app draws. Left and right are the athlete's own."""

    HEAD = auto()
    LEFT_SHOULDER = auto()
    RIGHT_SHOULDER = auto()
    LEFT_ELBOW = auto()
    RIGHT_ELBOW = auto()
    LEFT_WRIST = auto()
    RIGHT_WRIST = auto()
    LEFT_HIP = auto()
    RIGHT_HIP = auto()
    LEFT_KNEE = auto()
    RIGHT_KNEE = auto()
    LEFT_ANKLE = auto()
    RIGHT_ANKLE = auto()
    LEFT_TOE = auto()
    RIGHT_TOE = auto()


class DiscusFocusArea(StrEnum):
    OVERALL = auto()
    ENTRY = auto()
    POWER_POSITION = auto()
    RELEASE = auto()
    BLOCK = auto()
    FOOTWORK = auto()


class ShotFocusArea(StrEnum):
    OVERALL = auto()
    START = auto()
    DRIVE = auto()
    POWER_POSITION = auto()
    RELEASE = auto()
    BLOCK = auto()
    REVERSE = auto()
    FOOTWORK = auto()


class HammerFocusArea(StrEnum):
    OVERALL = auto()
    WINDS = auto()
    ENTRY = auto()
    TURNS = auto()
    RELEASE = auto()
    RHYTHM = auto()
    POSTURE = auto()
    FOOTWORK = auto()


class JavelinFocusArea(StrEnum):
    OVERALL = auto()
    APPROACH = auto()
    CROSSOVERS = auto()
    BLOCK = auto()
    RELEASE = auto()
    ARM = auto()
    FOOTWORK = auto()


OVERALL_FOCUS_AREA = "overall"

FOCUS_AREAS_BY_EVENT: dict[ThrowEvent, tuple[str, ...]] = {
    ThrowEvent.DISCUS: tuple(DiscusFocusArea),
    ThrowEvent.SHOT: tuple(ShotFocusArea),
    ThrowEvent.HAMMER: tuple(HammerFocusArea),
    ThrowEvent.JAVELIN: tuple(JavelinFocusArea),
}

PHASE_NAMES_BY_EVENT: dict[ThrowEvent, tuple[str, ...]] = {
    ThrowEvent.DISCUS: ("wind-up", "entry", "flight", "power position", "release"),
    ThrowEvent.SHOT: ("start", "drive", "power position", "release", "reverse"),
    ThrowEvent.HAMMER: ("winds", "entry", "turns", "release"),
    ThrowEvent.JAVELIN: ("approach", "crossovers", "block", "release"),
}
