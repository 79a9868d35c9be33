"""The athletics ground as flat polygons in field coordinates, listed in drawing order."""

from dataclasses import dataclass
from functools import cache

import numpy as np

from evaluation.synthetic.geometry import UP, compute_direction
from evaluation.synthetic.rendering.capsules import Colour
from sectorline.engine.enums import ThrowEvent
from sectorline.engine.pose.sequence import FloatArray

GRASS = (92, 148, 72)
MOWN_GRASS = (102, 158, 78)
TRACK = (186, 88, 68)
PAINT = (244, 244, 238)
APRON = (158, 160, 160)
CONCRETE = (196, 196, 190)
HILL = (160, 190, 204)
HOARDING_COLOURS = ((226, 230, 236), (226, 230, 236), (96, 122, 168))
# Each row of trees: distance, crown radius and crown height in metres, then shaded and lit colours.
TREE_ROWS = (
    (150.0, 3.2, 7.0, (116, 156, 146), (126, 166, 150)),
    (120.0, 2.3, 3.6, (78, 124, 96), (94, 140, 102)),
)

SECTOR_HALF_ANGLE_DEG = 17.46
JAVELIN_SECTOR_HALF_ANGLE_DEG = 14.48
JAVELIN_ARC_RADIUS_M = 8.0
DISCUS_CIRCLE_RADIUS_M = 1.25
SHOT_AND_HAMMER_CIRCLE_RADIUS_M = 1.0675
GROUND_RADIUS_M = 70.0


@dataclass(frozen=True)
class Polygon:
    points_m: FloatArray
    colour: Colour


@cache
def create_surroundings() -> list[Polygon]:
    """Return the hills, trees, hoardings, running track and mown infield."""
    ground = [Polygon(_create_arc(GROUND_RADIUS_M), GRASS)]
    ground += [_create_rectangle((x, x + 2), (-40, 40), MOWN_GRASS) for x in range(-39, 40, 4)]
    ground += [_create_ring((36, 54), TRACK)]
    ground += [_create_ring((radius, radius + 0.05), (214, 150, 134)) for radius in (36, 41, 47)]
    return _create_skyline() + ground


@cache
def create_throwing_area(event: ThrowEvent) -> list[Polygon]:
    return _create_runway() if event is ThrowEvent.JAVELIN else _create_circle(event)


def _create_circle(event: ThrowEvent) -> list[Polygon]:
    is_discus = event is ThrowEvent.DISCUS
    radius_m = DISCUS_CIRCLE_RADIUS_M if is_discus else SHOT_AND_HAMMER_CIRCLE_RADIUS_M
    polygons = [
        _create_rectangle((-1.8, 1.8), (-1.6, 1.6), APRON),
        _create_rectangle((-0.025, 0.025), (-1.6, 1.6), PAINT),
        *_create_sector_lines(SECTOR_HALF_ANGLE_DEG, radius_m),
        Polygon(_create_arc(radius_m + 0.05), PAINT),
        Polygon(_create_arc(radius_m), CONCRETE),
    ]
    if event is ThrowEvent.SHOT:
        board_m = _create_ring((radius_m, radius_m + 0.14), PAINT, 32.0).points_m
        polygons += [Polygon(board_m + y * UP, (206, 208, 212)) for y in np.arange(0, 0.1, 0.005)]
        polygons += [Polygon(board_m + 0.1 * UP, PAINT)]
    return polygons


def _create_runway() -> list[Polygon]:
    """The origin is the middle of the throwing arc."""
    radius_m, half_angle_deg = JAVELIN_ARC_RADIUS_M, JAVELIN_SECTOR_HALF_ANGLE_DEG
    polygons = [
        _create_rectangle((-25, radius_m + 0.3), (-2.2, 2.2), TRACK),
        _create_rectangle((-25, radius_m - 0.2), (-2.05, -2.0), PAINT),
        _create_rectangle((-25, radius_m - 0.2), (2.0, 2.05), PAINT),
        _create_ring((radius_m, radius_m + 0.07), PAINT, half_angle_deg),
        *_create_sector_lines(half_angle_deg, radius_m),
    ]
    arc_centre_m = np.array([-radius_m, 0.0, 0.0])
    return [Polygon(polygon.points_m + arc_centre_m, polygon.colour) for polygon in polygons]


