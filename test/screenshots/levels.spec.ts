import {answerVoiceQuestion} from '../browser/answerVoiceQuestion';
import type {PreviewPage} from '../browser/PreviewPage';
import {createClearedLevels} from '../fixtures/createClearedLevels';
import {defineScene} from './defineScene';

const STAR_COUNTS = [3, 2, 3, 3, 2, 2, 3, 3];

function createRecords(imageClearedCount: number, voiceClearedCount: number) {
    const levelProgress = [
        ...createClearedLevels('image', STAR_COUNTS.slice(0, imageClearedCount)),
        ...createClearedLevels('voice', STAR_COUNTS.slice(0, voiceClearedCount)),
    ];
    return {levelProgress, profile: {lastPlayedTrack: 'voice'}};
}

async function playVoiceLevel(app: PreviewPage, wrongCount: number) {
    const {questionIds} = await app.getSession();
    for (let questionIndex = 0; questionIndex < questionIds.length; questionIndex++) {
        await answerVoiceQuestion(app, questionIndex >= wrongCount);
        await app.waitForAdvance();
    }
}

for (const [imageCount, voiceCount] of [
    [0, 3],
    [2, 7],
    [8, 5],
]) {
    const records = createRecords(imageCount, voiceCount);
    defineScene(`map with ${imageCount} and ${voiceCount} cleared`, {records}, async (app, saveScreenshot) => {
        await app.tapButton(app.t('home.levelMode'));
        await saveScreenshot(`map-voice-${voiceCount}`);
        await app.page.getByRole('tab', {name: app.t('trackTab.image'), exact: true}).tap();
        await saveScreenshot(`map-image-${imageCount}`);
    });
}

defineScene('level results', {records: createRecords(0, 0)}, async (app, saveScreenshot) => {
    await app.tapButton(app.t('home.levelMode'));
    await app.tapButton(app.t('levels.nodeLabel', {number: 1, detail: app.t('levels.current')}));
    await playVoiceLevel(app, 2);
    await saveScreenshot('level-failed', 1500);
    await app.tapButton(app.t('result.retry'));
    await playVoiceLevel(app, 1);
    await saveScreenshot('level-cleared', 1500);
    await app.tapButton(app.t('common.close'));
    await saveScreenshot('level-unlocked', 2000);
});

defineScene('track result', {records: createRecords(0, 7)}, async (app, saveScreenshot) => {
    await app.tapButton(app.t('home.continueLevel'));
    await playVoiceLevel(app, 0);
    await saveScreenshot('level-track-complete', 2000);
});
