import {act, render, screen} from '@testing-library/react-native';
import {Circle} from 'react-native-svg';
import {CountdownRing} from '../../src/components/CountdownRing';
import {ServicesContext} from '../../src/services/useServices';
import {createFakeServices} from '../fakes/createFakeServices';

jest.useFakeTimers();

const services = createFakeServices();

function createRing(isPaused: boolean) {
    return (
        <ServicesContext value={services}>
            <CountdownRing size={100} hue="purple" durationMs={1000} isPaused={isPaused} />
        </ServicesContext>
    );
}

function getEmptyFraction() {
    const {strokeDashoffset, strokeDasharray} = screen.UNSAFE_getAllByType(Circle)[1].props;
    return strokeDashoffset / strokeDasharray[0];
}

it('empties only during time not paused', () => {
    render(createRing(false));
    act(() => jest.advanceTimersByTime(500));

    screen.rerender(createRing(true));
    act(() => jest.advanceTimersByTime(5000));
    screen.rerender(createRing(false));
    act(() => jest.advanceTimersByTime(250));

    expect(getEmptyFraction()).toBeCloseTo(0.75, 1);
});

it('stays empty after durationMs', () => {
    render(createRing(false));

    act(() => jest.advanceTimersByTime(3000));

    expect(getEmptyFraction()).toBe(1);
});

it('keeps emptying when the clock is set back', () => {
    render(createRing(false));
    act(() => jest.advanceTimersByTime(500));

    jest.setSystemTime(Date.now() - 60_000);
    act(() => jest.advanceTimersByTime(300));

    expect(getEmptyFraction()).toBeCloseTo(0.75, 1);
});
