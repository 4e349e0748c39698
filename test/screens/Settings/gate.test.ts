import {act} from '@testing-library/react-native';
import {advanceTime, getScreen, renderApp} from '../../app/renderApp';
import {getGateSum, pressKeys, submitGateAnswer} from '../../app/settingsActions';
import {pressControl} from '../../app/userActions';

beforeEach(async () => {
    await renderApp();
    await pressControl(/^Settings/);
});

it('asks a new sum after a wrong answer', async () => {
    const firstSum = getGateSum();

    await submitGateAnswer(firstSum + 1);

    expect(getScreen().getByText('Not quite. Try this one.')).toBeOnTheScreen();
    expect(getScreen().getByLabelText('Answer:')).toBeOnTheScreen();
    expect(getGateSum()).not.toBe(firstSum);
});

it('ignores an empty answer', () => {
    pressKeys('Check answer');

    expect(getScreen().getByText('Solve this to open Settings.')).toBeOnTheScreen();
});

it.each([
    [['1', '2', 'Delete', '3'], '13'],
    [['1', '2', '3', '4'], '123'],
])('turns the keys %j into the answer %s', (keyLabels, expectedAnswer) => {
    pressKeys(...keyLabels);

    expect(getScreen().getByLabelText(`Answer: ${expectedAnswer}`)).toBeOnTheScreen();
});

it('accepts an answer whose keys all arrive before the next render', async () => {
    const keyLabels = [...String(getGateSum()), 'Check answer'];

    act(() => pressKeys(...keyLabels));
    await advanceTime(0);

    expect(getScreen().getByLabelText('Reset Progress')).toBeOnTheScreen();
});

it('guards Settings again on the next visit', async () => {
    await submitGateAnswer(getGateSum());
    await pressControl('Close');

    await pressControl(/^Settings/);

    expect(getScreen().getByText('Ask a grown-up')).toBeOnTheScreen();
});
