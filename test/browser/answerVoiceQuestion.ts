import {getFood} from '../../src/data/foods';
import type {PreviewPage} from './PreviewPage';

/** Ends the attempt in progress through the preview's typed recogniser. */
export async function submitTranscript(app: PreviewPage, transcript: string) {
    const input = app.page.getByLabel('Transcript');
    await input.fill(transcript);
    await input.press('Enter');
}

export async function speakTranscript(app: PreviewPage, transcript: string) {
    await app.tapButton(app.t('voice.speak'));
    await submitTranscript(app, transcript);
}

/** Says the target's name in the target language, or fails both attempts. */
export async function answerVoiceQuestion(app: PreviewPage, isCorrect: boolean) {
    const {targetLanguage} = await app.getRecord('profile');
    const name = getFood(await app.getTargetId()).names[targetLanguage];
    for (const transcript of isCorrect ? [name] : ['tractor', 'rocket']) {
        await speakTranscript(app, transcript);
    }
    await app.screen.getByTestId('feedback').waitFor();
}
