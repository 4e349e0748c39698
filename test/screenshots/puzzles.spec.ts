import {FOODS} from '../../src/data/foods';
import type {Food} from '../../src/entities/Food';
import type {ModeId} from '../../src/entities/QuizMode';
import {getSolutionTiles} from '../../src/rules/spelling';
import type {PreviewPage} from '../browser/PreviewPage';
import {
    dragPieceToSlot,
    drawLine,
    getCardFoodIds,
    getConnectFoodIds,
    getSequenceFoodIds,
    getTargetTiles,
    matchPair,
    placeTiles,
    solveSequence,
    tapPictures,
} from '../browser/solvePuzzles';
import {getCenter, TouchDrag} from '../browser/TouchDrag';
import {createTargetRecords} from '../fixtures/createTargetRecords';
import {defineScene} from './defineScene';
import {relaunchWithConstantRandom} from './relaunchWithConstantRandom';

const FEEDBACK_DELAY_MS = 400;

async function startWithConstantRandom(app: PreviewPage, modeId: ModeId) {
    await relaunchWithConstantRandom(app);
    await app.startQuiz(modeId);
}

function getFoodIds(isIncluded: (food: Food) => boolean) {
    return FOODS.filter(isIncluded).map(food => food.id);
}

defineScene('cards', {records: {profile: {imageStyle: 'toy', targetLanguage: 'ja'}}}, async (app, saveScreenshot) => {
    await app.startQuiz('cardMatching');
    await saveScreenshot('cards');
    const cardFoodIds = await getCardFoodIds(app);
    const [firstId, secondId, ...otherIds] = new Set(cardFoodIds);
    await matchPair(app, firstId);
    await app.screen.getByTestId(`card-${cardFoodIds.indexOf(secondId)}`).tap();
    await saveScreenshot('cards-matched');
    await app.screen.getByTestId(`card-${cardFoodIds.lastIndexOf(secondId)}`).tap();
    for (const foodId of otherIds) {
        await matchPair(app, foodId);
    }
    await saveScreenshot('cards-finished', FEEDBACK_DELAY_MS);
});

defineScene('word', {records: createTargetRecords(['orange'])}, async (app, saveScreenshot) => {
    await startWithConstantRandom(app, 'wordPuzzle');
    const tiles = await getTargetTiles(app);
    await placeTiles(app, tiles.slice(0, 1));
    await saveScreenshot('word');
    await placeTiles(app, tiles.slice(1));
    await saveScreenshot('word-correct', FEEDBACK_DELAY_MS);
});

defineScene(
    'word-short',
    {records: createTargetRecords(['apple'], {targetLanguage: 'zh'})},
    async (app, saveScreenshot) => {
        await startWithConstantRandom(app, 'wordPuzzle');
        await saveScreenshot('word-short');
        await placeTiles(app, (await getTargetTiles(app)).reverse());
        await saveScreenshot('word-short-wrong');
    },
);

const LONG_WORD_RECORDS = {
    'word-10-tiles': createTargetRecords(['strawberry'], {targetLanguage: 'en'}),
    'word-spaces': createTargetRecords(
        getFoodIds(({names}) => names.fr.split(' ').length === 3 && getSolutionTiles(names.fr).length === 10),
        {targetLanguage: 'fr'},
    ),
};

for (const [sceneName, records] of Object.entries(LONG_WORD_RECORDS)) {
    defineScene(sceneName, {records}, async (app, saveScreenshot) => {
        await startWithConstantRandom(app, 'wordPuzzle');
        const tiles = await getTargetTiles(app);
        await placeTiles(app, tiles.slice(0, 5));
        await saveScreenshot(sceneName);
        await placeTiles(app, tiles.slice(5).reverse());
        await saveScreenshot(`${sceneName}-wrong`);
    });
}

for (const [difficulty, pieceCount] of [
    [1, 4],
    [2, 6],
    [3, 9],
]) {
    const records = createTargetRecords(getFoodIds(food => food.difficulty === difficulty));
    defineScene(`jigsaw-${pieceCount}`, {records}, async (app, saveScreenshot) => {
        await startWithConstantRandom(app, 'jigsaw');
        await app.screen.getByTestId('piece-0').tap();
        await app.screen.getByTestId('slot-1').tap();
        await saveScreenshot(`jigsaw-${pieceCount}-wrong-slot`, 0);
        await app.screen.getByTestId('slot-0').tap();
        const slotCenter = await getCenter(app.screen.getByTestId('slot-1'));
        const drag = await TouchDrag.startDrag(app.screen.getByTestId('piece-1'));
        await drag.moveTo({x: slotCenter.x - 10, y: slotCenter.y + 40});
        await saveScreenshot(`jigsaw-${pieceCount}-dragging`);
        await drag.releaseTouch();
        for (let pieceIndex = 1; pieceIndex < pieceCount; pieceIndex++) {
            await dragPieceToSlot(app, pieceIndex);
        }
        await saveScreenshot(`jigsaw-${pieceCount}-finished`, FEEDBACK_DELAY_MS);
    });
}

defineScene('jigsaw-skipped', {records: {profile: {imageStyle: 'toy'}}}, async (app, saveScreenshot) => {
    await app.startQuiz('jigsaw');
    await app.tapButton(app.t('puzzle.jigsaw.skip'));
    await saveScreenshot('jigsaw-skipped');
});

const LONG_NAME_IDS = getFoodIds(({names}) => names.fr.length >= 19 || names.ja.length >= 8);
const CONNECT_RECORDS = {
    connect: createTargetRecords(LONG_NAME_IDS),
    'connect-romanized': createTargetRecords(LONG_NAME_IDS, {targetLanguage: 'ja'}),
};

for (const [sceneName, records] of Object.entries(CONNECT_RECORDS)) {
    defineScene(sceneName, {records}, async (app, saveScreenshot) => {
        await startWithConstantRandom(app, 'matchConnect');
        const [firstId, secondId, ...otherIds] = await getConnectFoodIds(app);
        await drawLine(app, firstId, firstId);
        const pictureCenter = await getCenter(app.screen.getByTestId(`picture-${secondId}`));
        const drag = await TouchDrag.startDrag(app.screen.getByTestId(`name-${secondId}`));
        await drag.moveTo({x: pictureCenter.x * 0.75, y: pictureCenter.y});
        await saveScreenshot(`${sceneName}-dragging`);
        await drag.cancelTouch();
        await drawLine(app, secondId, otherIds[0]);
        await saveScreenshot(`${sceneName}-wrong`, 0);
        for (const foodId of otherIds) {
            await drawLine(app, foodId, foodId);
        }
        await saveScreenshot(`${sceneName}-finished`);
    });
}

defineScene('sequence', {}, async (app, saveScreenshot) => {
    await app.startQuiz('sequenceOrder');
    await saveScreenshot('sequence-ready', 200);
    await solveSequence(app);
    await saveScreenshot('sequence-finished', FEEDBACK_DELAY_MS);
    await app.screen
        .getByTestId('sequence-preview')
        .getByTestId(/^food-/)
        .waitFor();
    await saveScreenshot('sequence-preview', 300);
    const [firstId, , thirdId] = await getSequenceFoodIds(app);
    await saveScreenshot('sequence-recall');
    await tapPictures(app, [firstId, thirdId]);
    await saveScreenshot('sequence-wrong', 250);
});
