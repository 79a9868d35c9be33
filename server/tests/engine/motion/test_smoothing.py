import numpy as np
import pytest

from sectorline.engine.motion.smoothing import smooth_samples

GRID_SEC = np.linspace(0, 4, 241)
CUTOFF_HZ = 4.0


@pytest.mark.parametrize("frame_rate", [30, 60])
@pytest.mark.parametrize(("frequency_hz", "expected_gain"), [(1, 1.0), (CUTOFF_HZ, 0.5), (12, 0.0)])
def test_filters_with_no_lag_at_any_frame_rate(frame_rate, frequency_hz, expected_gain):
    times_sec = np.linspace(0, 4, 4 * frame_rate + 1)
    values = np.sin(2 * np.pi * frequency_hz * times_sec)[:, None]

    smoothed = smooth_samples(times_sec, values, np.ones_like(times_sec), GRID_SEC, CUTOFF_HZ)

    expected = expected_gain * np.sin(2 * np.pi * frequency_hz * GRID_SEC)
    np.testing.assert_allclose(smoothed[30:-30, 0], expected[30:-30], atol=0.03)


def test_uneven_samples_of_a_line_stay_on_it():
    times_sec = np.array([0.0, 0.5, 0.51, 0.55, 2.0, 4.0])

    smoothed = smooth_samples(times_sec, 3 * times_sec[:, None], np.ones(6), GRID_SEC, CUTOFF_HZ)

    np.testing.assert_allclose(smoothed[:, 0], 3 * GRID_SEC, atol=1e-6)
