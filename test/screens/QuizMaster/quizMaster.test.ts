import {act, fireEvent} from '@testing-library/react-native';
import {getFood} from '../../../src/data/foods';
import {advanceTime, getScreen, renderApp} from '../../app/renderApp';
import {getStoredSession, getTargetFood, pressControl, pressInOneFrame, startQuiz} from '../../app/userActions';

async function openTeams(secondTeamName = 'B') {
    const services = await renderApp();
    await startQuiz('Quiz Master');
    fireEvent.changeText(getScreen().getByLabelText('Team 2'), secondTeamName);
    return services;
}

async function startGame(secondTeamName) {
    const services = await openTeams(secondTeamName);
    await pressControl('Start');
    return services;
}

async function advanceToLastFood() {
    await startGame();
    for (let pressIndex = 0; pressIndex < 9; pressIndex++) {
        await pressControl('Next');
    }
}

function getSecondFoodName(services) {
    return getFood(getStoredSession(services).questionIds[1]).names.en;
}

it.each([
    [' ', 'Give this team a name.'],
    ['a', 'Another team has this name.'],
    ['The Strawberries', 'Use 12 characters or fewer.'],
])('refuses the team name "%s"', async (name, expectedMessage) => {
    await openTeams(name);

    expect(getScreen().getByText(expectedMessage)).toBeOnTheScreen();
    expect(getScreen().getByLabelText('Start')).toBeDisabled();
});

it('allows at most four teams', async () => {
    await openTeams();

    await pressControl('Add a Team');
    await pressControl('Add a Team');

    expect(getScreen().getByLabelText('Team 4')).toHaveDisplayValue('D');
    expect(getScreen().queryByLabelText('Add a Team')).toBeNull();
});

it.each(['{{count}}', '<b>&$t(a)', '🐼 熊猫'])('shows the team name "%s" as typed', async name => {
    await startGame(name);

    expect(getScreen().getByText(name)).toBeOnTheScreen();
    expect(getScreen().getByLabelText(`${name}, 0 points`)).toBeOnTheScreen();
});

it('stores the teams with their scores after an undo', async () => {
    const services = await startGame(' Owls ');

    await pressControl('Add a point, Owls');
    await pressControl('Add a point, Owls');
    await pressControl('Undo a point, Owls');

    expect(services.storage.getRecord('masterTeams')).toMatchObject([
        {name: 'A', score: 0},
        {name: 'Owls', score: 1},
    ]);
});

it('shows and speaks the name on Reveal', async () => {
    const services = await startGame();
    const targetName = getTargetFood(services).names.en;

    await pressControl('Reveal');

    expect(getScreen().getByText(targetName)).toBeOnTheScreen();
    expect(services.speechSynthesizer.spokenTexts).toEqual([targetName]);
});

it('disables Reveal in the render that its press causes', async () => {
    await startGame();

    fireEvent.press(getScreen().getByLabelText('Reveal'));

    expect(getScreen().getByLabelText('Reveal')).toBeDisabled();
});

it('enables Reveal in the render that a press on Next causes', async () => {
    await startGame();
    await pressControl('Reveal');

    fireEvent.press(getScreen().getByLabelText('Next'));

    expect(getScreen().getByLabelText('Reveal')).toBeEnabled();
});

it('keeps Reveal disabled when Next is pressed after the last reveal', async () => {
    await advanceToLastFood();
    await pressControl('Reveal');

    fireEvent.press(getScreen().getByLabelText('Next'));

    expect(getScreen().getByLabelText('Reveal')).toBeDisabled();
});

it('stops speaking the name on Next', async () => {
    const services = await startGame();
    services.speechSynthesizer.holdUtterances();
    await pressControl('Reveal');

    await pressControl('Next');

    expect(services.speechSynthesizer.isSpeaking).toBe(false);
});

