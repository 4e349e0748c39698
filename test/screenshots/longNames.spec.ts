import type {ModeId} from '../../src/entities/QuizMode';
import {answerOptionQuestion} from '../browser/answerOptionQuestion';
import {enterTeamNames, findDuelOption, startDuel} from '../browser/playTogether';
import type {PreviewPage} from '../browser/PreviewPage';
import {createTargetRecords} from '../fixtures/createTargetRecords';
import {defineScene} from './defineScene';
import {relaunchWithConstantRandom} from './relaunchWithConstantRandom';

// "Groseille à maquereau" is the longest name.
const records = createTargetRecords(['gooseberry']);

async function answerFirstQuestionWrongly(app: PreviewPage, modeId: ModeId) {
    await relaunchWithConstantRandom(app);
    await app.startQuiz(modeId);
    await answerOptionQuestion(app, false);
}

for (const modeId of ['whatIsThis', 'findPhoto'] as const) {
    defineScene(`long name in ${modeId}`, {records}, async (app, saveScreenshot) => {
        await answerFirstQuestionWrongly(app, modeId);
        await saveScreenshot(`long-name-${modeId}`);
    });
}

const spanishRecords = createTargetRecords(['gooseberry'], {targetLanguage: 'es'});

for (const modeId of ['whatIsThis', 'findSame', 'findOddOne'] as const) {
    defineScene(`long translation in ${modeId}`, {records: spanishRecords}, async (app, saveScreenshot) => {
        await answerFirstQuestionWrongly(app, modeId);
        await saveScreenshot(`long-translation-${modeId}`);
    });
}

for (const modeId of ['duelWhatIsThis', 'duelFindPhoto'] as const) {
    defineScene(`long name in ${modeId}`, {records}, async (app, saveScreenshot, rotateDevice) => {
        await relaunchWithConstantRandom(app);
        await startDuel(app, modeId);
        await rotateDevice();
        await findDuelOption(app, 'left', true);
        await saveScreenshot(`long-name-${modeId}`);
    });
}

defineScene('long name in quizMaster', {records}, async (app, saveScreenshot, rotateDevice) => {
    await relaunchWithConstantRandom(app);
    await app.startQuiz('quizMaster');
    await enterTeamNames(app, ['Les Lucioles', 'Coccinelles', 'Les Hiboux', 'Hippopotames']);
    await app.tapButton(app.t('setup.start'));
    await rotateDevice();
    await app.tapButton(app.t('master.reveal'));
    await saveScreenshot('long-name-quizMaster');
});
