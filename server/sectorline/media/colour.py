"""Builds the 3D look-up table that turns HDR or wide-gamut RGB into BT.709.

FFmpeg's own tone mapping needs the zscale filter, which many builds lack; lut3d is in all of them.
"""

from dataclasses import dataclass
from pathlib import Path

import numpy as np
from numpy.typing import NDArray

RgbArray = NDArray[np.float64]

HLG_TRANSFER = "arib-std-b67"
PQ_TRANSFER = "smpte2084"

LUT_SIZE = 33
DISPLAY_GAMMA = 2.4
HDR_REFERENCE_WHITE_NITS = 203
HLG_PEAK_NITS = 1000
HLG_SYSTEM_GAMMA = 1.2
BT2020_LUMINANCE_WEIGHTS = np.array([0.2627, 0.6780, 0.0593])
# Linear light below this fraction of reference white is unchanged; brighter light is compressed.
HIGHLIGHT_KNEE = 0.5

BT709_MATRIX_BY_PRIMARIES = {
    "bt2020": np.array(
        [[1.6605, -0.5876, -0.0728], [-0.1246, 1.1329, -0.0083], [-0.0182, -0.1006, 1.1187]]
    ),
    "smpte432": np.array([[1.2249, -0.2249, 0], [-0.0421, 1.0421, 0], [-0.0196, -0.0786, 1.0983]]),
}


@dataclass(frozen=True)
class ColourTags:
    """A track's colour description in FFmpeg's names. None is untagged."""

    matrix: str | None
    transfer: str | None
    primaries: str | None

    @property
    def is_hdr(self) -> bool:
        return self.transfer in (HLG_TRANSFER, PQ_TRANSFER)

    @property
    def needs_lut(self) -> bool:
        return self.is_hdr or self.primaries in BT709_MATRIX_BY_PRIMARIES


def write_bt709_lut(colour_tags: ColourTags, lut_path: Path) -> None:
    """Write the conversion as a .cube file, in which red varies fastest."""
    axis = np.linspace(0, 1, LUT_SIZE)
    blue, green, red = np.meshgrid(axis, axis, axis, indexing="ij")
    source_rgb = np.column_stack([red.ravel(), green.ravel(), blue.ravel()])
    bt709_rgb = convert_to_bt709(source_rgb, colour_tags)
    np.savetxt(lut_path, bt709_rgb, fmt="%.4f", header=f"LUT_3D_SIZE {LUT_SIZE}", comments="")


def convert_to_bt709(source_rgb: RgbArray, colour_tags: ColourTags) -> RgbArray:
    """Convert rows of non-linear RGB from 0 to 1."""
    linear_rgb = _decode_transfer(source_rgb, colour_tags.transfer)
    if colour_tags.primaries in BT709_MATRIX_BY_PRIMARIES:
        linear_rgb = linear_rgb @ BT709_MATRIX_BY_PRIMARIES[colour_tags.primaries].T
    if colour_tags.is_hdr:
        linear_rgb = _compress_highlights(linear_rgb)
    return np.clip(linear_rgb, 0, 1) ** (1 / DISPLAY_GAMMA)


def _decode_transfer(signal: RgbArray, transfer: str | None) -> RgbArray:
    """Return display light, in which 1 is reference white."""
    if transfer == PQ_TRANSFER:
        return _decode_pq_nits(signal) / HDR_REFERENCE_WHITE_NITS
    if transfer == HLG_TRANSFER:
        return _decode_hlg_nits(signal) / HDR_REFERENCE_WHITE_NITS
    return signal**DISPLAY_GAMMA


def _decode_pq_nits(signal: RgbArray) -> RgbArray:
    """Apply the PQ EOTF. The constants keep their names from ITU-R BT.2100."""
    m1, m2, c1, c2, c3 = 0.1593017578125, 78.84375, 0.8359375, 18.8515625, 18.6875
    power = signal ** (1 / m2)
    return np.asarray(10_000 * (np.maximum(power - c1, 0) / (c2 - c3 * power)) ** (1 / m1))


def _decode_hlg_nits(signal: RgbArray) -> RgbArray:
    """Apply the HLG EOTF. The constants keep their names from ITU-R BT.2100."""
    a, b, c = 0.17883277, 0.28466892, 0.55991073
    scene_rgb = np.where(signal <= 0.5, signal**2 / 3, (np.exp((signal - c) / a) + b) / 12)
    scene_luminance = (scene_rgb @ BT2020_LUMINANCE_WEIGHTS)[:, np.newaxis]
    return np.asarray(HLG_PEAK_NITS * scene_luminance ** (HLG_SYSTEM_GAMMA - 1) * scene_rgb)


def _compress_highlights(linear_rgb: RgbArray) -> RgbArray:
    """Bring each colour's brightest channel below 1, scaling the others with it to keep the hue."""
    peak = np.maximum(linear_rgb.max(axis=1, keepdims=True), HIGHLIGHT_KNEE)
    excess = peak - HIGHLIGHT_KNEE
    headroom = 1 - HIGHLIGHT_KNEE
    compressed_peak = HIGHLIGHT_KNEE + headroom * excess / (excess + headroom)
    return np.asarray(linear_rgb * compressed_peak / peak)
