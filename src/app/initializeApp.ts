import type {i18n} from 'i18next';
import {createI18n} from '../locales/createI18n';
import {createTransitionTracker, type TransitionTracker} from '../navigation/TransitionTracker';
import {createNarrator} from '../services/Narrator';
import type {Services} from '../services/Services';
import type {AppServices} from '../services/useServices';
import type {AppStore} from '../store/createStore';
import {loadStore} from '../store/loadStore';
import {selectUiLanguage} from '../store/profileSelectors';

/** The state that all screens share. */
export type App = {
    services: AppServices;
    store: AppStore;
    translator: i18n;
    transitionTracker: TransitionTracker;
};

export async function initializeApp(services: Services): Promise<App> {
    const store = await loadStore(services);
    const translator = await createI18n(selectUiLanguage(store.getState()));
    const narrator = createNarrator(services.speechSynthesizer);

    store.subscribe(() => {
        const uiLanguage = selectUiLanguage(store.getState());
        if (uiLanguage !== translator.language) {
            translator.changeLanguage(uiLanguage);
        }
    });

    return {
        services: {...services, narrator},
        store,
        translator,
        transitionTracker: createTransitionTracker(narrator.stopSpeaking),
    };
}
