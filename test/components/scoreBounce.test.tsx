import {act, render, screen} from '@testing-library/react-native';
import {Animated} from 'react-native';
import {ScoreBounce} from '../../src/components/motion/ScoreBounce';
import {ServicesContext} from '../../src/services/useServices';
import {createFakeServices} from '../fakes/createFakeServices';

jest.useFakeTimers();
// The mocked native driver produces no frames.
const createTiming = Animated.timing;
jest.spyOn(Animated, 'timing').mockImplementation((value, config) =>
    createTiming(value, {...config, useNativeDriver: false}),
);

function getScaleAfterPoint({elapsedMs, isReduceMotionEnabled = false}) {
    const services = createFakeServices();
    services.accessibility.setReduceMotionEnabled(isReduceMotionEnabled);
    render(<ScoreBounce score={2} />, {wrapper: props => <ServicesContext value={services} {...props} />});
    screen.rerender(<ScoreBounce score={3} />);
    act(() => jest.advanceTimersByTime(elapsedMs));
    return screen.root.props.style.transform[0].scale;
}

it('enlarges the score after a point', () => {
    expect(getScaleAfterPoint({elapsedMs: 100})).toBeGreaterThan(1.3);
});

it('returns the score to its normal size', () => {
    expect(getScaleAfterPoint({elapsedMs: 400})).toBe(1);
});

it('keeps the score at its normal size under reduced motion', () => {
    expect(getScaleAfterPoint({elapsedMs: 100, isReduceMotionEnabled: true})).toBe(1);
});
