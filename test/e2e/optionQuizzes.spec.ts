import {expect} from '@playwright/test';
import {answerOptionQuestion} from '../browser/answerOptionQuestion';
import {PreviewPage} from '../browser/PreviewPage';
import {test} from '../browser/test';

async function answerFiveQuestions(app: PreviewPage) {
    for (let questionIndex = 0; questionIndex < 5; questionIndex++) {
        await answerOptionQuestion(app, true);
        await app.waitForAdvance();
    }
}

for (const modeId of ['whatIsThis', 'findPhoto', 'findSame', 'findOddOne', 'closeUp', 'shadow'] as const) {
    test(`${modeId} plays to a perfect result`, async ({page}) => {
        const app = await PreviewPage.launchApp(page);
        await app.startQuiz(modeId);

        await answerFiveQuestions(app);

        await expect(app.screen.getByLabel('5 of 5 correct')).toBeVisible();
    });
}

test('coins and stars survive a relaunch', async ({page}) => {
    const app = await PreviewPage.launchApp(page);
    await app.startQuiz('whatIsThis');
    await answerFiveQuestions(app);

    await page.reload();
    await app.tapButton('Quiz List');

    await expect(app.screen.getByLabel('20 coins')).toBeVisible();
    await expect(app.getButton('What is this?, 3 stars')).toBeVisible();
});

test('a double tap on Start opens one session and buys no hint', async ({page}) => {
    const app = await PreviewPage.launchApp(page);
    await app.openSetup('whatIsThis');

    await app.getButton('Start').dblclick({position: {x: 300, y: 30}});

    await expect(app.screen.getByLabel('10 coins')).toBeVisible();
    expect(await app.getRecord('sessions')).toHaveLength(1);
});
