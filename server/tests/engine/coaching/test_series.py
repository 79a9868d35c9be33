import numpy as np

from sectorline.engine.events.series import find_reversal_indices


def test_reversals_ignore_swings_below_the_minimum():
    values = np.array([0.0, 1.0, 0.8, 2.0, 0.0, 0.3, -1.0, 1.0])

    assert find_reversal_indices(values, min_swing=0.5) == [0, 3, 6]
