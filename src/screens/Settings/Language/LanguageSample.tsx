import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Mascot} from '../../../components/Mascot';
import {Panel} from '../../../components/Panel';
import {SpeakerButton} from '../../../components/SpeakerButton';
import {useScreenSize} from '../../../hooks/useScreenSize';
import type {Phrase} from '../../../hooks/useSpeech';
import {SPACING} from '../../../styles/metrics';

const MASCOT_SIZES = {compact: 88, regular: 140, tablet: 300};

/** The mascot says `text` in a speech bubble. */
export function LanguageSample({text, language}: Phrase): ReactElement {
    const {sizeClass, gap} = useScreenSize();

    return (
        <View style={styles.sample}>
            <Mascot size={MASCOT_SIZES[sizeClass]} />
            <Panel style={[styles.bubble, {gap, padding: gap}]}>
                <AppText variant="section" language={language} numberOfLines={1}>
                    {text}
                </AppText>
                <SpeakerButton phrase={{text, language}} />
            </Panel>
        </View>
    );
}

const styles = StyleSheet.create({
    sample: {flexGrow: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center'},
    bubble: {flexShrink: 1, flexDirection: 'row', alignItems: 'center', borderBottomLeftRadius: SPACING.tiny},
});
