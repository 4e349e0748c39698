import {COLORS, HUES, SCENERY_COLORS} from '../../src/styles/colors';
import {renderSvg} from '../renderSvg';
import {writeImage} from '../writeImage';

// iOS shares one decoded PNG between all pieces, but would decode a WebP for each.
const OUTPUT_PATH = 'assets/images/jigsaw-backdrop.png';
const VIEW_BOX_SIZE = 120;
const IMAGE_SIZE = 1200;

const SKY = `
    <linearGradient id="sky" x2="0" y2="1">
        <stop offset="0" stop-color="${SCENERY_COLORS.skyTop}"/>
        <stop offset="0.7" stop-color="${SCENERY_COLORS.skyBottom}"/>
    </linearGradient>
    <rect width="100%" height="100%" fill="url(#sky)"/>`;

const SUN = `
    <circle cx="18" cy="18" r="9.5" fill="${HUES.yellow.fill}"/>
    <path stroke="${HUES.yellow.fill}" stroke-width="2" stroke-linecap="round"
        d="M18 3v2.5M18 30.5v2.5M3 18h2.5M30.5 18h2.5
           M7.4 7.4l1.8 1.8M26.8 26.8l1.8 1.8M7.4 28.6l1.8-1.8M26.8 9.2l1.8-1.8"/>`;

const HILLS = `
    <path d="M0 72q30-8 60 2t60-6v52h-120z" fill="${SCENERY_COLORS.farHill}"/>
    <path d="M0 92q35-12 70-2t50-4v34h-120z" fill="${SCENERY_COLORS.nearHill}"/>
    <path d="M40 120q18-14 15-33l10 1.7q12 14 11 31.3z" fill="${SCENERY_COLORS.path}"/>`;

const TREE = `
    <rect x="8.5" y="60" width="3" height="13" rx="1" fill="${SCENERY_COLORS.trunk}"/>
    <circle cx="10" cy="56" r="7.5" fill="${SCENERY_COLORS.foliage}"/>`;

function drawRainbowBand(color: string, bandIndex: number): string {
    return `<circle cx="124" cy="48" r="${41 - bandIndex * 3.5}"
        fill="none" stroke="${color}" stroke-opacity="0.55" stroke-width="3.5"/>`;
}

function drawCloud(x: number, y: number): string {
    return `<path transform="translate(${x} ${y})" fill="${COLORS.surface}"
        d="M4 12a4 4 0 0 1 0.5-8a6 6 0 0 1 11-0.5a4.3 4.3 0 0 1 1.5 8.5z"/>`;
}

function drawFlower(x: number, y: number, color: string): string {
    return `
        <path transform="translate(${x} ${y})" fill="${color}"
            d="M-2-2a2.2 2.2 0 1 1 4 0a2.2 2.2 0 1 1 0 4a2.2 2.2 0 1 1-4 0a2.2 2.2 0 1 1 0-4z"/>
        <circle cx="${x}" cy="${y}" r="1.8" fill="${HUES.yellow.fill}"/>`;
}

/** A landscape with a different detail in each ninth around the centre, so that no two pieces look alike. */
async function renderJigsawBackdrop(): Promise<void> {
    const shapes = [
        SKY,
        SUN,
        ...[HUES.red.fill, HUES.yellow.fill, HUES.green.fill, HUES.purple.fill].map(drawRainbowBand),
        drawCloud(50, 4),
        drawCloud(98, 44),
        HILLS,
        TREE,
        drawFlower(10, 101, HUES.red.fill),
        drawFlower(22, 111, HUES.red.fill),
        drawFlower(110, 100, HUES.purple.fill),
        drawFlower(99, 111, COLORS.surface),
    ];
    writeImage(OUTPUT_PATH, await renderSvg(shapes.join(''), VIEW_BOX_SIZE, IMAGE_SIZE));
}

renderJigsawBackdrop();
