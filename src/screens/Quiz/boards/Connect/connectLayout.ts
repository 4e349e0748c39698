import type {ConnectQuestion} from '../../../../entities/Question';
import type {ConnectColumn, ConnectItem} from '../../../../rules/puzzles/connect';
import {EDGE_HEIGHT, type Point, type Size} from '../../../../styles/metrics';
import {getCellLength, getDistanceToRect, type Rect} from '../Puzzle/geometry';

// Fractions of the area's width.
const NAME_WIDTH_FRACTION = 0.45;
const MAX_NAME_HEIGHT_FRACTION = 0.22;
const PICTURE_WIDTH_FRACTION = 0.29;
const MAX_PICTURE_HEIGHT_FRACTION = 0.34;
const MAX_PICTURE_ASPECT_RATIO = 1.3;
/** A line that is released this close to a card ends on it. */
const DROP_DISTANCE = 24;

export type ItemLayout = {
    item: ConnectItem;
    rowIndex: number;
    rect: Rect;
    /** Where lines attach: the middle of the side that faces the other column. */
    anchor: Point;
};

/** The names on the left, followed by the pictures on the right. */
export function getItemLayouts({targetIds, pictureIds}: ConnectQuestion, area: Size, gap: number): ItemLayout[] {
    const rowHeight = getCellLength(area.height, targetIds.length, gap);
    const sizes: Record<ConnectColumn, Size> = {
        name: {
            width: area.width * NAME_WIDTH_FRACTION,
            height: Math.min(rowHeight, area.width * MAX_NAME_HEIGHT_FRACTION),
        },
        picture: {
            width: Math.min(rowHeight * MAX_PICTURE_ASPECT_RATIO, area.width * PICTURE_WIDTH_FRACTION),
            height: Math.min(rowHeight, area.width * MAX_PICTURE_HEIGHT_FRACTION),
        },
    };

    function getItemLayout(item: ConnectItem, rowIndex: number): ItemLayout {
        const {width, height} = sizes[item.column];
        const isName = item.column === 'name';
        const left = isName ? 0 : area.width - width;
        const top = rowIndex * (rowHeight + gap) + (rowHeight - height) / 2;
        const anchor = {x: isName ? width : left, y: top + (height - EDGE_HEIGHT) / 2};
        return {item, rowIndex, rect: {left, top, width, height}, anchor};
    }

    return [
        ...targetIds.map((foodId, rowIndex) => getItemLayout({column: 'name', foodId}, rowIndex)),
        ...pictureIds.map((foodId, rowIndex) => getItemLayout({column: 'picture', foodId}, rowIndex)),
    ];
}

/** The nearest item within DROP_DISTANCE of `point`. */
export function findDropTarget(layouts: ItemLayout[], point: Point): ConnectItem | undefined {
    const candidates = layouts
        .map(({item, rect}) => ({item, distance: getDistanceToRect(point, rect)}))
        .filter(({distance}) => distance <= DROP_DISTANCE)
        .sort((first, second) => first.distance - second.distance);
    return candidates.at(0)?.item;
}
