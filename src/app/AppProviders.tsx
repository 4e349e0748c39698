import {ThemeProvider} from '@rneui/themed';
import {useMemo, type ReactElement, type ReactNode} from 'react';
import {I18nextProvider} from 'react-i18next';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider as StoreProvider} from 'react-redux';
import {ScreenSizeProvider} from '../hooks/useScreenSize';
import type {Navigator} from '../navigation/Navigator';
import {NavigatorContext} from '../navigation/useNavigator';
import {ServicesContext} from '../services/useServices';
import {THEME} from '../styles/theme';
import type {App} from './initializeApp';

type Props = {app: App; navigator: Navigator; children: ReactNode};

/** Each screen is its own React root, so each gets its own set of providers around the shared `app`. */
export function AppProviders({app, navigator, children}: Props): ReactElement {
    const {isTransitioning} = app.transitionTracker;
    const screenNavigator = useMemo(() => ({...navigator, isTransitioning}), [navigator, isTransitioning]);

    return (
        <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                <StoreProvider store={app.store}>
                    <ServicesContext value={app.services}>
                        <NavigatorContext value={screenNavigator}>
                            <I18nextProvider i18n={app.translator}>
                                <ThemeProvider theme={THEME}>
                                    <ScreenSizeProvider>{children}</ScreenSizeProvider>
                                </ThemeProvider>
                            </I18nextProvider>
                        </NavigatorContext>
                    </ServicesContext>
                </StoreProvider>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}
