import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {FoodImage} from '../../../../components/FoodImage';
import {IconBadge} from '../../../../components/IconBadge';
import {MeasuredView} from '../../../../components/MeasuredView';
import {PopIn} from '../../../../components/motion/PopIn';
import {useScreenSize} from '../../../../hooks/useScreenSize';
import type {BlockingError} from '../../../../rules/voiceAttempts';
import {COLORS, HUES} from '../../../../styles/colors';
import {RADII} from '../../../../styles/metrics';

const MAX_SCREEN_HEIGHT_RATIO = 0.3;
const ILLUSTRATIONS = {
    permissionDenied: {foodId: 'walnut', icon: 'microphone-slash'},
    unsupportedLanguage: {foodId: 'kiwi', icon: 'comment-slash'},
    network: {foodId: 'broccoli', icon: 'wifi'},
} as const;

/** Shrinks to the height that the text beside it leaves. */
export function ErrorIllustration({error}: {error: BlockingError}): ReactElement {
    const maxHeight = useScreenSize().height * MAX_SCREEN_HEIGHT_RATIO;
    const {foodId, icon} = ILLUSTRATIONS[error];

    return (
        <MeasuredView style={{maxHeight}}>
            {({height}) => (
                <PopIn style={[styles.disc, {width: height, height}]}>
                    <FoodImage foodId={foodId} variant="toy" size={height * 0.86} />
                    <IconBadge icon={icon} hue="purple" size={height * 0.26} style={styles.badge} />
                </PopIn>
            )}
        </MeasuredView>
    );
}

const styles = StyleSheet.create({
    disc: {
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADII.round,
        backgroundColor: HUES.purple.tint,
    },
    badge: {
        position: 'absolute',
        top: 0,
        right: 0,
        boxSizing: 'content-box',
        borderWidth: 4,
        borderColor: COLORS.background,
    },
});
