import {getWordSlots} from '../../../src/rules/spelling';
import {getItemLayouts} from '../../../src/screens/Quiz/boards/Connect/connectLayout';
import {getJigsawLayout} from '../../../src/screens/Quiz/boards/Jigsaw/getJigsawLayout';
import {getGridRects} from '../../../src/screens/Quiz/boards/Puzzle/getGridRects';
import {getWordLayout} from '../../../src/screens/Quiz/boards/Word/getWordLayout';

/** What a 320x568 screen leaves for a board. */
const SMALLEST_AREA = {left: 0, top: 0, width: 296, height: 356};
const GAP = 8;

function getPieceRects(rowCount: number, columnCount: number) {
    const trayPieceIndexes = [...Array(rowCount * columnCount).keys()];
    const {pieces} = getJigsawLayout(
        {kind: 'jigsaw', targetId: 'apple', rowCount, columnCount, trayPieceIndexes},
        SMALLEST_AREA,
        GAP,
    );
    return pieces.map(piece => piece.cellRect);
}

function getTileRects(name: string) {
    return getWordLayout(
        {kind: 'word', targetId: name, slots: getWordSlots(name), tiles: [...name]},
        SMALLEST_AREA,
        56,
        GAP,
    ).tileRects;
}

function getConnectRects(foodIds: string[]) {
    return getItemLayouts({kind: 'connect', targetIds: foodIds, pictureIds: foodIds}, SMALLEST_AREA, GAP).map(
        layout => layout.rect,
    );
}

it.each([
    {board: 'a 4-piece jigsaw', rects: getPieceRects(2, 2)},
    {board: 'a 6-piece jigsaw', rects: getPieceRects(2, 3)},
    {board: 'a 9-piece jigsaw', rects: getPieceRects(3, 3)},
    {board: 'a tray of 5 tiles', rects: getTileRects('apple')},
    {board: 'a tray of 10 tiles', rects: getTileRects('strawberry')},
    {board: '5 connections', rects: getConnectRects(['apple', 'kiwi', 'pear', 'plum', 'fig'])},
])('gives $board touch targets of 56 dp or more on the smallest screen', ({rects}) => {
    expect(Math.min(...rects.flatMap(({width, height}) => [width, height]))).toBeGreaterThanOrEqual(56);
});

it('chooses the grid with the largest cells and centres its last row', () => {
    const area = {left: 0, top: 20, width: 210, height: 210};

    expect(getGridRects(area, {cellCount: 3, gap: 10, aspectRatio: {min: 1, max: 1}})).toEqual([
        {left: 0, top: 20, width: 100, height: 100},
        {left: 110, top: 20, width: 100, height: 100},
        {left: 55, top: 130, width: 100, height: 100},
    ]);
});
