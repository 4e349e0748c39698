import {getUnlockedLevelLabels, selectTab} from '../app/levelMapActions';
import {getScreen, renderApp} from '../app/renderApp';
import {answerQuestions, pressControl} from '../app/userActions';

it('check 1: a fresh install has 10 coins and only level 1 of each track unlocked', async () => {
    await renderApp();
    expect(getScreen().getByLabelText('10 coins')).toBeOnTheScreen();

    await pressControl(/^Level Mode/);
    expect(getScreen().getByLabelText(/^Image Quiz badge/)).toBeOnTheScreen();
    expect(getUnlockedLevelLabels()).toEqual(['Level 1, ready to play']);

    await selectTab('Voice');
    expect(getScreen().getByLabelText(/^Voice Quiz badge/)).toBeOnTheScreen();
    expect(getUnlockedLevelLabels()).toEqual(['Level 1, ready to play']);
});

it('check 3: 8 of 10 on Image level 1 earns 2 stars and 8 coins, and unlocks level 2', async () => {
    const services = await renderApp();
    await pressControl(/^Level Mode/);
    await pressControl(/^Level 1/);

    await answerQuestions(services, {correctCount: 8, wrongCount: 2});
    expect(getScreen().getByLabelText('2 stars')).toBeOnTheScreen();
    expect(getScreen().getByLabelText('8 coins earned')).toBeOnTheScreen();

    await pressControl('Close');
    expect(getUnlockedLevelLabels()).toEqual(['Level 1, 2 stars', 'Level 2, ready to play']);
});

it('check 6: Voice level 1 without permission shows the message and Open Settings', async () => {
    const services = await renderApp();
    services.permissions.microphoneStatus = 'denied';
    await pressControl(/^Level Mode/);
    await selectTab('Voice');

    await pressControl(/^Level 1/);

    expect(getScreen().getByText('Voice quiz needs the microphone')).toBeOnTheScreen();
    expect(getScreen().getByRole('button', {name: 'Open Settings'})).toBeEnabled();
});