def _create_sector_lines(half_angle_deg: float, start_radius_m: float) -> list[Polygon]:
    half_width_m = np.array([0.0, 0.0, 0.03])
    lines = []
    for direction in compute_direction(180.0 + np.array([-half_angle_deg, half_angle_deg])):
        ends_m = np.outer([start_radius_m, 34.0], direction)
        lines.append(
            Polygon(np.vstack([ends_m - half_width_m, ends_m[::-1] + half_width_m]), PAINT)
        )
    return lines


def _create_skyline() -> list[Polygon]:
    polygons = []
    for start_deg in range(0, 360, 20):
        azimuths_deg = np.linspace(start_deg, start_deg + 21, 22)
        heights_m = (
            30
            + 7 * np.sin(np.radians(7 * azimuths_deg))
            + 3 * np.sin(np.radians(17 * azimuths_deg))
        )
        polygons.append(_create_wall(400.0, azimuths_deg, heights_m, HILL))
    generator = np.random.default_rng(0)
    for row in TREE_ROWS:
        polygons += _create_tree_row(generator, *row)
    for index, start_deg in enumerate(range(0, 360, 3)):
        azimuths_deg = np.array([start_deg, start_deg + 2.95])
        colour = HOARDING_COLOURS[index % len(HOARDING_COLOURS)]
        polygons.append(_create_wall(GROUND_RADIUS_M - 1, azimuths_deg, np.full(2, 0.8), colour))
    return polygons


def _create_tree_row(
    generator: np.random.Generator,
    distance_m: float,
    radius_m: float,
    height_m: float,
    shaded_colour: Colour,
    lit_colour: Colour,
) -> list[Polygon]:
    angles = np.linspace(0, 2 * np.pi, 48, endpoint=False)
    polygons = [
        _create_wall(
            distance_m, np.array([start, start + 11.0]), np.full(2, 0.7 * height_m), shaded_colour
        )
        for start in range(0, 360, 10)
    ]
    for azimuth_deg in generator.permutation(np.arange(0, 360, 1.3)):
        tangent = compute_direction(azimuth_deg - 90)
        centre_m = (
            distance_m * compute_direction(azimuth_deg)
            + generator.uniform(0.6, 1.1) * height_m * UP
        )
        lobes = 1 + 0.14 * np.abs(np.sin(4 * angles + generator.uniform(0, np.pi)))
        radii_m = generator.uniform(0.65, 1.1) * radius_m * lobes
        crown_m = np.outer(radii_m * np.cos(angles), tangent) + np.outer(
            radii_m * np.sin(angles), UP
        )
        polygons += [
            Polygon(centre_m + crown_m, shaded_colour),
            Polygon(centre_m + 0.72 * crown_m + 0.17 * radius_m * (UP + tangent), lit_colour),
        ]
    return polygons


def _create_wall(
    distance_m: float, azimuths_deg: FloatArray, heights_m: FloatArray, colour: Colour
) -> Polygon:
    """The wall starts below the ground, which is drawn over it."""
    base_m = distance_m * compute_direction(azimuths_deg)
    return Polygon(np.vstack([base_m + np.outer(heights_m, UP), base_m[::-1] - 3 * UP]), colour)


def _create_arc(radius_m: float, half_angle_deg: float = 180.0) -> FloatArray:
    return radius_m * compute_direction(180.0 + np.linspace(-half_angle_deg, half_angle_deg, 73))


def _create_ring(
    radii_m: tuple[float, float], colour: Colour, half_angle_deg: float = 180.0
) -> Polygon:
    inner_m, outer_m = (_create_arc(radius_m, half_angle_deg) for radius_m in radii_m)
    return Polygon(np.vstack([inner_m, outer_m[::-1]]), colour)


def _create_rectangle(
    x_m: tuple[float, float], z_m: tuple[float, float], colour: Colour
) -> Polygon:
    corners_m = [(x_m[0], 0, z_m[0]), (x_m[1], 0, z_m[0]), (x_m[1], 0, z_m[1]), (x_m[0], 0, z_m[1])]
    return Polygon(np.array(corners_m, dtype=np.float64), colour)
