import {expect} from '@playwright/test';
import {PreviewPage} from '../browser/PreviewPage';
import {test} from '../browser/test';
import {createClearedLevels} from '../fixtures/createClearedLevels';

test('every level node takes a tap on a 320x568 screen', async ({page}) => {
    await page.setViewportSize({width: 320, height: 568});
    const app = await PreviewPage.launchApp(page, {levelProgress: createClearedLevels('image', [3, 3, 3, 3, 3, 3, 3])});
    await app.tapButton('Level Mode');

    for (let levelNumber = 1; levelNumber <= 8; levelNumber++) {
        const node = app.getButton(`Level ${levelNumber}`);
        await expect(node).toBeInViewport({ratio: 1});
        await node.tap({trial: true});
    }
});
