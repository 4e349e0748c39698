import type {Size} from '../../../../styles/metrics';
import {getCellLength, type Rect} from './geometry';

type Options = {
    cellCount: number;
    gap: number;
    /** The range of a cell's width divided by its height. */
    aspectRatio: {min: number; max: number};
};

type Grid = Size & {columnCount: number; rowCount: number};

function fitGrid(area: Size, columnCount: number, {cellCount, gap, aspectRatio}: Options): Grid {
    const rowCount = Math.ceil(cellCount / columnCount);
    const maxWidth = Math.max(0, getCellLength(area.width, columnCount, gap));
    const maxHeight = Math.max(0, getCellLength(area.height, rowCount, gap));
    return {
        columnCount,
        rowCount,
        width: Math.min(maxWidth, maxHeight * aspectRatio.max),
        height: Math.min(maxHeight, maxWidth / aspectRatio.min),
    };
}

/** The largest equal cells that fit `area`, in row-major order, with every row centred. */
export function getGridRects(area: Rect, options: Options): Rect[] {
    const {cellCount, gap} = options;
    const grids = Array.from({length: cellCount}, (_, gridIndex) => fitGrid(area, gridIndex + 1, options));
    const {columnCount, rowCount, width, height} = grids.reduce((largest, grid) =>
        grid.width * grid.height > largest.width * largest.height ? grid : largest,
    );

    return Array.from({length: cellCount}, (_, cellIndex) => {
        const rowIndex = Math.floor(cellIndex / columnCount);
        const columnIndex = cellIndex % columnCount;
        const rowCellCount = Math.min(columnCount, cellCount - rowIndex * columnCount);
        return {
            left: area.left + (area.width + gap) / 2 + (columnIndex - rowCellCount / 2) * (width + gap),
            top: area.top + (area.height + gap) / 2 + (rowIndex - rowCount / 2) * (height + gap),
            width,
            height,
        };
    });
}
