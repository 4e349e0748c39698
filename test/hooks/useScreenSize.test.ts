import {fireEvent, renderHook, screen} from '@testing-library/react-native';
import {ScreenSizeProvider, useScreenSize} from '../../src/hooks/useScreenSize';
import type {Size} from '../../src/styles/metrics';

function measureSizeClass(...layouts: Size[]) {
    const {result} = renderHook(useScreenSize, {wrapper: ScreenSizeProvider});
    layouts.forEach(layout => fireEvent(screen.root, 'layout', {nativeEvent: {layout}}));
    return result.current.sizeClass;
}

it('keeps the size class when the keyboard shrinks the screen', () => {
    expect(measureSizeClass({width: 390, height: 844}, {width: 390, height: 500})).toBe('regular');
});

it('changes the size class with the width', () => {
    expect(measureSizeClass({width: 820, height: 1180}, {width: 400, height: 1180})).toBe('regular');
});
