"""Sets an MP4 file's rotation metadata. FFmpeg's option for it differs between versions."""

import math
import struct
from pathlib import Path

# Bytes from the type field of a version 0 track header box to its matrix.
MATRIX_OFFSET = 44
FIXED_POINT_ONE = 1 << 16


def set_rotation_tag(video_path: Path, rotation_deg: int) -> None:
    """Tell players to turn the first track clockwise by rotation_deg, as a phone does."""
    cosine = round(math.cos(math.radians(rotation_deg))) * FIXED_POINT_ONE
    sine = round(math.sin(math.radians(rotation_deg))) * FIXED_POINT_ONE
    content = bytearray(video_path.read_bytes())
    matrix_index = content.index(b"tkhd", content.rindex(b"mvhd")) + MATRIX_OFFSET
    struct.pack_into(">5i", content, matrix_index, cosine, sine, 0, -sine, cosine)
    video_path.write_bytes(content)
