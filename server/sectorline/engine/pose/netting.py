"""Filters that remove cage netting from a crop."""

from enum import Enum, auto

import cv2
from cv2.typing import MatLike

BLUR_SIGMA_PX = 2.5
CLOSING_KERNEL = cv2.getStructuringElement(cv2.MORPH_ELLIPSE, (5, 5))


class NettingFilter(Enum):
    NONE = auto()
    BLUR = auto()
    CLOSING = auto()
    """Removes thin dark lines and keeps edges sharp."""


def apply_netting_filter(crop: MatLike, netting_filter: NettingFilter) -> MatLike:
    match netting_filter:
        case NettingFilter.NONE:
            return crop
        case NettingFilter.BLUR:
            return cv2.GaussianBlur(crop, (0, 0), BLUR_SIGMA_PX)
        case NettingFilter.CLOSING:
            return cv2.morphologyEx(crop, cv2.MORPH_CLOSE, CLOSING_KERNEL)
