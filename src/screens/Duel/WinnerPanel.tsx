import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {CelebrationPanel} from '../../components/result/CelebrationPanel';
import {DUEL_SIDES} from '../../entities/DuelResult';
import {useSelectorSnapshot} from '../../hooks/useSelectorSnapshot';
import {selectDuelScores, selectDuelWinner} from '../../store/sessionSelectors';
import {SPACING} from '../../styles/metrics';
import {SIDE_HUES} from './sideHues';
import {SideScore} from './SideScore';
import {WinnerToys} from './WinnerToys';

export function WinnerPanel(): ReactElement {
    const {t} = useTranslation();
    const scores = useSelectorSnapshot(selectDuelScores);
    const winner = useSelectorSnapshot(selectDuelWinner);
    const isTie = winner === 'tie';
    const hue = isTie ? 'purple' : SIDE_HUES[winner];

    return (
        <CelebrationPanel hue={hue} headline={isTie ? t('together.tie') : t(`duel.winner.${winner}`)}>
            <WinnerToys winner={winner} hue={hue} />
            <View style={styles.scores}>
                {DUEL_SIDES.map(side => (
                    <SideScore key={side} side={side} score={scores[side]} isMirrored={side === 'left'} />
                ))}
            </View>
        </CelebrationPanel>
    );
}

const styles = StyleSheet.create({
    scores: {flexDirection: 'row', justifyContent: 'center', gap: SPACING.small, paddingBottom: SPACING.large},
});
