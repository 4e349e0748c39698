import {
    FontAwesomeFreeSolid,
    type FontAwesomeFreeSolidIconName,
} from '@react-native-vector-icons/fontawesome-free-solid/static';
import type {ReactElement} from 'react';
import type {StyleProp, TextStyle} from 'react-native';
import {COLORS} from '../styles/colors';

export type IconName = FontAwesomeFreeSolidIconName;

type Props = {name: IconName; size: number; color?: string; style?: StyleProp<TextStyle>};

/** A decorative glyph; the control around it carries the accessibility label. */
export function Icon({name, size, color = COLORS.text, style}: Props): ReactElement {
    return <FontAwesomeFreeSolid name={name} size={size} color={color} style={style} aria-hidden />;
}
