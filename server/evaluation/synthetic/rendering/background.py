"""Draws the sky and the scenery as one camera sees them."""

from functools import cache, lru_cache

import cv2
import numpy as np

from evaluation.synthetic.camera import Camera
from evaluation.synthetic.rendering.capsules import MIN_DEPTH_M, Image
from evaluation.synthetic.rendering.scenery import (
    Polygon,
    create_surroundings,
    create_throwing_area,
)
from sectorline.engine.enums import ThrowEvent
from sectorline.engine.pose.sequence import FloatArray

ZENITH_COLOUR = (104, 164, 228)
HORIZON_COLOUR = (226, 238, 246)
SUBPIXEL_BITS = 4


@lru_cache(maxsize=1)
def render_background(camera: Camera, event: ThrowEvent) -> Image:
    """The result is cached: copy it before drawing on it."""
    image = _render_sky(camera.width_px, camera.height_px).copy()
    _draw_polygons(image, camera, create_surroundings())
    # The surroundings are slightly out of focus, so that the athlete stands out.
    cv2.GaussianBlur(image, (0, 0), camera.height_px / 500, dst=image)
    _draw_polygons(image, camera, create_throwing_area(event))
    return image


@cache
def _render_sky(width_px: int, height_px: int) -> Image:
    column = np.full((height_px, 3), HORIZON_COLOUR, dtype=np.uint8)
    column[: height_px // 2] = np.linspace(ZENITH_COLOUR, HORIZON_COLOUR, height_px // 2)
    return np.repeat(column[:, np.newaxis], width_px, axis=1)


def _draw_polygons(image: Image, camera: Camera, polygons: list[Polygon]) -> None:
    for polygon in polygons:
        points_m = camera.transform_points(polygon.points_m)
        if points_m[:, 2].max() > MIN_DEPTH_M:
            points_px = camera.project_points(_clip_to_near_plane(points_m))
            vertices = (points_px * 2**SUBPIXEL_BITS).astype(np.int32)
            cv2.fillPoly(image, [vertices], polygon.colour, cv2.LINE_AA, SUBPIXEL_BITS)


def _clip_to_near_plane(points_m: FloatArray) -> FloatArray:
    """Cut off the part of a polygon that is nearer than MIN_DEPTH_M (Sutherland-Hodgman)."""
    if points_m[:, 2].min() >= MIN_DEPTH_M:
        return points_m
    clipped_m = []
    for start, end in zip(points_m, np.roll(points_m, -1, axis=0), strict=True):
        if start[2] >= MIN_DEPTH_M:
            clipped_m.append(start)
        if (start[2] >= MIN_DEPTH_M) != (end[2] >= MIN_DEPTH_M):
            clipped_m.append(start + (end - start) * (MIN_DEPTH_M - start[2]) / (end[2] - start[2]))
    return np.array(clipped_m)
