import {expect, type Locator, type Page} from '@playwright/test';
import type {TFunction} from 'i18next';
import type {ModeId} from '../../src/entities/QuizMode';
import type {RecordKey} from '../../src/entities/StoredRecords';
import {createI18n} from '../../src/locales/createI18n';

export type Records = Partial<Record<RecordKey, unknown>>;

/** Drives the app in the browser preview, in any UI language. */
export class PreviewPage {
    /** The screen on top; the covered ones stay mounted. */
    readonly screen: Locator;

    /** Every tap goes through this, so that a benchmark can replace it with a slower, human one. */
    tapElement = (element: Locator) => element.tap();

    private constructor(
        readonly page: Page,
        readonly t: TFunction,
    ) {
        this.screen = page.locator('.screen:not([inert])');
    }

    /** Launches the app on `records`. A reload keeps what the app has stored since. */
    static async launchApp(page: Page, records: Records = {}) {
        await page.addInitScript(initialRecords => {
            if (localStorage.length === 0) {
                Object.entries(initialRecords).forEach(([key, value]) =>
                    localStorage.setItem(key, JSON.stringify(value)),
                );
            }
        }, records);
        await page.goto('/');
        await page.getByRole('heading', {name: 'Peekaberry'}).waitFor();
        const uiLanguage = await page.evaluate(() => JSON.parse(localStorage.profile).uiLanguage);
        return new PreviewPage(page, (await createI18n(uiLanguage)).t);
    }

    /** Matches a button whose label is `name`, or `name` followed by a comma and details. */
    getButton(name: string) {
        const pattern = name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&').replace(/\s/g, '\\s');
        return this.screen.getByRole('button', {name: new RegExp(`^${pattern}($|[,、，])`)});
    }

    async tapButton(name: string) {
        await this.tapElement(this.getButton(name));
    }

    async selectChoice(name: string) {
        await this.tapElement(this.screen.getByRole('radio', {name, exact: true}));
    }

    async openSetup(modeId: ModeId) {
        await this.tapButton(this.t('quizList.title'));
        await this.tapButton(this.t(`mode.${modeId}`));
    }

    async startQuiz(modeId: ModeId, questionCount = 5) {
        await this.openSetup(modeId);
        await this.selectChoice(this.t('setup.questionCount', {questionCount}));
        await this.tapButton(this.t('setup.start'));
        await this.waitForTransition();
    }

    /** Locator actions wait by themselves; raw touch input needs this after a navigation. */
    async waitForTransition() {
        await this.screen.evaluate(element => Promise.all(element.getAnimations().map(({finished}) => finished)));
    }

    getRecord(key: RecordKey) {
        return this.page.evaluate(recordKey => JSON.parse(localStorage[recordKey]), key);
    }

    async getSession() {
        return (await this.getRecord('sessions')).at(-1);
    }

    /** The first target food without an answer. */
    async getTargetId(): Promise<string> {
        const {questionIds, answers} = await this.getSession();
        return questionIds[answers.length];
    }

    /** Call it after a question's last answer; it returns when the next question or the result shows. */
    async waitForAdvance() {
        // A board reports its answer in a zero timeout, which runs before this one.
        await this.page.evaluate(() => new Promise(resolve => setTimeout(resolve)));
        await expect(this.screen.getByTestId('feedback')).toBeHidden();
    }
}
