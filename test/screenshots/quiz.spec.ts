import {getCategory} from '../../src/data/categories';
import {answerOptionQuestion} from '../browser/answerOptionQuestion';
import {defineScene} from './defineScene';

const modeBests = [
    {modeId: 'whatIsThis', bestStars: 3, bestCorrect: 10, plays: 2},
    {modeId: 'findPhoto', bestStars: 2, bestCorrect: 8, plays: 1},
];

defineScene('menus', {records: {modeBests}}, async (app, saveScreenshot) => {
    const berriesName = getCategory('berries').names[(await app.getRecord('profile')).uiLanguage];
    await saveScreenshot('home');
    await app.tapButton(app.t('quizList.title'));
    await saveScreenshot('list');
    await app.getButton(app.t('mode.quizMaster')).scrollIntoViewIfNeeded();
    await saveScreenshot('list-end');
    await app.tapButton(app.t('mode.findOddOne'));
    await saveScreenshot('setup');
    await app.selectChoice(berriesName);
    await saveScreenshot('setup-disabled');
    await app.tapButton(app.t('common.back'));
    await app.tapButton(app.t('mode.whatIsThis'));
    await app.selectChoice(berriesName);
    await saveScreenshot('setup-fewer-foods');
    await app.tapButton(app.t('setup.start'));
    await app.tapButton(app.t('play.hint'));
    await saveScreenshot('hint');
    await app.tapButton(app.t('pause.open'));
    await saveScreenshot('pause');
});

for (const modeId of ['whatIsThis', 'findPhoto', 'findSame', 'findOddOne', 'closeUp', 'shadow'] as const) {
    defineScene(modeId, {}, async (app, saveScreenshot) => {
        await app.startQuiz(modeId);
        await saveScreenshot(modeId);
        await answerOptionQuestion(app, false);
        await saveScreenshot(`${modeId}-wrong`);
    });
}

for (const modeId of ['whatIsThis', 'findPhoto'] as const) {
    defineScene(`${modeId} in Korean`, {records: {profile: {targetLanguage: 'ko'}}}, async (app, saveScreenshot) => {
        await app.startQuiz(modeId);
        await answerOptionQuestion(app, true);
        await saveScreenshot(`${modeId}-correct-korean`, 250);
    });
}

for (const correctCount of [0, 4, 5]) {
    defineScene(`result ${correctCount} of 5`, {}, async (app, saveScreenshot) => {
        await app.startQuiz('whatIsThis');
        for (let questionIndex = 0; questionIndex < 5; questionIndex++) {
            await answerOptionQuestion(app, questionIndex < correctCount);
            await app.waitForAdvance();
        }
        await saveScreenshot(`result-${correctCount}-of-5`, 2000);
    });
}
