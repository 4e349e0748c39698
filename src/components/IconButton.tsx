import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useTouchSize} from '../hooks/useTouchSize';
import {COLORS} from '../styles/colors';
import {EDGE_HEIGHT, RADII} from '../styles/metrics';
import {Icon, type IconName} from './Icon';
import {PressableCard} from './PressableCard';

type Props = {icon: IconName; label: string; isDisabled?: boolean; onPress: () => void};

export function IconButton({icon, label, isDisabled, onPress}: Props): ReactElement {
    const size = useTouchSize();

    return (
        <PressableCard
            label={label}
            variant={isDisabled ? 'muted' : 'plain'}
            radius={RADII.round}
            isDisabled={isDisabled}
            onPress={onPress}
            style={{width: size, height: size + EDGE_HEIGHT}}
            faceStyle={styles.face}>
            <Icon name={icon} size={size * 0.42} color={isDisabled ? COLORS.disabledIcon : COLORS.text} />
        </PressableCard>
    );
}

const styles = StyleSheet.create({
    face: {alignItems: 'center', justifyContent: 'center'},
});
