import type {TextRun} from './readElements';

export type Bitmap = {data: Buffer; info: {width: number; height: number; channels: number}};

const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722];
/** A narrow glyph, such as I, leaves no background within its own box. */
const SIDE_MARGIN = 2;

/** WCAG 2's relative luminance of a colour written as "rgb(r, g, b)". */
function getLuminance(color: string) {
    return color
        .match(/\d+/g)
        .map(channel => Number(channel) / 255)
        .map(value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4))
        .reduce((sum, value, channelIndex) => sum + value * LUMINANCE_WEIGHTS[channelIndex], 0);
}

/** Samples the middle third of the box's height, which a text cut by a scroll edge shares with nothing else. */
function countPixelsByColor({data, info}: Bitmap, {x, y, width, height}: TextRun['firstLineBox']) {
    const pixelCounts = new Map<string, number>();
    const [top, bottom] = [y + height / 3, y + (2 * height) / 3].map(Math.round);
    const [left, right] = [x - SIDE_MARGIN, x + width + SIDE_MARGIN].map(Math.round);
    for (let row = Math.max(0, top); row < Math.min(info.height, bottom); row++) {
        for (let column = Math.max(0, left); column < Math.min(info.width, right); column++) {
            const offset = (row * info.width + column) * info.channels;
            const color = `rgb(${data[offset]}, ${data[offset + 1]}, ${data[offset + 2]})`;
            pixelCounts.set(color, (pixelCounts.get(color) ?? 0) + 1);
        }
    }
    return pixelCounts;
}

/**
 * The WCAG 2 contrast ratio of a text against the most frequent other colour on its first line. It is null when no pixel has
 * the text's colour, which means that the text is covered, scrolled away or faded.
 */
export function measureContrast(bitmap: Bitmap, {firstLineBox, color}: TextRun) {
    const pixelCounts = countPixelsByColor(bitmap, firstLineBox);
    if (!pixelCounts.delete(color) || pixelCounts.size === 0) {
        return null;
    }
    const [[backgroundColor]] = [...pixelCounts].sort(([, leftCount], [, rightCount]) => rightCount - leftCount);
    const luminances = [color, backgroundColor].map(getLuminance);
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}
