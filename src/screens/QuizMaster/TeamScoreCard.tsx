import {memo, type ReactElement, useDeferredValue} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {FoodImage} from '../../components/FoodImage';
import {ScoreBounce} from '../../components/motion/ScoreBounce';
import {useScoreLabel} from '../../hooks/useScoreLabel';
import {useScreenSize} from '../../hooks/useScreenSize';
import {useAppSelector} from '../../store/hooks';
import {selectTeams} from '../../store/sessionSelectors';
import {HUES} from '../../styles/colors';
import {RADII, SPACING} from '../../styles/metrics';
import {PointButtons} from './PointButtons';
import {TEAM_STYLES} from './teamStyles';

const NAME_VARIANTS = {compact: 'label', regular: 'section', tablet: 'title'} as const;
const SCORE_VARIANTS = {compact: 'option', regular: 'title', tablet: 'display'} as const;
const TOY_SIZE = 180;

type Props = {
    teamIndex: number;
    name: string;
    /** Puts the buttons below the name and the score. */
    isStacked: boolean;
    hasToy: boolean;
};

export const TeamScoreCard = memo(({teamIndex, name, isStacked, hasToy}: Props): ReactElement => {
    const score = useAppSelector(state => selectTeams(state)[teamIndex].score);
    const deferredScore = useDeferredValue(score);
    const scoreLabel = useScoreLabel(name, deferredScore);
    const {sizeClass, gap} = useScreenSize();
    const {hue, toyFoodId} = TEAM_STYLES[teamIndex];
    const frame = {
        paddingVertical: isStacked ? gap / 2 : gap / 3,
        paddingHorizontal: gap * (isStacked ? 0.75 : 1),
        borderRadius: isStacked ? RADII.small : RADII.card,
        backgroundColor: HUES[hue].tint,
    };

    return (
        <View style={[styles.card, styles.row, frame]}>
            {hasToy && <FoodImage foodId={toyFoodId} variant="toy" size={TOY_SIZE} />}
            <View style={[styles.flexible, !isStacked && [styles.row, {gap}]]}>
                <View
                    accessible
                    aria-label={scoreLabel}
                    style={[styles.row, styles.spaced, !isStacked && styles.flexible]}>
                    <AppText
                        variant={NAME_VARIANTS[sizeClass]}
                        language="system"
                        numberOfLines={1}
                        style={styles.flexible}>
                        {name}
                    </AppText>
                    <ScoreBounce score={deferredScore}>
                        <AppText variant={SCORE_VARIANTS[sizeClass]} language="en">
                            {score}
                        </AppText>
                    </ScoreBounce>
                </View>
                <PointButtons teamIndex={teamIndex} name={name} canUndo={deferredScore > 0} fillsWidth={isStacked} />
            </View>
        </View>
    );
});

const styles = StyleSheet.create({
    card: {flexGrow: 1},
    row: {flexDirection: 'row', alignItems: 'center'},
    spaced: {gap: SPACING.tiny},
    flexible: {flex: 1},
});
