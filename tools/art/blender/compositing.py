"""Image operations on float arrays of shape (size, size, channel_count)."""
import numpy as np

SHADOW_COLOR = (0.13, 0.09, 0.06)
SHADOW_BLUR_PIXELS = 1.6
SHADOW_BORDER_FRACTION = 0.1


def sum_neighbors(image: np.ndarray) -> np.ndarray:
    rows = image + np.roll(image, 1, 0) + np.roll(image, -1, 0)
    return rows + np.roll(rows, 1, 1) + np.roll(rows, -1, 1)


def unpremultiply_image(pixels: np.ndarray, coverage: np.ndarray) -> np.ndarray:
    """Divides RGB by `coverage`; pixels with coverage below 0.5 receive the coverage-weighted 3x3 mean instead."""
    color = pixels[..., :3]
    mean = sum_neighbors(color * (coverage > 0)) / np.maximum(sum_neighbors(coverage), 1e-4)
    return np.where(coverage > 0.5, color / np.maximum(coverage, 0.5), mean)


def apply_tone_map(linear: np.ndarray) -> np.ndarray:
    """Subtracts the achromatic specular offset, compresses values above 0.7 and encodes to sRGB."""
    linear = np.maximum(linear, 0)
    linear = linear - 0.012 * (1 - np.exp(-linear.min(-1, keepdims=True) / 0.02))
    linear = np.where(linear > 0.7, 0.7 + 0.3 * np.tanh((linear - 0.7) / 0.36), linear)
    return np.where(linear < 0.0031308, linear * 12.92, 1.055 * np.maximum(linear, 0) ** (1 / 2.4) - 0.055)


def upsample_shadow(occlusion: np.ndarray, size: int) -> np.ndarray:
    """Blurs the 2D `occlusion` up to `size` pixels, removes its faint outskirts and fades it to 0 at the border."""
    coordinates = (np.arange(size) + 0.5) / size
    offsets = coordinates[:, None] * len(occlusion) - np.arange(len(occlusion)) - 0.5
    kernel = np.exp(-(offsets / SHADOW_BLUR_PIXELS) ** 2)
    kernel /= kernel.sum(1, keepdims=True)
    opacity = 0.8 * np.clip((kernel @ occlusion @ kernel.T - 0.2) / 0.8, 0, 1) ** 1.6
    border_distance = np.minimum(coordinates, 1 - coordinates)
    fade = np.sin(np.clip(border_distance / SHADOW_BORDER_FRACTION, 0, 1) * np.pi / 2) ** 2
    return (opacity * np.outer(fade, fade))[..., None]


def composite_over_shadow(color: np.ndarray, coverage: np.ndarray, occlusion: np.ndarray) -> np.ndarray:
    """Returns straight-alpha RGBA."""
    shadow = upsample_shadow(occlusion, len(color)) * (1 - coverage)
    alpha = coverage + shadow
    return np.concatenate([(color * coverage + shadow * SHADOW_COLOR) / np.maximum(alpha, 1e-5), alpha], -1)
