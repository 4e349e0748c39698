import {permissionsModule, setPlatform} from './nativeModules';
import {AppState, DeviceEventEmitter, type AppStateStatus} from 'react-native';
import {createAppLifecycle} from '../../src/services/native/createAppLifecycle';
import {createPermissions} from '../../src/services/native/createPermissions';

function setUpLifecycle() {
    jest.mocked(AppState.addEventListener).mockImplementation((eventName, handler) =>
        DeviceEventEmitter.addListener(eventName, handler),
    );
    const permissions = createPermissions();
    const listener = jest.fn();
    const removeListener = createAppLifecycle(permissions.isRequestPending).addListener(listener);
    return {permissions, listener, removeListener};
}

function emitAppState(state: AppStateStatus) {
    DeviceEventEmitter.emit('change', state);
}

beforeEach(() => {
    setPlatform('android');
    permissionsModule.request.mockResolvedValue('granted');
});

it('reports background and active, but not inactive', () => {
    const {listener} = setUpLifecycle();

    emitAppState('inactive');
    emitAppState('background');
    emitAppState('active');

    expect(listener.mock.calls).toEqual([['background'], ['active']]);
});

it("does not report Android's permission dialog as background", async () => {
    const {permissions, listener} = setUpLifecycle();

    const request = permissions.requestMicrophone();
    emitAppState('background');
    await request;

    expect(listener).not.toHaveBeenCalled();
});

it('reports background again after the permission dialog has closed', async () => {
    const {permissions, listener} = setUpLifecycle();
    await permissions.requestMicrophone();

    emitAppState('background');

    expect(listener).toHaveBeenCalledWith('background');
});

it('stops reporting to a removed listener', () => {
    const {listener, removeListener} = setUpLifecycle();

    removeListener();
    emitAppState('background');

    expect(listener).not.toHaveBeenCalled();
});

it('reports background on iOS while a permission request is pending', async () => {
    setPlatform('ios');
    const {permissions, listener} = setUpLifecycle();

    const request = permissions.requestMicrophone();
    emitAppState('background');
    await request;

    expect(listener).toHaveBeenCalledWith('background');
});
