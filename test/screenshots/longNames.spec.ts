import {answerOptionQuestion} from '../browser/answerOptionQuestion';
import {enterTeamNames, findDuelOption, startDuel} from '../browser/playTogether';
import {createTargetRecords} from '../fixtures/createTargetRecords';
import {defineScene} from './defineScene';
import {relaunchWithConstantRandom} from './relaunchWithConstantRandom';

// "Groseille à maquereau" is the longest name.
const records = createTargetRecords(['gooseberry']);

for (const modeId of ['whatIsThis', 'findPhoto'] as const) {
    defineScene(`long name in ${modeId}`, {records}, async (app, saveScreenshot) => {
        await relaunchWithConstantRandom(app);
        await app.startQuiz(modeId);
        await answerOptionQuestion(app, false);
        await saveScreenshot(`long-name-${modeId}`);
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
