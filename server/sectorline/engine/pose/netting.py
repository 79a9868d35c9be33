"""Filters that remove cage netting from a crop."""

from enum import Enum, auto

import cv2
import numpy as np
from cv2.typing import MatLike

BLUR_SIGMA_PX = 2.0
MORPHOLOGY_KERNEL = np.ones((5, 5), np.uint8)


class NettingFilter(Enum):
    NONE = auto()
    BLUR = auto()
    DARK_NETTING = auto()
    LIGHT_NETTING = auto()


def apply_netting_filter(crop: MatLike, netting_filter: NettingFilter) -> MatLike:
    match netting_filter:
        case NettingFilter.NONE:
            return crop
        case NettingFilter.BLUR:
            return cv2.GaussianBlur(crop, (0, 0), BLUR_SIGMA_PX)
        case NettingFilter.DARK_NETTING:
            return cv2.morphologyEx(crop, cv2.MORPH_CLOSE, MORPHOLOGY_KERNEL)
        case NettingFilter.LIGHT_NETTING:
            return cv2.morphologyEx(crop, cv2.MORPH_OPEN, MORPHOLOGY_KERNEL)
