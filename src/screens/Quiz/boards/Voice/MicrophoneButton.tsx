import {type ReactElement, useDeferredValue} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {CountdownRing} from '../../../../components/CountdownRing';
import {Icon} from '../../../../components/Icon';
import {PulsingHalo} from '../../../../components/motion/PulsingHalo';
import {PressableCard} from '../../../../components/PressableCard';
import {useDeferredFlag} from '../../../../hooks/useDeferredFlag';
import {type AttemptStatus, canStartAttempt} from '../../../../rules/voiceAttempts';
import {LISTEN_TIMEOUT_MS} from '../../../../services/SpeechRecognizer';
import {COLORS, HUES} from '../../../../styles/colors';
import {EDGE_HEIGHT, RADII} from '../../../../styles/metrics';

type Props = {
    /** The diameter of the halo that surrounds the button while listening. */
    size: number;
    status: AttemptStatus;
    onPress: () => void;
};

export function MicrophoneButton({size, status, onPress}: Props): ReactElement {
    const {t} = useTranslation();
    const isRingShown = useDeferredValue(status === 'listening');
    const isDisabled = useDeferredFlag(!canStartAttempt(status));
    const isMuted = status === 'requestingPermission';
    const diameter = size * (isRingShown ? 0.62 : 0.72);

    return (
        <View style={[styles.centered, {width: size, height: size}]}>
            {isRingShown && (
                <View style={[StyleSheet.absoluteFill, styles.centered]}>
                    <PulsingHalo size={size} color={HUES.purple.tint} />
                    <CountdownRing size={size * 0.82} hue="purple" durationMs={LISTEN_TIMEOUT_MS} isPaused={false} />
                </View>
            )}
            <PressableCard
                label={t('voice.speak')}
                variant={isMuted ? 'muted' : 'solid'}
                hue="purple"
                radius={RADII.round}
                isDisabled={isDisabled}
                onPress={onPress}
                style={{width: diameter, height: diameter + EDGE_HEIGHT}}
                faceStyle={styles.centered}>
                <Icon
                    name="microphone"
                    size={diameter * 0.42}
                    color={isMuted ? COLORS.disabledIcon : COLORS.textOnFill}
                />
            </PressableCard>
        </View>
    );
}

const styles = StyleSheet.create({
    centered: {alignItems: 'center', justifyContent: 'center'},
});
