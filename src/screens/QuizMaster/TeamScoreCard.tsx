import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {IconButton} from '../../components/IconButton';
import {PopIn} from '../../components/motion/PopIn';
import {PressableCard} from '../../components/PressableCard';
import {useScoreLabel} from '../../hooks/useScoreLabel';
import {useScreenSize} from '../../hooks/useScreenSize';
import {useSound} from '../../hooks/useSound';
import {useAppDispatch} from '../../store/hooks';
import {addTeamPoints} from '../../store/liveSessionSlice';
import {COLORS, HUES} from '../../styles/colors';
import {RADII, SPACING} from '../../styles/metrics';
import {TEAM_STYLES} from './teamStyles';

const NAME_VARIANTS = {compact: 'label', regular: 'section', tablet: 'title'} as const;
const SCORE_VARIANTS = {compact: 'option', regular: 'title', tablet: 'display'} as const;

type Props = {
    teamIndex: number;
    name: string;
    score: number;
    /** Puts the buttons below the name and the score. */
    isStacked: boolean;
};

export const TeamScoreCard = memo(({teamIndex, name, score, isStacked}: Props): ReactElement => {
    const {t} = useTranslation();
    const dispatch = useAppDispatch();
    const playSound = useSound();
    const scoreLabel = useScoreLabel(name, score);
    const {sizeClass, scale, gap} = useScreenSize();
    const {hue} = TEAM_STYLES[teamIndex];
    const frame = {
        paddingVertical: gap / 3,
        paddingHorizontal: gap * (isStacked ? 0.75 : 1),
        backgroundColor: HUES[hue].tint,
    };

    function addPoint(): void {
        dispatch(addTeamPoints({teamIndex, scoreDelta: 1}));
        playSound('correct');
    }

    return (
        <View style={[styles.card, frame, !isStacked && [styles.row, {gap}]]}>
            <View accessible aria-label={scoreLabel} style={[styles.row, !isStacked && styles.flexible]}>
                <AppText variant={NAME_VARIANTS[sizeClass]} language="system" numberOfLines={1} style={styles.flexible}>
                    {name}
                </AppText>
                <PopIn key={score} initialScale={0.5}>
                    <AppText variant={SCORE_VARIANTS[sizeClass]} language="en">
                        {score}
                    </AppText>
                </PopIn>
            </View>
            <View style={styles.buttons}>
                <IconButton
                    icon="minus"
                    label={`${t('master.undoPoint')}, ${name}`}
                    isDisabled={score === 0}
                    onPress={() => dispatch(addTeamPoints({teamIndex, scoreDelta: -1}))}
                />
                <PressableCard
                    label={`${t('master.addPoint')}, ${name}`}
                    variant="solid"
                    hue={hue}
                    radius={RADII.small}
                    onPress={addPoint}
                    style={[isStacked && styles.addButton, {minWidth: 62 * scale}]}
                    faceStyle={styles.addButtonFace}>
                    <AppText variant="button" language="en" color={COLORS.textOnFill}>
                        +1
                    </AppText>
                </PressableCard>
            </View>
        </View>
    );
});

const styles = StyleSheet.create({
    card: {flexGrow: 1, justifyContent: 'center', borderRadius: RADII.card},
    row: {flexDirection: 'row', alignItems: 'center'},
    flexible: {flex: 1},
    buttons: {flexDirection: 'row', gap: SPACING.small},
    // In the row layout Yoga would widen the auto-sized parent over the name.
    addButton: {flexGrow: 1},
    addButtonFace: {alignItems: 'center', justifyContent: 'center'},
});
