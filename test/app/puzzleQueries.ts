import {getScreen} from './renderApp';
import {getStoredSession} from './userActions';

export function getOutcomes(services) {
    return getStoredSession(services).answers.map(answer => answer.correct);
}

export function getLabels(testId: string | RegExp) {
    return getScreen()
        .queryAllByTestId(testId)
        .map(element => element.props.accessibilityLabel);
}
