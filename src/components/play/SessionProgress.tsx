import {type ReactElement, useDeferredValue} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {getCompletedTargetCount} from '../../rules/sessionState';
import {useAppSelector} from '../../store/hooks';
import {selectLiveSession} from '../../store/sessionSelectors';
import {SPACING} from '../../styles/metrics';
import {AppText} from '../AppText';
import {ProgressBar} from '../ProgressBar';

type Props = {
    /** Puts the question number above the bar, for a narrow column. */
    isStacked?: boolean;
};

export function SessionProgress({isStacked}: Props): ReactElement {
    const {t} = useTranslation();
    const completedCount = useDeferredValue(useAppSelector(state => getCompletedTargetCount(selectLiveSession(state))));
    const phase = useDeferredValue(useAppSelector(state => selectLiveSession(state).phase));
    const totalCount = useAppSelector(state => selectLiveSession(state).session.questionIds.length);
    const questionNumber = phase === 'feedback' ? completedCount : completedCount + 1;

    return (
        <View style={isStacked ? styles.column : styles.row}>
            <ProgressBar
                value={completedCount}
                maxValue={totalCount}
                label={t('play.progress', {questionNumber, totalCount})}
                style={!isStacked && styles.flexibleBar}
            />
            <AppText variant="label" aria-hidden isCentered>
                {questionNumber} / {totalCount}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    row: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.medium},
    column: {alignSelf: 'stretch', flexDirection: 'column-reverse', gap: SPACING.tiny},
    flexibleBar: {flex: 1},
});
