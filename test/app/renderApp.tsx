import 'react-native-gesture-handler/jestSetup';
import {act, render, screen, within} from '@testing-library/react-native';
import {ApplicationMock, mockNativeComponents, VISIBLE_SCREEN_TEST_ID} from 'react-native-navigation/Mock';
import {startNativeApp} from '../../src/app/startNativeApp';
import {createFakeServices, type FakeServiceOptions, type FakeServices} from '../fakes/createFakeServices';

jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
// The navigation mock calls remx's connect(), which logs a deprecation warning and then does what observer() does.
jest.mock('remx', () => {
    const remx = jest.requireActual('remx');
    return {...remx, connect: () => remx.observer};
});
jest.useFakeTimers();

const LAYOUT_EVENT = {nativeEvent: {layout: {x: 0, y: 0, width: 390, height: 844}}};

/** Jest has no layout engine, so every view that asks for its size is given a phone's. */
async function emitLayoutEvents() {
    const views = screen.UNSAFE_root.findAll(node => typeof node.type === 'string' && node.props.onLayout);
    await act(async () => views.forEach(view => view.props.onLayout(LAYOUT_EVENT)));
}

export async function advanceTime(durationMs: number) {
    await act(() => jest.advanceTimersByTimeAsync(durationMs));
    await emitLayoutEvents();
}

/** Queries scoped to the screen on top; the covered ones stay mounted. */
export function getScreen() {
    return within(screen.getByTestId(VISIBLE_SCREEN_TEST_ID));
}

/** Starts the app through the phone's entry point, on the navigation library's own mock. */
export async function launchApp(services: FakeServices) {
    mockNativeComponents();
    startNativeApp(services);
    await jest.advanceTimersByTimeAsync(0);
    render(<ApplicationMock entryPoint={() => {}} />);
    await advanceTime(0);
    return services;
}

export function renderApp(records: FakeServiceOptions['records'] = {}) {
    return launchApp(createFakeServices({records}));
}

/** Kills the app and launches it again on the same storage. */
export function relaunchApp(services: FakeServices) {
    screen.unmount();
    return launchApp(services);
}
