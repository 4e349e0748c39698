import {fireEvent} from '@testing-library/react-native';
import {advanceTime, getScreen} from './renderApp';

export async function selectTab(title: string) {
    fireEvent.press(getScreen().getByText(title));
    await advanceTime(0);
}

export function getUnlockedLevelLabels() {
    const nodes = getScreen().getAllByRole('button', {name: /^Level \d/, disabled: false});
    return nodes.map(node => node.props.accessibilityLabel);
}
