import type {Route} from './routes';

export type Tab = {route: Route; title: string; fontFamily: string; icon: number; selectedColor: string};

export type ScreenListener = {
    onAppear?: () => void;
    onDisappear?: () => void;
    /** Called only on screens for which `isBackIntercepted` is true. */
    onBack?: () => void;
};

/** The navigation commands and events of one screen. */
export interface Navigator {
    pushScreen(route: Route): void;
    popScreen(): void;
    /** Replaces the stack that holds this screen. */
    replaceStack(route: Route): void;
    /** Opens a full-screen modal with a stack of its own. */
    showModal(route: Route): void;
    showTabsModal(tabs: Tab[], selectedIndex: number): void;
    dismissModal(): void;
    returnToHome(): void;
    returnToQuizList(): void;
    /** Returns a function that removes the listener. */
    addListener(listener: ScreenListener): () => void;
}
