import type {Page} from '@playwright/test';
import {SIZE_CLASS_SCALES} from '../../src/styles/metrics';
import {MAX_ENLARGED_FONT_SIZE, MAX_FONT_SCALE} from '../../src/styles/typography';

/** Runs in the page. */
function zoomTexts({maxScale, maxFontSize}) {
    new MutationObserver(() => {
        for (const text of document.querySelectorAll('[dir="auto"]:not([style*="FontAwesome"])')) {
            text.style.zoom = Math.min(maxScale, Math.max(1, maxFontSize / parseFloat(text.style.fontSize)));
        }
    }).observe(document, {childList: true, subtree: true});
}

/** A browser has no system font scale, so this imitates the largest one on a small phone. Call it before the launch. */
export async function enlargeFonts(page: Page) {
    const maxFontSize = MAX_ENLARGED_FONT_SIZE * SIZE_CLASS_SCALES.compact;
    await page.addInitScript(zoomTexts, {maxScale: MAX_FONT_SCALE, maxFontSize});
}
