"""Which frames of a clip illustrate a report, and where the thrower is in each."""

from sectorline.engine.report import BoundingBox, JointPosition, PoseTrack, ThrowReport

WHOLE_FRAME = BoundingBox(x=0, y=0, width=1, height=1)


def list_key_frame_times(report: ThrowReport) -> list[float]:
    fix_keys = {fix.fix_key for fix in report.fixes}
    evidence_times = {item.time_sec for item in report.measurements if item.fix_key in fix_keys}
    phase_times = {item.key_frame_sec for item in report.phases if item.key_frame_sec is not None}
    return sorted(evidence_times | phase_times)


def find_joint_positions(pose_track: PoseTrack, time_sec: float) -> list[JointPosition]:
    """Return the joints that were seen in the tracked frame nearest to time_sec."""
    if not pose_track.frames:
        return []
    frame = min(pose_track.frames, key=lambda frame: abs(frame.time_sec - time_sec))
    joints = zip(pose_track.joints, frame.coordinates[::2], frame.coordinates[1::2], strict=True)
    return [
        JointPosition(joint=joint, x=x, y=y)
        for joint, x, y in joints
        if x is not None and y is not None
    ]


def compute_athlete_box(joint_positions: list[JointPosition]) -> BoundingBox:
    """Return the smallest box inside the frame that holds the joints, with no margin."""
    x_values = {min(max(position.x, 0), 1) for position in joint_positions}
    y_values = {min(max(position.y, 0), 1) for position in joint_positions}
    if len(x_values) < 2 or len(y_values) < 2:
        return WHOLE_FRAME
    left, top = min(x_values), min(y_values)
    return BoundingBox(x=left, y=top, width=max(x_values) - left, height=max(y_values) - top)