it('enables Reveal again for the next food', async () => {
    await startGame();
    await pressControl('Reveal');

    await pressControl('Next');

    expect(getScreen().getByLabelText('Reveal')).toBeEnabled();
});

it('speaks the next name when Next and then Reveal are pressed in one frame', async () => {
    const services = await startGame();

    await pressInOneFrame([getScreen().getByLabelText('Next'), getScreen().getByLabelText('Reveal')]);
    await advanceTime(100);

    expect(services.speechSynthesizer.spokenTexts).toEqual([getSecondFoodName(services)]);
});

it('speaks the current name when Reveal and then Next are pressed in one frame', async () => {
    const services = await startGame();
    const targetName = getTargetFood(services).names.en;

    await pressInOneFrame([getScreen().getByLabelText('Reveal'), getScreen().getByLabelText('Next')]);
    await advanceTime(100);

    expect(services.speechSynthesizer.spokenTexts).toEqual([targetName]);
});

it('hides the next name when Reveal and then Next are pressed in one frame', async () => {
    const services = await startGame();

    await pressInOneFrame([getScreen().getByLabelText('Reveal'), getScreen().getByLabelText('Next')]);
    await advanceTime(100);

    expect(getScreen().getByLabelText('Question 2 of 10')).toBeOnTheScreen();
    expect(getScreen().queryByText(getSecondFoodName(services))).toBeNull();
});

it('speaks the name once when Reveal is pressed twice in one frame', async () => {
    const services = await startGame();
    const revealButton = getScreen().getByLabelText('Reveal');

    await pressInOneFrame([revealButton, revealButton]);
    await advanceTime(100);

    expect(services.speechSynthesizer.spokenTexts).toHaveLength(1);
});

it('advances once after a double tap on Next', async () => {
    await startGame();

    fireEvent.press(getScreen().getByLabelText('Next'));
    await advanceTime(150);
    await pressControl('Next');

    expect(getScreen().getByLabelText('Question 2 of 10')).toBeOnTheScreen();
});

it('advances on resume when a pause came directly after Next', async () => {
    const services = await startGame();
    fireEvent.press(getScreen().getByLabelText('Next'));
    act(() => services.appLifecycle.emitState('background'));
    await advanceTime(5000);

    await pressControl('Resume');

    expect(getScreen().getByLabelText('Question 2 of 10')).toBeOnTheScreen();
});

it('discards a pending Next on restart', async () => {
    const services = await startGame();
    fireEvent.press(getScreen().getByLabelText('Next'));
    act(() => services.appLifecycle.emitState('background'));

    await pressControl('Restart');

    expect(getScreen().getByLabelText('Question 1 of 10')).toBeOnTheScreen();
});

it('does not speak the name when Finish came directly after Reveal', async () => {
    const services = await startGame();
    fireEvent.press(getScreen().getByLabelText('Reveal'));

    await pressControl('Finish');

    expect(services.speechSynthesizer.spokenTexts).toEqual([]);
});

it('does not repeat a completed Next on resume', async () => {
    await startGame();
    await pressControl('Next');
    await pressControl('Pause');

    await pressControl('Resume');

    expect(getScreen().getByLabelText('Question 2 of 10')).toBeOnTheScreen();
});

it('keeps the screen awake only during play', async () => {
    const services = await startGame();
    expect(services.wakeLock.isAcquired).toBe(true);

    await pressControl('Finish');

    expect(services.wakeLock.isAcquired).toBe(false);
});

it('keeps the scores on Keep Playing', async () => {
    await startGame();
    await pressControl('Add a point, B');
    await pressControl('Finish');

    await pressControl('Keep Playing');

    expect(getScreen().getByLabelText('Question 1 of 10')).toBeOnTheScreen();
    expect(getScreen().getByLabelText('B, 1 point')).toBeOnTheScreen();
});

it('announces a team name error to a screen reader', async () => {
    const services = await openTeams('A');

    expect(services.accessibility.announcements).toEqual(['Another team has this name.']);
});
