import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../components/Icon';
import {Mascot} from '../../components/Mascot';
import {MeasuredView} from '../../components/MeasuredView';
import {PopIn} from '../../components/motion/PopIn';
import {CelebrationPanel} from '../../components/result/CelebrationPanel';
import {DUEL_SIDES} from '../../entities/DuelResult';
import {useSelectorSnapshot} from '../../hooks/useSelectorSnapshot';
import {selectDuelScores, selectDuelWinner} from '../../store/sessionSelectors';
import {HUES} from '../../styles/colors';
import {SPACING} from '../../styles/metrics';
import {SIDE_HUES} from './sideHues';
import {SideScore} from './SideScore';

const TROPHY_DELAY_MS = 300;

export function WinnerPanel(): ReactElement {
    const {t} = useTranslation();
    const scores = useSelectorSnapshot(selectDuelScores);
    const winner = useSelectorSnapshot(selectDuelWinner);
    const isTie = winner === 'tie';
    const hue = isTie ? 'purple' : SIDE_HUES[winner];

    return (
        <CelebrationPanel hue={hue} headline={isTie ? t('together.tie') : t(`duel.winner.${winner}`)}>
            <MeasuredView>
                {({width, height}) => {
                    const mascotSize = Math.min(height, width * 0.64);
                    return (
                        <View style={styles.row}>
                            <Mascot size={mascotSize} />
                            <PopIn delayMs={TROPHY_DELAY_MS} initialScale={0.2}>
                                <Icon
                                    name={isTie ? 'handshake' : 'trophy'}
                                    size={mascotSize * 0.4}
                                    color={HUES[hue].fill}
                                />
                            </PopIn>
                        </View>
                    );
                }}
            </MeasuredView>
            <View style={[styles.row, styles.scores]}>
                {DUEL_SIDES.map(side => (
                    <SideScore key={side} side={side} score={scores[side]} isMirrored={side === 'left'} />
                ))}
            </View>
        </CelebrationPanel>
    );
}

const styles = StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center', justifyContent: 'center'},
    scores: {gap: SPACING.small, paddingBottom: SPACING.large},
});
