import {solveGateChallenge} from '../fixtures/solveGateChallenge';
import type {PreviewPage} from './PreviewPage';

export async function openGate(app: PreviewPage) {
    await app.tapButton(app.t('home.settings'));
    await app.waitForTransition();
}

export async function solveGate(app: PreviewPage) {
    const sum = solveGateChallenge(await app.screen.getByTestId('gate-challenge').innerText());
    for (const digit of String(sum)) {
        await app.tapButton(digit);
    }
    await app.tapButton(app.t('gate.submit'));
}
