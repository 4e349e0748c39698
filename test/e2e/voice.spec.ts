import {expect} from '@playwright/test';
import {answerVoiceQuestion} from '../browser/answerVoiceQuestion';
import {PreviewPage} from '../browser/PreviewPage';
import {test} from '../browser/test';
import {createClearedLevels} from '../fixtures/createClearedLevels';

test('sayOutLoud plays to its result', async ({page}) => {
    const app = await PreviewPage.launchApp(page);
    await app.startQuiz('sayOutLoud');

    for (const isCorrect of [true, false, true, true, true]) {
        await answerVoiceQuestion(app, isCorrect);
        await app.waitForAdvance();
    }

    await expect(app.screen.getByLabel('4 of 5 correct')).toBeVisible();
});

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
