import {act, fireEvent, screen} from '@testing-library/react-native';
import {Navigation} from 'react-native-navigation';
import {VISIBLE_SCREEN_TEST_ID} from 'react-native-navigation/Mock';
import {getFood} from '../../src/data/foods';
import {MIN_TRANSITION_MS} from '../../src/navigation/TransitionTracker';
import type {FakeServices} from '../fakes/createFakeServices';
import {advanceTime, getScreen} from './renderApp';

const MAX_FEEDBACK_DURATION_MS = 2200;

/** Presses the control with this accessibility label, then waits for the transition that it may have started. */
export async function pressControl(label: string | RegExp) {
    fireEvent.press(getScreen().getByLabelText(label));
    await advanceTime(MIN_TRANSITION_MS);
}

/** Presses every element before React renders again. */
export async function pressInOneFrame(elements) {
    act(() => elements.forEach(element => fireEvent.press(element)));
    await advanceTime(0);
}

export async function openSetup(modeName: string) {
    await pressControl(/^Quiz List/);
    await pressControl(new RegExp(`^${modeName.replace('?', '\\?')}`));
}

/** Starts a mode from Home, after selecting the Setup choices with the labels in `choiceLabels`. */
export async function startQuiz(modeName: string, ...choiceLabels: string[]) {
    await openSetup(modeName);
    for (const choiceLabel of choiceLabels) {
        await pressControl(choiceLabel);
    }
    await pressControl('Start');
}

export function getStoredSession(services: FakeServices) {
    return services.storage.getRecord('sessions').at(-1);
}

/** The first target food without an answer. */
export function getTargetFood(services: FakeServices) {
    const {questionIds, answers} = getStoredSession(services);
    return getFood(questionIds[answers.length]);
}

/** The option that shows the target's name or picture or, when `isCorrect` is false, the first other one. */
export function getOption(services: FakeServices, isCorrect: boolean) {
    const {id, names} = getTargetFood(services);
    const options = getScreen().getAllByTestId(/^option-/);
    const [targetOption] = options.filter(
        option =>
            Object.values(names).includes(option.props.accessibilityLabel) ||
            option.findAllByProps({testID: `food-${id}`}).length > 0,
    );
    return isCorrect ? targetOption : options.filter(option => option !== targetOption)[0];
}

export async function waitForAdvance() {
    await advanceTime(MAX_FEEDBACK_DURATION_MS);
    await advanceTime(MIN_TRANSITION_MS);
}

/** Answers four-option questions: first `correctCount` correctly, then `wrongCount` wrongly. */
export async function answerQuestions(services: FakeServices, {correctCount = 0, wrongCount = 0}) {
    for (let answerIndex = 0; answerIndex < correctCount + wrongCount; answerIndex++) {
        fireEvent.press(getOption(services, answerIndex < correctCount));
        await waitForAdvance();
    }
}

/** The navigation mock has no hardware Back, so this presses a top bar button that emits the same event. */
export function pressSystemBack() {
    const visibleScreen = screen.getByTestId(VISIBLE_SCREEN_TEST_ID);
    const {componentId} = visibleScreen.find(node => node.props.componentId).props;
    const rightButtons = [{id: 'RNN.hardwareBackButton', testID: 'system-back'}];
    act(() => Navigation.mergeOptions(componentId, {topBar: {visible: true, rightButtons}}));
    fireEvent.press(getScreen().getByTestId('system-back'));
}
