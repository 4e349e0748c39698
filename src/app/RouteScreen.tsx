import type {ComponentType, ReactElement} from 'react';
import type {Navigator} from '../navigation/Navigator';
import type {Route} from '../navigation/routes';
import {AppProviders} from './AppProviders';
import type {App} from './initializeApp';
import {SCREEN_REGISTRY} from './screenRegistry';

type Props = {app: App; navigator: Navigator; route: Route};

export function RouteScreen({app, navigator, route}: Props): ReactElement {
    // The registry's type pairs each name with its props; TypeScript cannot carry that pairing through a lookup.
    const ScreenComponent = SCREEN_REGISTRY[route.name]() as ComponentType<Route>;

    return (
        <AppProviders app={app} navigator={navigator}>
            <ScreenComponent {...route} />
        </AppProviders>
    );
}
