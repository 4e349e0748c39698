import type {ReactElement} from 'react';
import Svg, {Circle, Path} from 'react-native-svg';
import {HUES} from '../../styles/colors';

const FACE_COLOR = '#FFDD70';

export function Coin({size}: {size: number}): ReactElement {
    return (
        <Svg width={size} height={size} viewBox="0 0 32 32">
            <Circle cx={16} cy={17} r={14.5} fill={HUES.yellow.edge} />
            <Circle cx={16} cy={15} r={14.5} fill={HUES.yellow.fill} />
            <Circle cx={16} cy={15} r={10.5} fill={FACE_COLOR} />
            <Path d="M11 20.5C10 13.5 14 9.5 21.5 9.5C22 16.5 18 21 11 20.5Z" fill={HUES.yellow.edge} />
            <Path d="M12.5 19L18 13" stroke={FACE_COLOR} strokeWidth={1.2} strokeLinecap="round" />
        </Svg>
    );
}
