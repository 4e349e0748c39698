import {render, screen} from '@testing-library/react-native';
import {MultiTouchCard} from '../../src/components/MultiTouchCard';
import {TapTarget} from '../../src/components/TapTarget';

jest.mock('../../src/components/TapTarget', () => ({TapTarget: jest.fn(() => null)}));

it('enables its gesture in the same render that enables the card', () => {
    render(<MultiTouchCard isDisabled />);
    TapTarget.mockClear();

    screen.rerender(<MultiTouchCard isDisabled={false} />);

    const [firstRenderProps] = TapTarget.mock.calls[0];
    expect(firstRenderProps.isEnabled).toBe(true);
});
