import {Input} from '@rneui/themed';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {FoodImage} from '../../components/FoodImage';
import {IconButton} from '../../components/IconButton';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useScreenSize} from '../../hooks/useScreenSize';
import {useTouchSize} from '../../hooks/useTouchSize';
import {MAX_TEAM_NAME_LENGTH, type TeamNameError} from '../../rules/teams';
import {COLORS, HUES} from '../../styles/colors';
import {BORDER_WIDTH, RADII, SPACING} from '../../styles/metrics';
import {MAX_FONT_SCALE, TEXT_VARIANTS} from '../../styles/typography';
import {TEAM_STYLES} from './teamStyles';

type Props = {
    teamIndex: number;
    name: string;
    error: TeamNameError | null;
    onRename: (name: string) => void;
    /** Absent when the team cannot be removed. */
    onRemove?: () => void;
};

export function TeamNameField({teamIndex, name, error, onRename, onRemove}: Props): ReactElement {
    const {t} = useTranslation();
    const {scale, gap} = useScreenSize();
    const minHeight = useTouchSize();
    const {hue, toyFoodId} = TEAM_STYLES[teamIndex];
    const number = teamIndex + 1;
    const label = t('teams.nameLabel', {number});
    const errorText = error && t(`teams.error.${error}`, {maxLength: MAX_TEAM_NAME_LENGTH});

    useAnnouncement(errorText);

    return (
        <View style={[styles.card, {padding: gap, backgroundColor: HUES[hue].tint}]}>
            <View style={styles.labels}>
                <AppText variant="label" color={HUES[hue].text} aria-hidden>
                    {label}
                </AppText>
                {errorText !== null && (
                    <AppText variant="label" color={HUES.red.text}>
                        {errorText}
                    </AppText>
                )}
            </View>
            <View style={styles.row}>
                <FoodImage foodId={toyFoodId} variant="toy" size={minHeight} />
                <Input
                    aria-label={label}
                    value={name}
                    onChangeText={onRename}
                    autoCorrect={false}
                    autoComplete="off"
                    selectTextOnFocus
                    returnKeyType="done"
                    maxFontSizeMultiplier={MAX_FONT_SCALE}
                    renderErrorMessage={false}
                    containerStyle={styles.inputFrame}
                    inputContainerStyle={[styles.inputBox, {borderColor: error ? HUES.red.fill : HUES[hue].border}]}
                    inputStyle={[styles.input, {minHeight, fontSize: TEXT_VARIANTS.section.fontSize * scale}]}
                />
                {onRemove && <IconButton icon="xmark" label={t('teams.remove', {number})} onPress={onRemove} />}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    card: {gap: SPACING.tiny, borderRadius: RADII.card},
    // The error is above the field, where the keyboard cannot cover it.
    labels: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.small},
    row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.small},
    inputFrame: {flex: 1, paddingHorizontal: 0},
    inputBox: {
        borderWidth: BORDER_WIDTH,
        // Input sets its own borderBottomWidth, which borderWidth does not override.
        borderBottomWidth: BORDER_WIDTH,
        borderRadius: RADII.small,
        backgroundColor: COLORS.surface,
    },
    input: {minWidth: 0, paddingHorizontal: SPACING.medium, borderRadius: RADII.small, fontWeight: '700'},
});
