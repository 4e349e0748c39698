import {memo, type ReactElement, useMemo} from 'react';
import type {App} from '../../src/app/initializeApp';
import {RouteScreen} from '../../src/app/RouteScreen';
import type {Entry, Layer} from './layersSlice';
import type {PreviewNavigation} from './PreviewNavigation';
import {TabBar} from './TabBar';

type SharedProps = {app: App; navigation: PreviewNavigation};

// On a phone each screen is its own React root, so navigating does not re-render the other screens.
const EntryScreen = memo(({app, navigation, entry}: SharedProps & {entry: Entry}): ReactElement => {
    const navigator = useMemo(() => navigation.createNavigator(entry.id), [navigation, entry.id]);
    return <RouteScreen app={app} navigator={navigator} route={entry.route} />;
});

type Props = SharedProps & {layer: Layer; visibleEntry: Entry};

export function LayerView({app, navigation, layer, visibleEntry}: Props): ReactElement {
    const entries = layer.stacks.flat();

    return (
        <div className="layer" inert={!entries.includes(visibleEntry)}>
            <div className="stacks">
                {entries.map(entry => (
                    <div key={entry.id} className="screen" inert={entry !== visibleEntry}>
                        <EntryScreen app={app} navigation={navigation} entry={entry} />
                    </div>
                ))}
            </div>
            {layer.tabs.length > 0 && (
                <TabBar tabs={layer.tabs} selectedIndex={layer.selectedIndex} onSelect={navigation.selectTab} />
            )}
        </div>
    );
}
