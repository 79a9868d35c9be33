import numpy as np
import pytest

from sectorline.media.colour import HLG_TRANSFER, PQ_TRANSFER, ColourTags, convert_to_bt709


@pytest.mark.parametrize("transfer", [HLG_TRANSFER, PQ_TRANSFER])
def test_hdr_highlights_stay_distinct(transfer):
    grey_ramp = np.linspace([0.5] * 3, [1.0] * 3, 11)

    converted = convert_to_bt709(grey_ramp, ColourTags("bt2020nc", transfer, "bt2020"))

    assert (np.diff(converted[:, 1]) > 0).all()


def test_bt709_green_in_bt2020_primaries_regains_its_saturation():
    bt2020_green = np.array([[0.3293, 0.9195, 0.0880]]) ** (1 / 2.4)

    converted = convert_to_bt709(bt2020_green, ColourTags("bt2020nc", "bt709", "bt2020"))

    assert converted[0] == pytest.approx([0, 1, 0], abs=0.03)


def test_bt709_needs_no_conversion():
    assert not ColourTags("bt709", "bt709", "bt709").needs_lut
