import {act, render, screen} from '@testing-library/react-native';
import {Circle} from 'react-native-svg';
import {CountdownRing} from '../../src/components/CountdownRing';

jest.useFakeTimers();

function createRing(isPaused: boolean) {
    return <CountdownRing size={100} hue="purple" durationMs={1000} isPaused={isPaused} />;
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
