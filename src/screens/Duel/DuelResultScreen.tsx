import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {MeasuredView} from '../../components/MeasuredView';
import {EarnedStars} from '../../components/result/EarnedStars';
import {ScoreSummary} from '../../components/result/ScoreSummary';
import {Screen} from '../../components/Screen';
import {useScreenSize} from '../../hooks/useScreenSize';
import {useSelectorSnapshot} from '../../hooks/useSelectorSnapshot';
import {useSwitchSession} from '../../hooks/useSwitchSession';
import {useNavigator} from '../../navigation/useNavigator';
import {selectSessionResult} from '../../store/sessionSelectors';
import {restartSession} from '../../store/sessionThunks';
import {WinnerPanel} from './WinnerPanel';

export function DuelResultScreen(): ReactElement {
    const {t} = useTranslation();
    const switchSession = useSwitchSession('Duel/Play');
    const navigator = useNavigator();
    const {gap} = useScreenSize();
    const {starCount, correctCount, totalCount, coinsEarned} = useSelectorSnapshot(selectSessionResult);

    return (
        <Screen isFullWidth>
            <View style={[styles.row, {gap: gap * 1.5}]}>
                <WinnerPanel />
                <View style={[styles.summary, {gap}]}>
                    <MeasuredView>
                        {({width, height}) => <EarnedStars starCount={starCount} size={Math.min(height, width / 3)} />}
                    </MeasuredView>
                    <ScoreSummary correctCount={correctCount} totalCount={totalCount} coinsEarned={coinsEarned} />
                    <Button
                        label={t('duel.rematch')}
                        icon="rotate-left"
                        hue="green"
                        onPress={() => switchSession(restartSession())}
                    />
                    <Button label={t('result.home')} icon="house" onPress={navigator.returnToHome} />
                </View>
            </View>
        </Screen>
    );
}

const styles = StyleSheet.create({
    row: {flex: 1, flexDirection: 'row'},
    summary: {flex: 1},
});
