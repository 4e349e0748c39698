import {expect} from '@playwright/test';
import {answerVoiceQuestion} from '../browser/answerVoiceQuestion';
import {PreviewPage} from '../browser/PreviewPage';
import {test} from '../browser/test';

test('sayOutLoud plays to its result', async ({page}) => {
    const app = await PreviewPage.launchApp(page);
    await app.startQuiz('sayOutLoud');

    for (const isCorrect of [true, false, true, true, true]) {
        await answerVoiceQuestion(app, isCorrect);
        await app.waitForAdvance();
    }

    await expect(app.screen.getByLabel('4 of 5 correct')).toBeVisible();
});
