import type {JigsawQuestion} from '../../../../entities/Question';
import {insetRect, type Rect} from '../Puzzle/geometry';
import {getGridRects} from '../Puzzle/getGridRects';

/** The picture's share of the area's long side; the tray takes the rest. */
const PICTURE_FRACTION = 0.62;
/** A multiple of every row and column count, so that pieces have whole sizes and join without seams. */
const PICTURE_SIZE_STEP = 6;
const PIECE_TO_CELL_RATIO = 0.9;

export type PieceLayout = {
    /** The part of the picture that the piece shows, relative to the picture. */
    cropRect: Rect;
    slotRect: Rect;
    /** The piece's cell in the tray. It rests in the centre, at `trayScale`. */
    cellRect: Rect;
    trayScale: number;
};

export type JigsawLayout = {pictureRect: Rect; trayRect: Rect; pieces: PieceLayout[]};

/** The tray is under the picture, or beside it in a landscape area. */
function splitArea({width, height}: Rect, gap: number): {pictureRect: Rect; trayRect: Rect} {
    const maxSize = Math.min(width, height, Math.max(width, height) * PICTURE_FRACTION);
    const size = maxSize - (maxSize % PICTURE_SIZE_STEP);
    if (width > height) {
        const top = Math.round((height - size) / 2);
        return {
            pictureRect: {left: 0, top, width: size, height: size},
            trayRect: {left: size + gap, top, width: width - size - gap, height: size},
        };
    }
    return {
        pictureRect: {left: Math.round((width - size) / 2), top: 0, width: size, height: size},
        trayRect: {left: 0, top: size + gap, width, height: height - size - gap},
    };
}

/** Widens a grid that is centred in `area` until its longest row fills it. */
function spreadCells(cellRects: Rect[], area: Rect): Rect[] {
    const gridLeft = cellRects[0].left;
    const stretch = area.width / (area.width - 2 * (gridLeft - area.left));
    return cellRects.map(rect => ({
        ...rect,
        left: area.left + (rect.left - gridLeft) * stretch,
        width: rect.width * stretch,
    }));
}

export function getJigsawLayout(question: JigsawQuestion, area: Rect, gap: number): JigsawLayout {
    const {rowCount, columnCount, trayPieceIndexes} = question;
    const {pictureRect, trayRect} = splitArea(area, gap);
    const width = pictureRect.width / columnCount;
    const height = pictureRect.height / rowCount;
    const trayArea = insetRect(trayRect, gap / 2);
    const gridRects = getGridRects(trayArea, {
        cellCount: trayPieceIndexes.length,
        gap: 0,
        aspectRatio: {min: width / height, max: Math.max(1, width / height)},
    });
    const cellRects = spreadCells(gridRects, trayArea);

    const pieces = Array.from({length: trayPieceIndexes.length}, (_, pieceIndex) => {
        const left = (pieceIndex % columnCount) * width;
        const top = Math.floor(pieceIndex / columnCount) * height;
        const cellRect = cellRects[trayPieceIndexes.indexOf(pieceIndex)];
        return {
            cropRect: {left, top, width, height},
            slotRect: {left: pictureRect.left + left, top: pictureRect.top + top, width, height},
            cellRect,
            trayScale: (cellRect.height * PIECE_TO_CELL_RATIO) / height,
        };
    });
    return {pictureRect, trayRect, pieces};
}
