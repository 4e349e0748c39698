import {ListItem} from '@rneui/themed';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {IconBadge} from '../../../components/IconBadge';
import {LANGUAGE_NAMES} from '../../../data/languages';
import type {Language} from '../../../entities/Language';
import {useScreenSize} from '../../../hooks/useScreenSize';
import {COLORS, HUES} from '../../../styles/colors';
import {BORDER_WIDTH, RADII} from '../../../styles/metrics';
import {PressableRow} from '../rows/PressableRow';
import {useIsVoiceMissing} from '../useIsVoiceMissing';

const RADIO_SIZE = 28;

type Props = {language: Language; isSelected: boolean; onSelect: () => void};

export function LanguageRow({language, isSelected, onSelect}: Props): ReactElement {
    const {t} = useTranslation();
    const radioSize = RADIO_SIZE * useScreenSize().scale;
    const isVoiceMissing = useIsVoiceMissing(language);
    const nativeName = LANGUAGE_NAMES[language];
    const translatedName = t(`settings.languageName.${language}`);

    return (
        <PressableRow
            role="radio"
            label={isVoiceMissing ? `${nativeName}, ${t('settings.noVoice')}` : nativeName}
            aria-checked={isSelected}
            onPress={onSelect}>
            {isSelected ? (
                <IconBadge icon="check" hue="blue" size={radioSize} />
            ) : (
                <View style={[styles.emptyRadio, {width: radioSize, height: radioSize}]} />
            )}
            <ListItem.Content>
                <AppText variant="section" language={language} color={isSelected ? HUES.blue.text : COLORS.text}>
                    {nativeName}
                </AppText>
                {translatedName !== nativeName && (
                    <AppText variant="caption" color={COLORS.secondaryText}>
                        {translatedName}
                    </AppText>
                )}
            </ListItem.Content>
            {isVoiceMissing && (
                <AppText variant="caption" color={HUES.yellow.text}>
                    {t('settings.noVoice')}
                </AppText>
            )}
        </PressableRow>
    );
}

const styles = StyleSheet.create({
    emptyRadio: {borderWidth: BORDER_WIDTH, borderColor: COLORS.disabledIcon, borderRadius: RADII.round},
});
