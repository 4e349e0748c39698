import type {PreviewPage} from '../browser/PreviewPage';

/** With `createTargetRecords`, this decides which foods a session asks about. */
export async function relaunchWithConstantRandom({page}: PreviewPage) {
    await page.addInitScript(() => {
        Math.random = () => 0.3;
    });
    await page.reload();
}
