import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../../components/AppText';
import {IconBadge} from '../../../../components/IconBadge';
import {PopIn} from '../../../../components/motion/PopIn';
import {Panel} from '../../../../components/Panel';
import {OutcomeBadge} from '../../../../components/play/OutcomeBadge';
import type {Outcome} from '../../../../entities/Outcome';
import {useScreenSize} from '../../../../hooks/useScreenSize';
import {COLORS} from '../../../../styles/colors';
import {SPACING} from '../../../../styles/metrics';

type Props = {transcript: string | null; outcome: Outcome};

/** What the recogniser heard, over the bottom edge of its parent. */
export function TranscriptBubble({transcript, outcome}: Props): ReactElement {
    const {t} = useTranslation();
    const {scale, gap} = useScreenSize();

    return (
        <PopIn style={[styles.anchor, {bottom: -gap}]}>
            <Panel style={[styles.bubble, {gap, paddingHorizontal: gap + SPACING.tiny, minHeight: 60 * scale}]}>
                {transcript === null ? (
                    <>
                        <IconBadge icon="ear-listen" hue="purple" size={34 * scale} />
                        <AppText variant="section">{t('voice.nothingHeard')}</AppText>
                    </>
                ) : (
                    <>
                        <OutcomeBadge outcome={outcome} />
                        <View accessible style={styles.texts}>
                            <AppText variant="caption" color={COLORS.secondaryText}>
                                {t('voice.heard')}
                            </AppText>
                            <AppText
                                testID="transcript"
                                variant="section"
                                language="system"
                                numberOfLines={2}
                                adjustsFontSizeToFit={false}>
                                {transcript}
                            </AppText>
                        </View>
                    </>
                )}
            </Panel>
        </PopIn>
    );
}

const styles = StyleSheet.create({
    anchor: {position: 'absolute', left: SPACING.medium, right: SPACING.medium, alignItems: 'center'},
    bubble: {maxWidth: '100%', flexDirection: 'row', alignItems: 'center', paddingVertical: 6},
    texts: {flexShrink: 1},
});
