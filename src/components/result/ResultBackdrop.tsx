import type {ReactElement} from 'react';
import Svg, {Path} from 'react-native-svg';
import {useScreenSize} from '../../hooks/useScreenSize';
import {HUES} from '../../styles/colors';
import {Confetti} from '../motion/Confetti';

type Props = {height: number; hasConfetti: boolean};

/** The tinted arc at the top of a result screen. */
export function ResultBackdrop({height, hasConfetti}: Props): ReactElement {
    const {width} = useScreenSize();

    return (
        <>
            <Svg width={width} height={height} viewBox="0 0 100 100" preserveAspectRatio="none">
                <Path d="M0 0H100V66Q50 134 0 66Z" fill={HUES.yellow.tint} />
            </Svg>
            {hasConfetti && <Confetti height={height * 0.92} />}
        </>
    );
}
