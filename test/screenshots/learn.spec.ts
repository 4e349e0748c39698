import {FOODS, getFood} from '../../src/data/foods';
import {openAlbum} from '../browser/openAlbum';
import {createFoodStat} from '../fixtures/createFoodStat';
import {defineScene} from './defineScene';
import {LEARNER_RECORDS} from './learnerRecords';

defineScene('learn', {records: LEARNER_RECORDS}, async (app, saveScreenshot) => {
    await app.tapButton(app.t('home.learn'));
    await saveScreenshot('learn-categories');
    await openAlbum(app, 'fruits');
    await saveScreenshot('learn-album');
    await app.tapButton(getFood('apple').names[(await app.getRecord('profile')).targetLanguage]);
    await saveScreenshot('learn-card');
    await app.tapButton(app.t('learn.showLanguages'));
    await saveScreenshot('learn-card-languages');
});

const foodStats = FOODS.map(food => createFoodStat(food.id, {correct: 3, seen: 3}));

defineScene(
    'complete album in Chinese',
    {records: {foodStats, profile: {targetLanguage: 'zh'}}},
    async (app, saveScreenshot) => {
        await app.tapButton(app.t('home.learn'));
        await openAlbum(app, 'fruits');
        await saveScreenshot('learn-album-complete');
        await app.tapButton(getFood('orange').names.zh);
        await saveScreenshot('learn-card-chinese');
    },
);
