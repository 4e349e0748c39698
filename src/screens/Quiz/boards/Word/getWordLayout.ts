import type {WordQuestion, WordSlot} from '../../../../entities/Question';
import {MIN_TOUCH_SIZE, SPACING} from '../../../../styles/metrics';
import {getCellLength, type Rect} from '../Puzzle/geometry';
import {getGridRects} from '../Puzzle/getGridRects';

const MIN_TILE_WIDTH = 56;
/** The longest name fills two rows of this many tiles. */
const FULL_ROW_TILE_COUNT = 5;
const TILE_ASPECT_RATIO = {min: 0.78, max: 1};
/** An area this wide has no height to spare for a second row of tiles. */
const LANDSCAPE_ASPECT_RATIO = 1.4;
const SLOT_HEIGHT_TO_WIDTH_RATIO = 1.25;
const MAX_SLOT_TO_TILE_RATIO = 0.88;
// Fractions of a slot's width.
const PREFILLED_SLOT_FRACTION = 0.35;
const SLOT_GAP_FRACTION = 0.1;

export type WordLayout = {
    pictureRect: Rect;
    slotRects: Rect[];
    trayRect: Rect;
    tileRects: Rect[];
    /** The slots of the right spelling, which replaces the tray after a wrong one. */
    solutionRects: Rect[];
};

/** One centred row from `top` 0. A long name gets narrow slots, since a line break would misrepresent its spelling. */
function getSlotRow(slots: WordSlot[], rowWidth: number, maxSlotWidth: number): Rect[] {
    const fractions = slots.map(slot => (slot.isPrefilled ? PREFILLED_SLOT_FRACTION : 1));
    const totalFraction = fractions.reduce((sum, fraction) => sum + SLOT_GAP_FRACTION + fraction, -SLOT_GAP_FRACTION);
    const slotWidth = Math.min(maxSlotWidth, rowWidth / totalFraction);
    const height = Math.max(MIN_TOUCH_SIZE, slotWidth * SLOT_HEIGHT_TO_WIDTH_RATIO);

    const rects: Rect[] = [];
    let left = (rowWidth - slotWidth * totalFraction) / 2;
    for (const fraction of fractions) {
        rects.push({left, top: 0, width: slotWidth * fraction, height});
        left += slotWidth * (fraction + SLOT_GAP_FRACTION);
    }
    return rects;
}

/** From the top: the picture, the row of slots and the tray of tiles. */
export function getWordLayout({slots, tiles}: WordQuestion, area: Rect, tileSize: number, gap: number): WordLayout {
    const tileGap = getCellLength(area.width, FULL_ROW_TILE_COUNT, gap) >= MIN_TILE_WIDTH ? gap : SPACING.tiny;
    const minTileWidth = Math.max(MIN_TILE_WIDTH, tileSize * TILE_ASPECT_RATIO.min);
    const fitsOneRow = getCellLength(area.width, tiles.length, tileGap) >= minTileWidth;
    const trayRowCount = fitsOneRow || area.width / area.height >= LANDSCAPE_ASPECT_RATIO ? 1 : 2;
    const trayHeight = trayRowCount * (tileSize + tileGap) - tileGap;
    const trayRect = {...area, top: area.height - trayHeight, height: trayHeight};
    const slotRow = getSlotRow(slots, area.width, tileSize * MAX_SLOT_TO_TILE_RATIO);
    const slotTop = trayRect.top - 2 * gap - slotRow[0].height;

    return {
        pictureRect: {...area, height: slotTop - 1.5 * gap},
        slotRects: slotRow.map(rect => ({...rect, top: slotTop})),
        trayRect,
        tileRects: getGridRects(trayRect, {cellCount: tiles.length, gap: tileGap, aspectRatio: TILE_ASPECT_RATIO}),
        solutionRects: slotRow.map(rect => ({...rect, top: trayRect.top + (trayHeight - rect.height) / 2})),
    };
}

export function getTileRadius({width}: Rect): number {
    return width * 0.24;
}
