"""Pen paths for marks, and for regional digit styles that the digit data sets under-represent.

A template lists control points in a box 100 units high. "|" lifts the pen and ">" makes a sharp corner.
"""

import random

import numpy as np

TEMPLATES_BY_SYMBOL = {
    "0": [
        "40,0 8,25 5,75 35,100 65,70 62,20 35,0",
        "50,0 10,25 5,75 45,100 85,65 75,15 25,12",
        "55,0 12,35 8,82 42,100 75,62 62,18 30,22",
        "30,10 5,50 25,98 70,85 85,35 50,0 15,25 10,55",
    ],
    "1": [
        "10,0 8,50 8,100",
        "5,30 35,0 > 33,100",
        "0,60 25,32 45,0 > 45,100",
        "0,80 22,42 40,0 > 48,100",
        "5,35 38,0 > 35,98 | 0,100 72,96",
        "0,52 22,30 42,0 > 38,95 | 8,100 80,94",
        "0,45 25,25 42,0 > 36,92 > 8,100 > 78,92",
        "5,42 40,0 > 38,60 28,95 12,98 > 40,90 80,95",
        "15,22 35,0 > 35,100 | 10,100 60,100",
    ],
    "2": [
        "0,5 62,0 > 5,100 > 75,95",
        "0,8 45,0 68,10 40,55 10,100 > 95,96",
        "5,22 35,0 58,25 35,78 8,100 2,82 30,78 72,100",
        "15,35 8,15 38,0 55,30 28,85 2,96 12,76 45,98 75,88",
        "5,12 35,0 50,22 8,98 > 40,92 78,92",
    ],
    "3": ["5,2 60,0 > 25,42 > 58,55 55,88 25,100 0,90", "8,12 38,0 52,20 22,46 > 55,58 50,86 5,100"],
    "4": [
        "15,0 2,58 > 75,52 | 55,5 52,100",
        "42,0 0,68 > 78,64 | 50,38 46,100",
        "52,100 55,0 > 0,65 > 80,62",
        "25,0 4,45 18,62 50,50 60,15 > 50,100",
        "35,0 5,58 22,70 75,58 | 52,35 42,100",
    ],
    "5": [
        "15,3 8,45 > 42,38 62,68 35,100 0,90 | 15,3 75,0",
        "68,0 25,6 12,30 48,55 52,85 25,100 0,92",
        "18,8 14,42 > 48,52 45,85 2,100 | 25,14 90,0",
        "75,0 18,8 > 14,42 > 45,55 45,88 10,100",
        "30,5 22,35 55,62 45,90 0,98 | 32,10 70,0 105,2",
        "15,0 16,50 > 34,60 32,88 5,100 | 15,14 70,6",
    ],
    "6": ["52,0 15,35 4,80 32,100 62,75 42,52 10,72", "40,0 8,50 14,95 52,92 62,62 36,62 26,100"],
    "7": [
        "0,4 62,0 > 28,100 | 12,54 75,48",
        "2,25 4,2 > 60,0 > 42,100 | 18,56 80,52",
        "0,10 30,2 52,4 > 48,100 | 5,55 95,48",
        "0,5 62,0 > 28,100",
    ],
    "8": ["55,10 28,0 8,22 52,68 32,100 4,78 60,12", "30,0 8,22 30,44 54,20 30,0 | 30,44 2,72 30,100 60,72 30,44"],
    "9": [
        "56,10 28,0 4,26 26,48 58,15 > 58,70 35,100 2,90",
        "50,40 15,42 8,15 38,0 58,35 48,85 10,100",
        "58,8 28,0 4,28 26,45 58,12 > 48,100",
    ],
    "E": ["60,0 5,2 > 4,100 > 62,97 | 5,50 50,48"],
    "-": ["0,52 50,50 100,48"],
    "+": ["0,52 100,48 | 52,0 48,100"],
    "cross": ["100,0 48,48 0,100", "80,0 38,52 0,100", "0,0 85,100 | 85,0 0,100", "0,60 25,100 > 55,45 105,0"],
    "triangle": ["50,0 0,100 > 105,96 > 50,0", "52,0 0,100 | 48,0 100,98 | 0,92 110,90", "0,98 55,0 > 85,100 > 0,88"],
}


def interpolate_spline(control_points: np.ndarray) -> np.ndarray:
    """Return a polyline along the Catmull-Rom spline through `control_points`."""
    padded = np.vstack([control_points[:1], control_points, control_points[-1:]])
    basis = np.array([[-1, 3, -3, 1], [2, -5, 4, -1], [-1, 0, 1, 0], [0, 2, 0, 0]]) / 2
    weights = np.vander(np.linspace(0, 1, 7), 4) @ basis
    return np.vstack([weights @ padded[index : index + 4] for index in range(len(control_points) - 1)])


def sample_polylines(template: str) -> list[np.ndarray]:
    """Return the polylines of `template` with its control points displaced at random."""
    deviation = random.uniform(2, 5)
    polylines = []
    for stroke in template.split("|"):
        corner = np.empty((0, 2))
        for segment in stroke.split(">"):
            points = np.array([point.split(",") for point in segment.split()], dtype=float)
            points = np.vstack([corner, points + np.random.normal(0, deviation, points.shape)])
            polylines.append(interpolate_spline(points))
            corner = points[-1:]
    return polylines
