import 'react-native-gesture-handler/jestSetup';
import {act} from '@testing-library/react-native';
import {StyleSheet} from 'react-native';
import {State} from 'react-native-gesture-handler';
import {fireGestureHandler, getByGestureTestId} from 'react-native-gesture-handler/jest-utils';
import {getCenter, getOffsetFromCenter, type Rect} from '../../src/screens/Quiz/boards/Puzzle/geometry';
import type {Point} from '../../src/styles/metrics';
import {createFakeServices} from '../fakes/createFakeServices';
import {createTargetRecords} from '../fixtures/createTargetRecords';
import {advanceTime, getScreen, launchApp} from './renderApp';
import {pressInOneFrame, startQuiz} from './userActions';

/** Launches the app and starts 5 questions of a mode, of which the first selected target is `foodId`. */
export async function startQuizWithTarget(modeName: string, foodId: string) {
    const services = await launchApp({
        ...createFakeServices({records: createTargetRecords([foodId])}),
        getRandom: () => 0.3,
    });
    await startQuiz(modeName, '5 questions');
    return services;
}

export function pressTestIds(...testIds: string[]) {
    return pressInOneFrame(testIds.map(testId => getScreen().getByTestId(testId)));
}

/** The element's rectangle within the board, from the absolute positions of its ancestors. */
function getBoardRect(testId: string): Rect {
    const rects: Rect[] = [];
    for (let node = getScreen().getByTestId(testId); node; node = node.parent) {
        const style = typeof node.type === 'string' ? StyleSheet.flatten(node.props.style) : undefined;
        if (style?.position === 'absolute' && style.width !== undefined) {
            rects.push(style);
        }
    }
    return rects.reduce((rect, parent) => ({...rect, left: rect.left + parent.left, top: rect.top + parent.top}));
}

/** Drags from the centre of an element, whose gesture has the same test id. */
export async function dragByOffset(testId: string, {x, y}: Point, {isCancelled = false} = {}) {
    const {width, height} = getBoardRect(testId);
    const position = {x: width / 2 + x, y: height / 2 + y};
    const finalState = isCancelled ? State.CANCELLED : State.END;
    const events = [{state: State.BEGAN}, {state: State.ACTIVE}, position, {...position, state: finalState}];
    act(() => fireGestureHandler(getByGestureTestId(testId), events));
    await advanceTime(0);
}

export function dragBetween(sourceTestId: string, targetTestId: string, options = {}) {
    const offset = getOffsetFromCenter(getBoardRect(sourceTestId), getCenter(getBoardRect(targetTestId)));
    return dragByOffset(sourceTestId, offset, options);
}
