import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {IconButton} from '../../components/IconButton';
import {PressableCard} from '../../components/PressableCard';
import {useScreenSize} from '../../hooks/useScreenSize';
import {useSound} from '../../hooks/useSound';
import {useAppDispatch} from '../../store/hooks';
import {addTeamPoints} from '../../store/liveSessionSlice';
import {COLORS} from '../../styles/colors';
import {RADII, SPACING} from '../../styles/metrics';
import {TEAM_STYLES} from './teamStyles';

type Props = {teamIndex: number; name: string; canUndo: boolean; fillsWidth: boolean};

export function PointButtons({teamIndex, name, canUndo, fillsWidth}: Props): ReactElement {
    const {t} = useTranslation();
    const dispatch = useAppDispatch();
    const playSound = useSound();
    const {scale} = useScreenSize();
    const {hue} = TEAM_STYLES[teamIndex];

    function addPoint(): void {
        dispatch(addTeamPoints({teamIndex, scoreDelta: 1}));
        playSound('correct');
    }

    return (
        <View style={styles.buttons}>
            <IconButton
                icon="minus"
                label={`${t('master.undoPoint')}, ${name}`}
                isDisabled={!canUndo}
                onPress={() => dispatch(addTeamPoints({teamIndex, scoreDelta: -1}))}
            />
            <PressableCard
                label={`${t('master.addPoint')}, ${name}`}
                variant="solid"
                hue={hue}
                radius={RADII.small}
                onPress={addPoint}
                style={[fillsWidth && styles.addButton, {minWidth: 62 * scale}]}
                faceStyle={styles.addButtonFace}>
                <AppText variant="button" language="en" color={COLORS.textOnFill}>
                    +1
                </AppText>
            </PressableCard>
        </View>
    );
}

const styles = StyleSheet.create({
    buttons: {flexDirection: 'row', gap: SPACING.small},
    // In the row layout Yoga would widen the auto-sized parent over the name.
    addButton: {flexGrow: 1},
    addButtonFace: {alignItems: 'center', justifyContent: 'center'},
});
