import {type CSSProperties, type ReactElement, useState, useSyncExternalStore} from 'react';
import type {App} from '../src/app/initializeApp';
import {getOrientation} from '../src/navigation/routes';
import {MIN_TRANSITION_MS} from '../src/navigation/TransitionTracker';
import {DeviceControls} from './DeviceControls';
import {getVisibleEntry} from './navigation/layersSlice';
import {LayerView} from './navigation/LayerView';
import {createPreviewNavigation} from './navigation/PreviewNavigation';
import type {PreviewServices} from './services/createPreviewServices';
import {TranscriptForm} from './TranscriptForm';

const TRANSITION_MARGIN_MS = 50;
const PHONE_STYLE = {'--transition-duration': `${MIN_TRANSITION_MS + TRANSITION_MARGIN_MS}ms`} as CSSProperties;

type Props = {app: App; services: PreviewServices};

export function Preview({app, services}: Props): ReactElement {
    const [navigation] = useState(() => createPreviewNavigation(app.transitionTracker));
    const layers = useSyncExternalStore(navigation.addListener, navigation.getLayers);
    const visibleEntry = getVisibleEntry(layers);

    return (
        <>
            <main className="phone" style={PHONE_STYLE} data-orientation={getOrientation(visibleEntry.route.name)}>
                {layers.map((layer, layerIndex) => (
                    <LayerView
                        key={layerIndex}
                        app={app}
                        navigation={navigation}
                        layer={layer}
                        visibleEntry={visibleEntry}
                    />
                ))}
            </main>
            <DeviceControls services={services} onBack={navigation.pressBack} />
            <TranscriptForm speechRecognizer={services.speechRecognizer} />
        </>
    );
}
