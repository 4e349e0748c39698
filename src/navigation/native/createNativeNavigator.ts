import {Navigation} from 'react-native-navigation';
import type {Navigator} from '../Navigator';
import type {TransitionTracker} from '../TransitionTracker';
import {createScreenLayout, createStackLayout, createTabsLayout, MAIN_STACK_ID} from './layouts';

const HARDWARE_BACK_BUTTON_ID = 'RNN.hardwareBackButton';

// Learn by Category starts a quiz with no Quiz List in the stack, so there may be none to pop to.
async function resetToQuizList(): Promise<void> {
    const options = {animations: {setStackRoot: {enabled: false}}};
    const layouts = [createScreenLayout({name: 'Home'}), createScreenLayout({name: 'Quiz/List'}, options)];
    await Navigation.setStackRoot(MAIN_STACK_ID, layouts);
    await Navigation.dismissAllModals();
}

export function createNativeNavigator(componentId: string, {trackTransition}: TransitionTracker): Navigator {
    return {
        pushScreen: route => trackTransition(Navigation.push(componentId, createScreenLayout(route))),
        popScreen: () => trackTransition(Navigation.pop(componentId)),
        replaceStack: route => trackTransition(Navigation.setStackRoot(componentId, createScreenLayout(route))),
        showModal: route => trackTransition(Navigation.showModal(createStackLayout(route))),
        showTabsModal: (tabs, selectedIndex) =>
            trackTransition(Navigation.showModal(createTabsLayout(tabs, selectedIndex))),
        dismissModal: () => trackTransition(Navigation.dismissModal(componentId)),
        returnToHome() {
            Navigation.popToRoot(MAIN_STACK_ID, {animations: {pop: {enabled: false}}});
            trackTransition(Navigation.dismissAllModals());
        },
        returnToQuizList: () => trackTransition(resetToQuizList()),
        addListener({onAppear, onDisappear, onBack}) {
            const subscription = Navigation.events().registerComponentListener(
                {
                    componentDidAppear: onAppear,
                    componentDidDisappear: onDisappear,
                    navigationButtonPressed({buttonId}) {
                        if (buttonId === HARDWARE_BACK_BUTTON_ID) {
                            onBack?.();
                        }
                    },
                },
                componentId,
            );
            return () => subscription.remove();
        },
    };
}
