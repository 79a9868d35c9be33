"""Draws tapered capsules with a depth buffer, sunlight and a shadow on the ground."""

from dataclasses import dataclass
from itertools import pairwise

import cv2
import numpy as np
from numpy.typing import NDArray

from evaluation.synthetic.camera import Camera
from evaluation.synthetic.geometry import normalise_vectors
from sectorline.engine.pose.sequence import FloatArray

Colour = tuple[int, int, int]
Image = NDArray[np.uint8]
Plane = NDArray[np.float32]

SUN_DIRECTION = normalise_vectors(np.array([0.5, -0.75, -0.5]))
"""In camera coordinates: the sun is always above, behind and to the right of the camera."""
SHADE_TINT = np.array([0.46, 0.44, 0.50], dtype=np.float32)
SUN_TINT = np.array([1.12, 1.10, 1.05], dtype=np.float32)
SHADOW_OPACITY = 0.38
LIGHT_BLUR_M = 0.007
"""Blurring the lighting hides the seams between capsules."""
MIN_RASTER_HEIGHT_PX = 1000
"""Smaller frames are supersampled by 2."""
MIN_DEPTH_M = 1.0
BACKGROUND_DEPTH_M = 1e4


@dataclass(frozen=True)
class Capsule:
    """The volume that a sphere sweeps while its radius changes linearly."""

    start_m: FloatArray
    end_m: FloatArray
    start_radius_m: float
    end_radius_m: float
    colour: Colour


def create_sphere(centre_m: FloatArray, radius_m: float, colour: Colour) -> Capsule:
    return Capsule(centre_m, centre_m, radius_m, radius_m, colour)


def create_segment(
    start_m: FloatArray, end_m: FloatArray, profile: dict[float, float], colour: Colour
) -> list[Capsule]:
    """profile maps a fraction of the way from start_m to end_m to the radius there."""
    axis_m = end_m - start_m
    return [
        Capsule(
            start_m + near * axis_m, start_m + far * axis_m, profile[near], profile[far], colour
        )
        for near, far in pairwise(profile)
    ]


def draw_shadow(image: Image, camera: Camera, capsules: list[Capsule]) -> None:
    sun_direction = SUN_DIRECTION @ camera.rotation
    angles = np.linspace(0, 2 * np.pi, 12, endpoint=False)
    circle = np.stack([np.cos(angles), np.zeros_like(angles), np.sin(angles)], axis=-1)
    ends_m, radii_m = _stack_capsules(capsules)
    centres_m = ends_m - ends_m[..., 1:2] / sun_direction[1] * sun_direction
    outlines_m = centres_m[:, :, np.newaxis] + np.multiply.outer(radii_m, circle)
    mask = np.zeros(image.shape[:2], dtype=np.uint8)
    for outline_m in camera.transform_points(outlines_m.reshape(len(capsules), -1, 3)):
        if outline_m[:, 2].min() > MIN_DEPTH_M:
            hull_px = cv2.convexHull(camera.project_points(outline_m).round().astype(np.int32))
            cv2.fillConvexPoly(mask, hull_px, round(255 * SHADOW_OPACITY))
    light = 255 - cv2.GaussianBlur(mask, (0, 0), camera.height_px / 400)
    cv2.multiply(image, cv2.cvtColor(light, cv2.COLOR_GRAY2RGB), image, scale=1 / 255)


