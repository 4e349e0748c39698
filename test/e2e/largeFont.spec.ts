import {expect} from '@playwright/test';
import {answerOptionQuestion} from '../browser/answerOptionQuestion';
import {enlargeFonts} from '../browser/enlargeFonts';
import {PreviewPage} from '../browser/PreviewPage';
import {test} from '../browser/test';

test.use({viewport: {width: 320, height: 568}, locale: 'fr-FR'});

test('Retry and Home stay readable on a small French Result with ten missed foods and a large font', async ({page}) => {
    await enlargeFonts(page);
    const app = await PreviewPage.launchApp(page);
    await app.startQuiz('whatIsThis', 10);

    for (let questionIndex = 0; questionIndex < 10; questionIndex++) {
        await answerOptionQuestion(app, false);
        await app.waitForAdvance();
    }

    for (const label of ['Rejouer', 'Accueil']) {
        const text = app.getButton(label).getByText(label);
        await expect(app.getButton(label)).toBeInViewport({ratio: 1});
        expect(await text.evaluate(element => element.scrollWidth - element.clientWidth)).toBe(0);
    }
});
