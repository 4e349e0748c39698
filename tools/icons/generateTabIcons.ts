import {writeImage} from '../writeImage';
import {renderSvg} from '../renderSvg';

const ICON_SIZE_DP = 26;
const SCALE_SUFFIXES = ['', '@2x', '@3x'];

// The tab bar tints these, so only their alpha channel matters.
const ICON_SHAPES = {
    image: `
        <rect x="2.2" y="3.7" width="21.6" height="18.6" rx="4.6" fill="none" stroke="#000" stroke-width="2.4"/>
        <circle cx="8.6" cy="9.8" r="2.2"/>
        <path d="M3 19.5 8.2 14.6q.8-.7 1.6 0l1.9 1.8 4.3-4.9q.9-.9 1.8 0L23.4 18 21 22H5z"/>`,
    microphone: `
        <rect x="8.6" y="1" width="8.8" height="15" rx="4.4"/>
        <path d="M5.2 11.4a7.8 7.8 0 0 0 15.6 0M13 19.4v4.4M9 23.8h8"
            fill="none" stroke="#000" stroke-width="2.4" stroke-linecap="round"/>`,
};

export async function generateTabIcons(): Promise<void> {
    for (const [iconName, shapes] of Object.entries(ICON_SHAPES)) {
        for (const [index, suffix] of SCALE_SUFFIXES.entries()) {
            const icon = await renderSvg(shapes, ICON_SIZE_DP, ICON_SIZE_DP * (index + 1));
            writeImage(`assets/icons/${iconName}${suffix}.png`, icon);
        }
    }
}
