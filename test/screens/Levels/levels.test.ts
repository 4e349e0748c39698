import {screen} from '@testing-library/react-native';
import {getUnlockedLevelLabels} from '../../app/levelMapActions';
import {getScreen, renderApp} from '../../app/renderApp';
import {getStoredSession, pressControl, waitForAdvance} from '../../app/userActions';
import {speakCorrectAnswers, speakTranscript} from '../../app/voiceActions';
import {createClearedLevels} from '../../fixtures/createClearedLevels';

async function openVoiceMap(starCounts: number[]) {
    const levelProgress = createClearedLevels('voice', starCounts);
    const services = await renderApp({profile: {lastPlayedTrack: 'voice'}, levelProgress});
    await pressControl(/^Level Mode/);
    return services;
}

async function playCurrentLevel(services, {correctCount, wrongCount = 0}) {
    await pressControl(/ready to play$/);
    await speakCorrectAnswers(services, correctCount);
    for (let answerIndex = 0; answerIndex < wrongCount; answerIndex++) {
        await speakTranscript(services, 'tractor');
        await speakTranscript(services, 'rocket');
        await waitForAdvance();
    }
}

describe('the Level Map', () => {
    it('shows the stars of each cleared level and their total', async () => {
        await openVoiceMap([3, 2]);

        expect(getUnlockedLevelLabels()).toEqual(['Level 1, 3 stars', 'Level 2, 2 stars', 'Level 3, ready to play']);
        expect(getScreen().getByLabelText('5 of 24 stars')).toBeOnTheScreen();
    });

    it('replays a cleared level', async () => {
        const services = await openVoiceMap([3, 2]);

        await pressControl('Level 2, 2 stars');

        expect(getStoredSession(services).levelRef).toBe('voice-2');
    });

    it('shows an unlock only once it is visible again', async () => {
        const services = await openVoiceMap([]);

        await playCurrentLevel(services, {correctCount: 5});
        expect(screen.queryByLabelText('Level 2, ready to play')).toBeNull();

        await pressControl('Close');
        expect(getScreen().getByLabelText('Level 2, ready to play')).toBeEnabled();
    });

    it('shows the badge of a completed track', async () => {
        await openVoiceMap([2, 2, 2, 2, 2, 2, 2, 2]);

        expect(getScreen().getByLabelText('Voice Quiz badge, earned')).toBeOnTheScreen();
    });
});

describe("a level's Result", () => {
    it('starts the next level after a cleared one', async () => {
        const services = await openVoiceMap([]);
        await playCurrentLevel(services, {correctCount: 5});

        await pressControl('Next Level');

        expect(getStoredSession(services).levelRef).toBe('voice-2');
    });

    it('does not congratulate a failed level that earned a star', async () => {
        const services = await openVoiceMap([]);

        await playCurrentLevel(services, {correctCount: 3, wrongCount: 2});

        expect(getScreen().getByRole('heading', {name: 'Keep going!'})).toBeOnTheScreen();
    });

    it('says how many correct answers a failed level needs', async () => {
        const services = await openVoiceMap([]);

        await playCurrentLevel(services, {correctCount: 3, wrongCount: 2});

        expect(getScreen().getByText(/^Get 4 right to clear this level/)).toBeOnTheScreen();
        expect(getScreen().queryByLabelText('Next Level')).toBeNull();
    });

    it('awards the badge after level 8', async () => {
        const services = await openVoiceMap([2, 2, 2, 2, 2, 2, 2]);

        await playCurrentLevel(services, {correctCount: 15});

        expect(getScreen().getByText('Voice Quiz complete!')).toBeOnTheScreen();
        expect(getScreen().getByLabelText('Voice Quiz badge, earned')).toBeOnTheScreen();
    });
});
