import {answerVoiceQuestion, speakTranscript, submitTranscript} from '../browser/answerVoiceQuestion';
import {defineScene} from './defineScene';

defineScene('voice attempts', {}, async (app, saveScreenshot) => {
    await app.startQuiz('sayOutLoud');
    await saveScreenshot('voice-ready');
    await app.tapButton(app.t('voice.speak'));
    await saveScreenshot('voice-listening');
    await submitTranscript(app, 'I think it is the one that we had for breakfast at the beach last summer');
    await saveScreenshot('voice-second-try');
    await speakTranscript(app, '');
    await saveScreenshot('voice-revealed');
    await app.waitForAdvance();
    await speakTranscript(app, '/unsupported');
    await saveScreenshot('voice-unsupported');
    await app.tapButton(app.t('voice.tryAgain'));
    await speakTranscript(app, '');
    await speakTranscript(app, '/network');
    await saveScreenshot('voice-network');
});

defineScene('voice in Korean', {records: {profile: {targetLanguage: 'ko'}}}, async (app, saveScreenshot) => {
    await app.startQuiz('sayOutLoud');
    await saveScreenshot('voice-ready-korean');
    await answerVoiceQuestion(app, true);
    await saveScreenshot('voice-correct-korean', 300);
});

defineScene('voice denied', {}, async (app, saveScreenshot) => {
    await app.page.getByLabel('Deny the microphone').dispatchEvent('click');
    await app.startQuiz('sayOutLoud');
    await saveScreenshot('voice-denied');
});

defineScene('voice permission request', {}, async (app, saveScreenshot) => {
    await app.page.getByLabel('Keep the permission dialog open').dispatchEvent('click');
    await app.startQuiz('sayOutLoud');
    await saveScreenshot('voice-requesting-permission');
});
