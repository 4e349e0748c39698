import type {FakeServices} from '../fakes/createFakeServices';
import {advanceTime} from './renderApp';
import {getTargetFood, pressControl, waitForAdvance} from './userActions';

export async function speakTranscript(services: FakeServices, transcript: string) {
    services.speechRecognizer.scriptTranscripts(transcript);
    await pressControl('Speak');
    await advanceTime(0);
}

export async function speakCorrectAnswers(services: FakeServices, answerCount: number) {
    for (let answerIndex = 0; answerIndex < answerCount; answerIndex++) {
        await speakTranscript(services, getTargetFood(services).names.en);
        await waitForAdvance();
    }
}
