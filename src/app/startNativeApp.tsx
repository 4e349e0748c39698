import {type ReactElement, useMemo} from 'react';
import {Navigation} from 'react-native-navigation';
import {createNativeNavigator} from '../navigation/native/createNativeNavigator';
import {DEFAULT_OPTIONS} from '../navigation/native/defaultOptions';
import {createRootLayout} from '../navigation/native/layouts';
import type {Route} from '../navigation/routes';
import type {Services} from '../services/Services';
import {type App, initializeApp} from './initializeApp';
import {RouteScreen} from './RouteScreen';
import {SCREEN_REGISTRY} from './screenRegistry';

function registerRoutes(app: App): void {
    function NativeScreen({componentId, route}: {componentId: string; route: Route}): ReactElement {
        const navigator = useMemo(() => createNativeNavigator(componentId, app.transitionTracker), [componentId]);
        return <RouteScreen app={app} navigator={navigator} route={route} />;
    }

    for (const routeName of Object.keys(SCREEN_REGISTRY)) {
        Navigation.registerComponent(routeName, () => NativeScreen);
    }
}

export function startNativeApp(services: Services): void {
    const initialization = initializeApp(services).then(registerRoutes);

    // Android fires this again when it recreates the activity in a live JavaScript context.
    Navigation.events().registerAppLaunchedListener(async () => {
        await initialization;
        Navigation.setDefaultOptions(DEFAULT_OPTIONS);
        await Navigation.setRoot({root: createRootLayout()});
    });
}
