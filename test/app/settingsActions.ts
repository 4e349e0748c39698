import {fireEvent} from '@testing-library/react-native';
import {MIN_TRANSITION_MS} from '../../src/navigation/TransitionTracker';
import {solveGateChallenge} from '../fixtures/solveGateChallenge';
import {advanceTime, getScreen} from './renderApp';
import {pressControl} from './userActions';

export function getGateSum() {
    return solveGateChallenge(getScreen().getByTestId('gate-challenge').props.children);
}

/** Activates keypad keys as a screen reader does; the end-to-end tests touch them. */
export function pressKeys(...keyLabels: string[]) {
    for (const keyLabel of keyLabels) {
        fireEvent(getScreen().getByLabelText(keyLabel), 'accessibilityAction', {nativeEvent: {actionName: 'activate'}});
    }
}

export async function submitGateAnswer(answer: number) {
    pressKeys(...String(answer), 'Check answer');
    await advanceTime(MIN_TRANSITION_MS);
}

/** Opens Settings from Home, through the parent gate. */
export async function openSettings() {
    await pressControl(/^Settings/);
    await submitGateAnswer(getGateSum());
}

/** Opens the Settings row whose label matches `rowLabel` and selects a choice on its screen. */
export async function selectSetting(rowLabel: RegExp, choiceLabel: string) {
    await pressControl(rowLabel);
    await pressControl(choiceLabel);
}
