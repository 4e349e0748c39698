import {configureStore, type UnknownAction} from '@reduxjs/toolkit';
import type {Navigator, ScreenListener} from '../../src/navigation/Navigator';
import {isBackIntercepted} from '../../src/navigation/routes';
import type {TransitionTracker} from '../../src/navigation/TransitionTracker';
import {createEmitter} from '../services/Emitter';
import {createEntry, createStackLayer, getVisibleEntry, getVisibleStack, type Layer, layersSlice} from './layersSlice';

/** The browser's stand-in for react-native-navigation. */
export type PreviewNavigation = {
    getLayers: () => Layer[];
    addListener: (listener: () => void) => () => void;
    createNavigator: (entryId: string) => Navigator;
    selectTab: (tabIndex: number) => void;
    pressBack: () => void;
};

export function createPreviewNavigation({trackTransition}: TransitionTracker): PreviewNavigation {
    const {actions, reducer} = layersSlice;
    const store = configureStore({reducer});
    const screenEvents = createEmitter<{entryId: string; name: keyof ScreenListener}>();

    function emitToVisibleScreen(name: keyof ScreenListener): void {
        screenEvents.emitEvent({entryId: getVisibleEntry(store.getState()).id, name});
    }

    function changeScreen(action: UnknownAction): void {
        trackTransition(Promise.resolve());
        emitToVisibleScreen('onDisappear');
        store.dispatch(action);
        emitToVisibleScreen('onAppear');
    }

    function createNavigator(entryId: string): Navigator {
        return {
            pushScreen: route => changeScreen(actions.pushEntry(createEntry(route))),
            popScreen: () => changeScreen(actions.popEntry()),
            replaceStack: route => changeScreen(actions.replaceStack(createEntry(route))),
            showModal: route => changeScreen(actions.pushLayer(createStackLayer(route))),
            showTabsModal(tabs, selectedIndex) {
                const stacks = tabs.map(tab => [createEntry(tab.route)]);
                changeScreen(actions.pushLayer({stacks, tabs, selectedIndex}));
            },
            dismissModal: () => changeScreen(actions.popLayer()),
            returnToHome: () => changeScreen(actions.resetAboveHome([])),
            returnToQuizList: () => changeScreen(actions.resetAboveHome([createEntry({name: 'Quiz/List'})])),
            addListener: listener =>
                screenEvents.addListener(event => {
                    if (event.entryId === entryId) {
                        listener[event.name]?.();
                    }
                }),
        };
    }

    function pressBack(): void {
        const layers = store.getState();
        if (isBackIntercepted(getVisibleEntry(layers).route.name)) {
            emitToVisibleScreen('onBack');
        } else if (getVisibleStack(layers).length > 1) {
            changeScreen(actions.popEntry());
        } else if (layers.length > 1) {
            changeScreen(actions.popLayer());
        }
    }

    return {
        getLayers: store.getState,
        addListener: store.subscribe,
        createNavigator,
        selectTab: tabIndex => changeScreen(actions.selectTab(tabIndex)),
        pressBack,
    };
}
