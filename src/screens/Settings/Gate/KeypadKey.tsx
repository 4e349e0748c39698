import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {MultiTouchCard} from '../../../components/MultiTouchCard';
import {useGuardedPress} from '../../../hooks/useGuardedPress';
import {useScreenSize} from '../../../hooks/useScreenSize';
import type {Hue} from '../../../styles/colors';

const MIN_HEIGHTS = {compact: 56, regular: 72, tablet: 80};

type Props = {label: string; hue?: Hue; onPress: () => void; children: ReactNode};

/** Fires on touch-down, so that overlapping touches enter their digits in order. */
export function KeypadKey({label, hue, onPress, children}: Props): ReactElement {
    const {sizeClass} = useScreenSize();
    const handlePress = useGuardedPress(onPress);

    return (
        <MultiTouchCard
            label={label}
            trigger="touchDown"
            variant={hue ? 'solid' : 'plain'}
            hue={hue}
            onPress={handlePress}
            style={{minHeight: MIN_HEIGHTS[sizeClass]}}
            faceStyle={styles.face}>
            {children}
        </MultiTouchCard>
    );
}

const styles = StyleSheet.create({
    face: {alignItems: 'center', justifyContent: 'center'},
});
