import {expect, type Locator} from '@playwright/test';
import {getFood} from '../../src/data/foods';
import {getSolutionTiles} from '../../src/rules/spelling';
import type {PreviewPage} from './PreviewPage';
import {getCenter, TouchDrag} from './TouchDrag';

/** The ids of the foods pictured within `locator`, in document order. */
function getPicturedFoodIds(locator: Locator) {
    return locator
        .getByTestId(/^food-/)
        .evaluateAll(images => images.map(image => String(image.dataset.testid).replace('food-', '')));
}

async function dragBetween(app: PreviewPage, sourceTestId: string, targetTestId: string) {
    const drag = await TouchDrag.startDrag(app.screen.getByTestId(sourceTestId));
    await drag.moveTo(await getCenter(app.screen.getByTestId(targetTestId)));
    await drag.releaseTouch();
}

export async function getCardFoodIds(app: PreviewPage) {
    await app.screen.getByTestId('card-0').waitFor();
    return getPicturedFoodIds(app.screen.getByTestId(/^card-/));
}

export async function matchPair(app: PreviewPage, foodId: string) {
    const cardFoodIds = await getCardFoodIds(app);
    await app.tapElement(app.screen.getByTestId(`card-${cardFoodIds.indexOf(foodId)}`));
    await app.tapElement(app.screen.getByTestId(`card-${cardFoodIds.lastIndexOf(foodId)}`));
}

export async function solveCards(app: PreviewPage) {
    for (const foodId of new Set(await getCardFoodIds(app))) {
        await matchPair(app, foodId);
    }
}

export async function getTargetTiles(app: PreviewPage) {
    const {targetLanguage} = await app.getRecord('profile');
    return getSolutionTiles(getFood(await app.getTargetId()).names[targetLanguage]);
}

export async function placeTiles(app: PreviewPage, tiles: string[]) {
    // A placed tile keeps its test id for one deferred render, but is selected at once.
    const trayTiles = app.screen.getByTestId('tray-tile').and(app.screen.locator('[aria-selected="false"]'));
    for (const tile of tiles) {
        await app.tapElement(trayTiles.and(app.screen.getByLabel(tile, {exact: true})).first());
    }
}

export async function solveWord(app: PreviewPage) {
    await placeTiles(app, await getTargetTiles(app));
}

export async function dragPieceToSlot(app: PreviewPage, pieceIndex: number) {
    await dragBetween(app, `piece-${pieceIndex}`, `slot-${pieceIndex}`);
}

export async function solveJigsaw(app: PreviewPage) {
    await app.screen.getByTestId('slot-0').waitFor();
    const pieceCount = await app.screen.getByTestId(/^slot-/).count();
    for (let pieceIndex = 0; pieceIndex < pieceCount; pieceIndex++) {
        await dragPieceToSlot(app, pieceIndex);
    }
}

/** The foods of a Match & Connect board, in the order of its pictures. */
export async function getConnectFoodIds(app: PreviewPage) {
    const pictures = app.screen.getByTestId(/^picture-/);
    await pictures.first().waitFor();
    return getPicturedFoodIds(pictures);
}

export async function drawLine(app: PreviewPage, nameId: string, pictureId: string) {
    await expect(app.screen.getByTestId(`picture-${pictureId}`)).toBeEnabled();
    await dragBetween(app, `name-${nameId}`, `picture-${pictureId}`);
}

export async function solveConnect(app: PreviewPage) {
    for (const foodId of await getConnectFoodIds(app)) {
        await drawLine(app, foodId, foodId);
    }
}

/** Waits for the end of the preview. The session lists its targets in the order in which they are shown. */
export async function getSequenceFoodIds(app: PreviewPage): Promise<string[]> {
    const pictures = app.screen.getByTestId(/^picture-/);
    await pictures.first().waitFor();
    const {questionIds, answers} = await app.getSession();
    return questionIds.slice(answers.length, answers.length + (await pictures.count()));
}

export async function tapPictures(app: PreviewPage, foodIds: string[]) {
    for (const foodId of foodIds) {
        await app.tapElement(app.screen.getByTestId(`picture-${foodId}`));
    }
}

export async function solveSequence(app: PreviewPage) {
    await tapPictures(app, await getSequenceFoodIds(app));
}