def draw_capsules(image: Image, camera: Camera, capsules: list[Capsule]) -> None:
    ends_m, radii_m = _stack_capsules(capsules)
    ends_m = camera.transform_points(ends_m)
    ends_px = camera.project_points(ends_m)
    radii_px = (camera.focal_length_px * radii_m / ends_m[..., 2])[..., np.newaxis]
    frame_size_px = (camera.width_px, camera.height_px)
    lows_px = np.floor((ends_px - radii_px).min(axis=1)).clip(0, frame_size_px).astype(int)
    highs_px = np.ceil((ends_px + radii_px).max(axis=1)).clip(0, frame_size_px).astype(int)
    is_visible = (highs_px > lows_px).all(axis=1) & (ends_m[..., 2] > MIN_DEPTH_M).all(axis=1)
    if not is_visible.any():
        return

    supersampling = 2 if camera.height_px < MIN_RASTER_HEIGHT_PX else 1
    low_px, high_px = lows_px[is_visible].min(axis=0), highs_px[is_visible].max(axis=0)
    shape = tuple((high_px - low_px)[::-1] * supersampling)
    depths_m = np.full(shape, BACKGROUND_DEPTH_M, dtype=np.float32)
    lights = np.zeros(shape, dtype=np.float32)
    capsule_indices = np.full(shape, -1, dtype=np.int16)
    for index in np.flatnonzero(is_visible):
        left, top = (lows_px[index] - low_px) * supersampling
        right, bottom = (highs_px[index] - low_px) * supersampling
        region = np.s_[top:bottom, left:right]
        pixel_size_m = ends_m[index, :, 2].mean() / camera.focal_length_px
        local_xy_m = (ends_px[index] - lows_px[index]) * pixel_size_m
        depth_m, light = _trace_capsule(
            np.hstack([local_xy_m, ends_m[index, :, 2:], radii_px[index] * pixel_size_m]),
            (bottom - top, right - left),
            float(pixel_size_m / supersampling),
        )
        is_nearer = depth_m < depths_m[region]
        np.copyto(lights[region], light, where=is_nearer)
        np.copyto(depths_m[region], depth_m, where=is_nearer)
        capsule_indices[region][is_nearer] = index

    blur_px = LIGHT_BLUR_M * supersampling * camera.focal_length_px / np.median(ends_m[..., 2])
    cv2.GaussianBlur(lights, (0, 0), blur_px, dst=lights)
    layer = _shade_layer(capsules, capsule_indices, lights)
    _composite_layer(image[low_px[1] : high_px[1], low_px[0] : high_px[0]], layer)


def _stack_capsules(capsules: list[Capsule]) -> tuple[FloatArray, FloatArray]:
    return (
        np.array([(capsule.start_m, capsule.end_m) for capsule in capsules]),
        np.array([(capsule.start_radius_m, capsule.end_radius_m) for capsule in capsules]),
    )


def _trace_capsule(
    ends_m: FloatArray, shape: tuple[int, int], pixel_size_m: float
) -> tuple[Plane, Plane]:
    """Return each pixel's depth and light (0 to 1). ends_m holds x, y, depth and radius twice.

    At fraction t of the axis, the swept sphere's squared half-thickness under a pixel is
    c + 2bt - at^2. The visible surface is at the t that minimises depth less half-thickness.
    """
    start_x, start_y, start_depth, start_radius = ends_m[0].tolist()
    delta_x, delta_y, delta_depth, delta_radius = (ends_m[1] - ends_m[0]).tolist()
    x = (np.arange(shape[1], dtype=np.float32) + 0.5) * pixel_size_m - start_x
    y = (np.arange(shape[0], dtype=np.float32)[:, np.newaxis] + 0.5) * pixel_size_m - start_y
    a = max(delta_x**2 + delta_y**2 - delta_radius**2, 1e-6)
    b = x * delta_x + (y * delta_y + start_radius * delta_radius)
    c = (start_radius**2 - x**2) - y**2
    half_span = np.sqrt(np.maximum(a * c + b * b, 0))
    t = ((b - half_span * (delta_depth / (delta_depth**2 + a) ** 0.5)) / a).clip(0, 1)
    squared_thickness = c + t * (2 * b - a * t)
    thickness = np.sqrt(np.maximum(squared_thickness, 0))
    depth = np.where(squared_thickness > 0, start_depth + t * delta_depth - thickness, np.inf)

    sun_x, sun_y, sun_z = SUN_DIRECTION.tolist()
    sunward = x * sun_x + y * sun_y - t * (delta_x * sun_x + delta_y * sun_y) - thickness * sun_z
    return depth, (0.3 + 0.7 * sunward / (start_radius + t * delta_radius)).clip(0, 1)


def _shade_layer(
    capsules: list[Capsule], capsule_indices: NDArray[np.int16], lights: Plane
) -> Image:
    """Return RGBA with premultiplied alpha."""
    is_covered = capsule_indices >= 0
    palette = np.array([capsule.colour for capsule in capsules], dtype=np.float32)
    tints = SHADE_TINT + np.multiply.outer(lights[is_covered], SUN_TINT - SHADE_TINT)
    layer = np.zeros((*lights.shape, 4), dtype=np.uint8)
    layer[is_covered, :3] = np.minimum(palette[capsule_indices[is_covered]] * tints, 255)
    layer[is_covered, 3] = 255
    return layer


def _composite_layer(image: Image, layer: Image) -> None:
    resized = cv2.resize(layer, image.shape[1::-1], interpolation=cv2.INTER_AREA)
    transparency = cv2.cvtColor(255 - resized[..., 3], cv2.COLOR_GRAY2RGB)
    image[:] = cv2.add(cv2.multiply(image, transparency, scale=1 / 255), resized[..., :3])
