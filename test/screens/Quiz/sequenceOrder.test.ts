import {act} from '@testing-library/react-native';
import {getFood} from '../../../src/data/foods';
import {pressTestIds, startQuizWithTarget} from '../../app/puzzleActions';
import {getOutcomes} from '../../app/puzzleQueries';
import {advanceTime, getScreen} from '../../app/renderApp';
import {getStoredSession, pressControl} from '../../app/userActions';

const STEP_DURATION_MS = 1600;
const FIRST_PREVIEW_STEP_COUNT = 3;

function getSequenceNames(services) {
    return getStoredSession(services)
        .questionIds.slice(0, 2)
        .map(foodId => getFood(foodId).names.en);
}

async function waitForRecall() {
    for (let stepIndex = 0; stepIndex < FIRST_PREVIEW_STEP_COUNT; stepIndex++) {
        await advanceTime(STEP_DURATION_MS);
    }
}

it('speaks the instruction and then each food in order', async () => {
    const services = await startQuizWithTarget('Sequence Order', 'apple');

    await waitForRecall();

    expect(services.speechSynthesizer.spokenTexts).toEqual(['Remember the order!', ...getSequenceNames(services)]);
});

it('shows the next food only after the name has been spoken', async () => {
    const services = await startQuizWithTarget('Sequence Order', 'apple');
    services.speechSynthesizer.holdUtterances();
    await advanceTime(STEP_DURATION_MS);

    await advanceTime(STEP_DURATION_MS);
    expect(getScreen().getByLabelText(/^Number 1/)).toBeOnTheScreen();

    await act(async () => services.speechSynthesizer.finishUtterance());
    expect(getScreen().getByLabelText(/^Number 2/)).toBeOnTheScreen();
});

it('can be finished after a wrong tap', async () => {
    const services = await startQuizWithTarget('Sequence Order', 'apple');
    const secondId = getStoredSession(services).questionIds[1];
    await waitForRecall();
    await pressTestIds(`picture-${secondId}`);
    await advanceTime(900);

    await pressTestIds(`picture-${secondId}`);

    expect(getOutcomes(services)).toEqual([false, true]);
});

it('shows the same food after a pause', async () => {
    const services = await startQuizWithTarget('Sequence Order', 'apple');
    await advanceTime(STEP_DURATION_MS);

    await pressControl('Pause');
    await advanceTime(5000);
    await pressControl('Resume');

    expect(getScreen().getByLabelText(`Number 1: ${getSequenceNames(services)[0]}`)).toBeOnTheScreen();
});

it('advances only on Next under a screen reader', async () => {
    const services = await startQuizWithTarget('Sequence Order', 'apple');
    act(() => services.accessibility.setScreenReaderEnabled(true));

    await pressControl('Next');
    await advanceTime(5000);

    expect(services.accessibility.announcements).toEqual([
        'Watch closely!',
        `Number 1: ${getSequenceNames(services)[0]}`,
    ]);
});
