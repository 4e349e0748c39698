import type {ListItemProps} from '@rneui/themed';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {useGuardedPress} from '../../../hooks/useGuardedPress';
import {COLORS} from '../../../styles/colors';
import {ListRow} from './ListRow';

type Props = Pick<ListItemProps, 'role' | 'aria-checked' | 'children'> & {
    /** The accessibility label. */
    label: string;
    onPress: () => void;
};

export function PressableRow({label, onPress, ...rowProps}: Props): ReactElement {
    const handlePress = useGuardedPress(onPress);

    return (
        <ListRow
            role="button"
            aria-label={label}
            onPress={handlePress}
            style={({pressed}) => pressed && styles.pressed}
            {...rowProps}
        />
    );
}

const styles = StyleSheet.create({
    pressed: {backgroundColor: COLORS.emptySlot},
});
