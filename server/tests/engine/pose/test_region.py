import numpy as np
from numpy.testing import assert_allclose

from sectorline.engine.pose.region import Region


def test_region_puts_the_head_at_the_top_of_the_crop():
    head_px = np.array([60.0, 70.0])

    region = Region.from_alignment_points(np.array([100.0, 100.0]), head_px)

    assert_allclose(region.map_to_frame(np.array([0.5, 0.1])), head_px)
