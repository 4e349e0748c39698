import type {Page} from '@playwright/test';
import {SIZE_CLASS_SCALES} from '../../src/styles/metrics';
import {MAX_ENLARGED_FONT_SIZE, MAX_FONT_SCALE} from '../../src/styles/typography';

/** Runs in the page. A truncated text shrinks again, as under `adjustsFontSizeToFit`, but not below its normal size. */
function zoomTexts({maxScale, maxFontSize}) {
    function isTruncated({scrollWidth, clientWidth, scrollHeight, clientHeight, style}) {
        const hasHiddenLine = scrollHeight > clientHeight + parseFloat(style.fontSize) / 2;
        return scrollWidth > clientWidth || (style.webkitLineClamp !== '' && hasHiddenLine);
    }

    new MutationObserver(() => {
        const texts = document.querySelectorAll('.screen:not([inert]) [dir="auto"]:not([style*="FontAwesome"])');
        for (const text of texts) {
            text.style.zoom = Math.min(maxScale, Math.max(1, maxFontSize / parseFloat(text.style.fontSize)));
        }
        for (const text of texts) {
            while (text.style.zoom > 1 && isTruncated(text)) {
                text.style.zoom = Math.max(1, text.style.zoom - 0.05);
            }
        }
    }).observe(document, {childList: true, subtree: true, attributeFilter: ['class']});
}

/** A browser has no system font scale, so this imitates the largest one on a small phone. Call it before the launch. */
export async function enlargeFonts(page: Page) {
    const maxFontSize = MAX_ENLARGED_FONT_SIZE * SIZE_CLASS_SCALES.compact;
    await page.addInitScript(zoomTexts, {maxScale: MAX_FONT_SCALE, maxFontSize});
}
