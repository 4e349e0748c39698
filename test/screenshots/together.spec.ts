import {enterTeamNames, findDuelOption, playDuel, startDuel} from '../browser/playTogether';
import {defineScene} from './defineScene';

for (const modeId of ['duelWhatIsThis', 'duelFindPhoto'] as const) {
    defineScene(modeId, {}, async (app, saveScreenshot, rotateDevice) => {
        await startDuel(app, modeId);
        await rotateDevice();
        await saveScreenshot(`${modeId}-countdown`);
        await app.screen.getByRole('heading', {name: app.t('duel.getReady')}).waitFor({state: 'hidden'});
        await saveScreenshot(`${modeId}-prompt`, 300);
        const wrongOption = await findDuelOption(app, 'left', false);
        const correctOption = await findDuelOption(app, 'right', true);
        await wrongOption.tap();
        await saveScreenshot(`${modeId}-locked`, 400);
        await correctOption.tap();
        await saveScreenshot(`${modeId}-scored`, 300);
        await app.tapButton(app.t('pause.open'));
        await saveScreenshot(`${modeId}-pause`);
    });
}

for (const leftPointCount of [4, 5]) {
    defineScene(`duel result with ${leftPointCount} left points`, {}, async (app, saveScreenshot, rotateDevice) => {
        await startDuel(app, 'duelFindPhoto');
        await rotateDevice();
        await playDuel(app, leftPointCount);
        await app.getButton(app.t('duel.rematch')).waitFor();
        await saveScreenshot(`duel-result-${leftPointCount}`, 2000);
    });
}

for (const teamNames of [
    ['Tigers', 'Pandas'],
    ['Tigers', 'Pandas', 'Owls'],
    ['Les Lucioles', 'ぱんだぐみ', '{{braces}}', 'Owls'],
]) {
    const prefix = `master-${teamNames.length}-teams`;

    defineScene(prefix, {}, async (app, saveScreenshot, rotateDevice) => {
        await app.startQuiz('quizMaster');
        await enterTeamNames(app, teamNames);
        await saveScreenshot(`${prefix}-setup`);
        await app.tapButton(app.t('setup.start'));
        for (const name of [...teamNames.slice(0, -1), ...teamNames.slice(0, -2)]) {
            await app.tapButton(`${app.t('master.addPoint')}, ${name}`);
        }
        await app.tapButton(app.t('master.reveal'));
        await saveScreenshot(`${prefix}-revealed`);
        await app.tapButton(app.t('master.finish'));
        await saveScreenshot(`${prefix}-podium`, 1500);
        await rotateDevice();
        await saveScreenshot(`${prefix}-podium-landscape`);
        await app.tapButton(app.t('master.keepPlaying'));
        await saveScreenshot(`${prefix}-landscape`);
    });
}

defineScene('master name errors', {}, async (app, saveScreenshot) => {
    await app.startQuiz('quizMaster');
    await enterTeamNames(app, ['Owls', 'owls', '', 'The Strawberries']);
    await saveScreenshot('master-name-errors');
});
