import type {ReactElement} from 'react';
import type {PreviewServices} from './services/createPreviewServices';

type Props = {services: PreviewServices; onBack: () => void};

/** Triggers the events that come from a phone's operating system. */
export function DeviceControls({services, onBack}: Props): ReactElement {
    function leaveAndReturn(): void {
        services.appLifecycle.emitEvent('background');
        services.appLifecycle.emitEvent('active');
    }

    return (
        <details className="controls">
            <summary>Phone controls</summary>
            <button onClick={onBack}>Press Back</button>
            <button onClick={leaveAndReturn}>Leave the app and return</button>
            <label>
                <input type="checkbox" onChange={event => services.permissions.setIsDenied(event.target.checked)} />
                Deny the microphone
            </label>
            <label>
                <input type="checkbox" onChange={event => services.permissions.setIsAsking(event.target.checked)} />
                Keep the permission dialog open
            </label>
        </details>
    );
}
