import type {ReactElement} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import type {Outcome} from '../../entities/Outcome';
import {useScreenSize} from '../../hooks/useScreenSize';
import {IconBadge} from '../IconBadge';

const BADGES = {correct: {icon: 'check', hue: 'green'}, wrong: {icon: 'xmark', hue: 'red'}} as const;

type Props = {outcome: Outcome; size?: number; style?: StyleProp<ViewStyle>};

export function OutcomeBadge({outcome, size = 34, style}: Props): ReactElement {
    const {scale} = useScreenSize();
    return <IconBadge {...BADGES[outcome]} size={size * scale} style={style} />;
}
