import type {Page} from '@playwright/test';
import {MAX_FONT_SCALE} from '../../src/styles/typography';

/** A browser has no system font scale, so this zooms each text, icons aside, by the largest factor that the app applies. */
export async function enlargeFonts(page: Page) {
    await page.addStyleTag({content: `div[dir="auto"]:not([style*="FontAwesome"]) {zoom: ${MAX_FONT_SCALE}}`});
}
