import {insetRect, type Rect} from '../Puzzle/geometry';
import {getGridRects} from '../Puzzle/getGridRects';

const SLOT_ROW_HEIGHT_FRACTION = 0.24;
const SLOT_ASPECT_RATIO = {min: 0.85, max: 1};
const PICTURE_ASPECT_RATIO = {min: 0.7, max: 1.08};

export type SequenceLayout = {
    /** One per position in the sequence. */
    slotRects: Rect[];
    /** Holds the preview, and then the pictures to tap. */
    panelRect: Rect;
    pictureRects: Rect[];
};

export function getSequenceLayout(cellCount: number, area: Rect, gap: number): SequenceLayout {
    const slotRowRect = {...area, height: area.height * SLOT_ROW_HEIGHT_FRACTION};
    const panelTop = slotRowRect.height + 2 * gap;
    const panelRect = {...area, top: panelTop, height: area.height - panelTop};

    return {
        slotRects: getGridRects(slotRowRect, {cellCount, gap, aspectRatio: SLOT_ASPECT_RATIO}),
        panelRect,
        pictureRects: getGridRects(insetRect(panelRect, gap), {cellCount, gap, aspectRatio: PICTURE_ASPECT_RATIO}),
    };
}
