import type {ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {PopIn, STAGGER_MS} from '../../components/motion/PopIn';
import {Romanization} from '../../components/Romanization';
import {SpeakerButton} from '../../components/SpeakerButton';
import {getFood} from '../../data/foods';
import {LANGUAGE_NAMES} from '../../data/languages';
import {LANGUAGES} from '../../entities/Language';
import {useScreenSize} from '../../hooks/useScreenSize';
import {COLORS} from '../../styles/colors';
import {SPACING} from '../../styles/metrics';

const ROW_MIN_HEIGHTS = {compact: 50, regular: 62, tablet: 76};

/** A food's name in every language, each with its own speaker. It scrolls only under a large system font. */
export function TranslationList({foodId}: {foodId: string}): ReactElement {
    const minHeight = ROW_MIN_HEIGHTS[useScreenSize().sizeClass];
    const {names, romanizations} = getFood(foodId);

    return (
        <ScrollView alwaysBounceVertical={false} style={styles.list}>
            {LANGUAGES.map((language, rowIndex) => (
                <PopIn
                    key={language}
                    delayMs={rowIndex * STAGGER_MS}
                    style={[styles.row, rowIndex > 0 && styles.divider, {minHeight}]}>
                    <View accessible style={styles.texts}>
                        <AppText variant="section" language={language} numberOfLines={1}>
                            {names[language]}
                        </AppText>
                        <View style={styles.details}>
                            <AppText variant="caption" language={language} color={COLORS.secondaryText}>
                                {LANGUAGE_NAMES[language]}
                            </AppText>
                            <Romanization text={romanizations[language]} />
                        </View>
                    </View>
                    <SpeakerButton phrase={{text: names[language], language}} />
                </PopIn>
            ))}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    list: {flexGrow: 0, marginTop: SPACING.tiny},
    row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.small, paddingHorizontal: SPACING.small},
    divider: {borderTopWidth: 1, borderColor: COLORS.emptySlot},
    texts: {flex: 1},
    details: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.small},
});
