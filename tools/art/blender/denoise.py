"""Calls the Open Image Denoise C API, because Debian builds Blender without a denoiser."""
import ctypes

import numpy as np

OIDN_DEVICE_TYPE_CPU = 1
OIDN_FORMAT_FLOAT3 = 3
OIDN_QUALITIES = {'fast': 4, 'balanced': 5}


def denoise_image(buffers: dict[str, np.ndarray], library_path: str, quality: str, thread_count: int) -> np.ndarray:
    """Returns denoised linear RGB. `buffers` holds the square images 'color', 'albedo' and 'normal'."""
    library = ctypes.CDLL(library_path)
    library.oidnNewDevice.restype = library.oidnNewFilter.restype = ctypes.c_void_p
    device = ctypes.c_void_p(library.oidnNewDevice(OIDN_DEVICE_TYPE_CPU))
    library.oidnSetDeviceInt(device, b'numThreads', thread_count)
    library.oidnSetDeviceBool(device, b'setAffinity', False)
    library.oidnCommitDevice(device)

    denoiser = ctypes.c_void_p(library.oidnNewFilter(device, b'RT'))
    images = {name: np.ascontiguousarray(pixels[..., :3], np.float32) for name, pixels in buffers.items()}
    images['output'] = np.zeros_like(images['color'])
    size, zero = ctypes.c_size_t(len(images['color'])), ctypes.c_size_t(0)
    for name, pixels in images.items():
        pointer = ctypes.c_void_p(pixels.ctypes.data)
        library.oidnSetSharedFilterImage(
            denoiser, name.encode(), pointer, OIDN_FORMAT_FLOAT3, size, size, zero, zero, zero)
    library.oidnSetFilterBool(denoiser, b'hdr', True)
    library.oidnSetFilterInt(denoiser, b'quality', OIDN_QUALITIES[quality])
    library.oidnCommitFilter(denoiser)
    library.oidnExecuteFilter(denoiser)

    message = ctypes.c_char_p()
    if library.oidnGetDeviceError(device, ctypes.byref(message)):
        raise RuntimeError(f'Open Image Denoise failed: {message.value!r}')
    return images['output']
