import {expect} from '@playwright/test';
import type {DuelSide} from '../../src/entities/DuelResult';
import {findOptions} from './answerOptionQuestion';
import type {PreviewPage} from './PreviewPage';

/** Turns the viewport sideways, as a phone does for a landscape screen. */
export async function rotateToLandscape({page}: PreviewPage) {
    const sides = await page.evaluate(() => [window.innerWidth, window.innerHeight]);
    await page.setViewportSize({width: Math.max(...sides), height: Math.min(...sides)});
}

export async function startDuel(app: PreviewPage, modeId: 'duelWhatIsThis' | 'duelFindPhoto') {
    await app.openSetup(modeId);
    await app.tapButton(app.t('setup.start'));
}

/** Waits until `side` can answer, then returns its correct option or one wrong option. */
export async function findDuelOption(app: PreviewPage, side: DuelSide, isCorrect: boolean) {
    const sidePanel = app.screen.getByTestId(`side-${side}`);
    await expect(sidePanel.getByTestId('option-0')).toBeEnabled();
    const [option] = await findOptions(app, isCorrect, sidePanel);
    return option;
}

export async function playDuel(app: PreviewPage, leftPointCount: number) {
    for (let questionIndex = 0; questionIndex < 10; questionIndex++) {
        const option = await findDuelOption(app, questionIndex < leftPointCount ? 'left' : 'right', true);
        await app.tapElement(option);
        await expect(option).toBeHidden();
    }
}

export async function enterTeamNames(app: PreviewPage, names: string[]) {
    for (const [teamIndex, name] of names.entries()) {
        if (teamIndex >= 2) {
            await app.tapButton(app.t('teams.add'));
        }
        await app.screen.getByRole('textbox').nth(teamIndex).fill(name);
    }
}
