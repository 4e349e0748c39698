import {dragBetween} from '../app/puzzleActions';
import {getScreen, renderApp} from '../app/renderApp';
import {answerQuestions, startQuiz, waitForAdvance} from '../app/userActions';

const openConnection = jest.fn(() => {
    throw new TypeError('Network request failed');
});

beforeAll(() => {
    Object.assign(globalThis, {fetch: openConnection, XMLHttpRequest: openConnection, WebSocket: openConnection});
});

it('check 8: Shadow Quiz completes with no network', async () => {
    const services = await renderApp();
    await startQuiz('Shadow Quiz', '5 questions');

    await answerQuestions(services, {correctCount: 5});

    expect(getScreen().getByLabelText('5 of 5 correct')).toBeOnTheScreen();
    expect(openConnection).not.toHaveBeenCalled();
});

it('check 8: Jigsaw Puzzle completes with no network', async () => {
    await renderApp();
    await startQuiz('Jigsaw Puzzle', '5 questions');

    for (let questionIndex = 0; questionIndex < 5; questionIndex++) {
        for (const pieceIndex of [0, 1, 2, 3]) {
            await dragBetween(`piece-${pieceIndex}`, `slot-${pieceIndex}`);
        }
        await waitForAdvance();
    }

    expect(getScreen().getByLabelText('5 of 5 correct')).toBeOnTheScreen();
    expect(openConnection).not.toHaveBeenCalled();
});
