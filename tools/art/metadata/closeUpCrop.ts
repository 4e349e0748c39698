import type {CloseUpCrop} from '../../../src/entities/CloseUpCrop';
import type {ImageStyle} from '../../../src/entities/ImageStyle';
import {getDetailScores} from './detailScores';
import {getFaceMask} from './faceMask';
import {createMeanSampler, GRID_SIZE, isOpaque, type GridPoint, type Pixel, type Square} from './pixelGrid';

type SquareScorer = (square: Square) => number;

const CROP_SIZES = [36, 32, 28, 24, 20, 16, 12];
const MIN_OPAQUE_FRACTION = 0.9;
// An exponent of 0 would rank squares by their mean detail, and 2 by their total detail.
const SIZE_EXPONENT = 1.5;
// Above 0, so that a small fruit that is mostly face still outscores its plain leaf.
const FACE_WEIGHT = 0.1;
// The size that a square must gain for each pixel between its center and the focus point.
const FOCUS_DISTANCE_PENALTY = 2;

const CANDIDATE_SQUARES = CROP_SIZES.flatMap(size => {
    const offsets = Array.from({length: GRID_SIZE - size + 1}, (_, offset) => offset);
    return offsets.flatMap(top => offsets.map(left => ({left, top, size})));
});

function createDetailScorer(pixels: Pixel[], imageStyle: ImageStyle): SquareScorer {
    const faceMask = imageStyle === 'toy' ? getFaceMask(pixels) : pixels.map(() => false);
    const getMeanDetail = createMeanSampler(
        getDetailScores(pixels).map((score, index) => (faceMask[index] ? score * FACE_WEIGHT : score)),
    );
    return square => getMeanDetail(square) * square.size ** SIZE_EXPONENT;
}

function createFocusScorer([x, y]: GridPoint): SquareScorer {
    return ({left, top, size}) => size - FOCUS_DISTANCE_PENALTY * Math.hypot(left + size / 2 - x, top + size / 2 - y);
}

/** Finds a large opaque square near `focusPoint` or, without one, with the most detail outside a toy's face. */
export function findCloseUpCrop(pixels: Pixel[], imageStyle: ImageStyle, focusPoint?: GridPoint): CloseUpCrop | null {
    const getScore = focusPoint ? createFocusScorer(focusPoint) : createDetailScorer(pixels, imageStyle);
    const getOpaqueFraction = createMeanSampler(pixels.map(isOpaque));

    const opaqueSquares = CANDIDATE_SQUARES.filter(square => getOpaqueFraction(square) >= MIN_OPAQUE_FRACTION);
    if (opaqueSquares.length === 0) {
        return null;
    }
    const {left, top, size} = opaqueSquares.reduce((best, square) =>
        getScore(square) > getScore(best) ? square : best,
    );
    return {x: left / GRID_SIZE, y: top / GRID_SIZE, size: size / GRID_SIZE};
}
