import {AccessibilityInfo, DeviceEventEmitter} from 'react-native';
import {createAccessibility} from '../../src/services/native/createAccessibility';

async function loadAccessibility() {
    const accessibility = createAccessibility();
    await Promise.resolve();
    return accessibility;
}

beforeEach(() => {
    jest.mocked(AccessibilityInfo.addEventListener).mockImplementation((eventName, handler) =>
        DeviceEventEmitter.addListener(eventName, handler),
    );
});

it('reads the reduce motion setting at launch', async () => {
    jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValueOnce(true);

    const {isReduceMotionEnabled} = await loadAccessibility();

    expect(isReduceMotionEnabled()).toBe(true);
});

it('follows a change of the screen reader setting', async () => {
    const {isScreenReaderEnabled} = await loadAccessibility();

    DeviceEventEmitter.emit('screenReaderChanged', true);

    expect(isScreenReaderEnabled()).toBe(true);
});

it('calls a listener until it is removed', async () => {
    const {addListener} = await loadAccessibility();
    const listener = jest.fn();
    const removeListener = addListener(listener);

    DeviceEventEmitter.emit('reduceMotionChanged', true);
    removeListener();
    DeviceEventEmitter.emit('reduceMotionChanged', false);

    expect(listener).toHaveBeenCalledTimes(1);
});
