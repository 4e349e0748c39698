import {openGate, solveGate} from '../browser/parentGate';
import {defineScene} from './defineScene';
import {LEARNER_RECORDS} from './learnerRecords';

const SUB_SCREENS = [
    ['settings.targetLanguage.title', 'settings-target-language'],
    ['settings.uiLanguage.title', 'settings-ui-language'],
    ['settings.imageStyle.title', 'settings-image-style'],
    ['progress.title', 'progress-empty'],
] as const;

defineScene('settings', {}, async (app, saveScreenshot) => {
    await openGate(app);
    await app.tapButton('8');
    await saveScreenshot('gate');
    await app.tapButton(app.t('gate.submit'));
    await saveScreenshot('gate-wrong');
    await solveGate(app);
    await saveScreenshot('settings');
    for (const [titleKey, stateName] of SUB_SCREENS) {
        await app.tapButton(app.t(titleKey));
        await saveScreenshot(stateName);
        await app.tapButton(app.t('common.back'));
    }
    await app.getButton(app.t('reset.open')).scrollIntoViewIfNeeded();
    await app.tapButton(app.t('settings.slower'));
    await app.screen.getByRole('switch').tap();
    await saveScreenshot('settings-end');
    await app.tapButton(app.t('reset.open'));
    await saveScreenshot('reset', 1000);
    await app.tapButton(app.t('reset.confirm'));
    await saveScreenshot('reset-done');
});

defineScene('progress and about', {records: LEARNER_RECORDS}, async (app, saveScreenshot) => {
    await openGate(app);
    await solveGate(app);
    await app.tapButton(app.t('progress.title'));
    await saveScreenshot('progress');
    await app.screen.getByText(app.t('progress.reviewHint')).scrollIntoViewIfNeeded();
    await saveScreenshot('progress-end');
    await app.tapButton(app.t('common.back'));
    await app.tapButton(app.t('about.title'));
    await saveScreenshot('about');
    await app.screen.getByText('CC BY 4.0').scrollIntoViewIfNeeded();
    await saveScreenshot('about-end');
});
