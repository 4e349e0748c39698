import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useScreenSize} from '../hooks/useScreenSize';
import {MIN_TOUCH_SIZE, SPACING} from '../styles/metrics';
import {PressableCard} from './PressableCard';

type Props = {
    label: string;
    isSelected: boolean;
    /** Puts the children side by side. */
    isInline?: boolean;
    onSelect: () => void;
    children: ReactNode;
};

/** One choice of a radio group. */
export function ChoiceCard({label, isSelected, isInline, onSelect, children}: Props): ReactElement {
    const {gap} = useScreenSize();

    return (
        <PressableCard
            role="radio"
            label={label}
            aria-checked={isSelected}
            variant={isSelected ? 'outlined' : 'plain'}
            onPress={onSelect}
            style={styles.card}
            faceStyle={[styles.face, {paddingVertical: gap / 2}, isInline && styles.inline]}>
            {children}
        </PressableCard>
    );
}

const styles = StyleSheet.create({
    card: {flexGrow: 1, minHeight: MIN_TOUCH_SIZE},
    face: {alignItems: 'center', justifyContent: 'center', paddingHorizontal: SPACING.tiny},
    inline: {flexDirection: 'row', gap: SPACING.tiny},
});
