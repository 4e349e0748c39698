import 'react-native-gesture-handler/jestSetup';
import {act, within} from '@testing-library/react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {fireGestureHandler} from 'react-native-gesture-handler/jest-utils';
import {MultiTouchCard} from '../../src/components/MultiTouchCard';
import type {DuelSide} from '../../src/entities/DuelResult';
import type {FakeServices} from '../fakes/createFakeServices';
import {advanceTime, getScreen} from './renderApp';
import {getTargetFood, startQuiz} from './userActions';

type DuelTap = {side: DuelSide; isCorrect: boolean};

export function getSide(side: DuelSide) {
    return within(getScreen().getByTestId(`side-${side}`));
}

export async function waitForCountdown() {
    await advanceTime(800);
    await advanceTime(800);
    await advanceTime(800);
}

/** Starts a 1:1 mode and waits for its first options. */
export async function startDuel(modeName = '1:1 Find the Photo') {
    await startQuiz(modeName);
    await waitForCountdown();
    await advanceTime(1500);
}

/** Fires the tap gesture of one option per entry of `taps`, all before the next render. */
export async function fireDuelTaps(services: FakeServices, ...taps: DuelTap[]) {
    const testID = `food-${getTargetFood(services).id}`;
    const gestures = taps.map(({side, isCorrect}) => {
        const cards = getSide(side).UNSAFE_getAllByType(MultiTouchCard);
        const [card] = cards.filter(candidate => candidate.findAllByProps({testID}).length > 0 === isCorrect);
        return card.findByType(GestureDetector).props.gesture;
    });
    await advanceTime(0);
    await act(async () => gestures.forEach(gesture => fireGestureHandler(gesture)));
}

/** Also lets the screen record the point. */
export async function tapDuelOptions(services: FakeServices, ...taps: DuelTap[]) {
    await fireDuelTaps(services, ...taps);
    await advanceTime(0);
}
