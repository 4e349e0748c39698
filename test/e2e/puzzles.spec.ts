import {expect} from '@playwright/test';
import {PreviewPage} from '../browser/PreviewPage';
import {
    dragPieceToSlot,
    solveCards,
    solveConnect,
    solveJigsaw,
    solveSequence,
    solveWord,
} from '../browser/solvePuzzles';
import {test} from '../browser/test';
import {getCenter, TouchDrag} from '../browser/TouchDrag';

const PUZZLES = [
    {modeId: 'cardMatching', boardCount: 1, solveBoard: solveCards},
    {modeId: 'wordPuzzle', boardCount: 5, solveBoard: solveWord},
    {modeId: 'jigsaw', boardCount: 5, solveBoard: solveJigsaw},
    {modeId: 'matchConnect', boardCount: 1, solveBoard: solveConnect},
    {modeId: 'sequenceOrder', boardCount: 2, solveBoard: solveSequence},
] as const;

for (const {modeId, boardCount, solveBoard} of PUZZLES) {
    test(`${modeId} plays to a perfect result`, async ({page}) => {
        const app = await PreviewPage.launchApp(page);
        await app.startQuiz(modeId);

        for (let boardIndex = 0; boardIndex < boardCount; boardIndex++) {
            await solveBoard(app);
            await app.screen.getByTestId('feedback').waitFor();
            await app.waitForAdvance();
        }

        await expect(app.screen.getByLabel('5 of 5 correct')).toBeVisible();
    });
}

async function expectPieceCenteredOn(app: PreviewPage, testId: string) {
    const {x, y} = await getCenter(app.screen.getByTestId(testId));
    await expect
        .poll(() => getCenter(app.screen.getByTestId('piece-image-0')))
        .toEqual({x: expect.closeTo(x, -1), y: expect.closeTo(y, -1)});
}

const DRAG_INTERRUPTIONS: Record<string, (drag: TouchDrag, app: PreviewPage) => Promise<void>> = {
    'a cancelled drag': drag => drag.cancelTouch(),
    'a release off screen': async drag => {
        await drag.moveTo({x: -200, y: 400});
        await drag.releaseTouch();
    },
    'a pause during its drag': async (drag, app) => {
        await app.getButton('Pause').press('Enter');
        await drag.releaseTouch();
        await app.tapButton('Resume');
    },
};

for (const [interruption, interruptDrag] of Object.entries(DRAG_INTERRUPTIONS)) {
    test(`a jigsaw piece returns to the tray and stays movable after ${interruption}`, async ({page}) => {
        const app = await PreviewPage.launchApp(page);
        await app.startQuiz('jigsaw');
        const drag = await TouchDrag.startDrag(app.screen.getByTestId('piece-0'));
        await drag.moveTo(await getCenter(app.screen.getByTestId('slot-0')));
        await expectPieceCenteredOn(app, 'slot-0');

        await interruptDrag(drag, app);

        await expectPieceCenteredOn(app, 'piece-0');
        await dragPieceToSlot(app, 0);
        await expect(app.screen.getByTestId('slot-0')).toBeDisabled();
    });
}
