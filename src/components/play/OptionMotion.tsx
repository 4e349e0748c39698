import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {PopIn, STAGGER_MS} from '../motion/PopIn';
import {Reaction} from '../motion/Reaction';
import {getOptionOutcome, type OptionState} from './optionState';

type Props = {optionIndex: number; state: OptionState; children: ReactNode};

/** An option's staggered entrance, its bounce or shake, and its dimming. Fills its parent. */
export function OptionMotion({optionIndex, state, children}: Props): ReactElement {
    return (
        <PopIn delayMs={(optionIndex + 1) * STAGGER_MS} style={styles.filled}>
            <Reaction outcome={state === 'revealed' ? null : getOptionOutcome(state)} style={styles.filled}>
                <View
                    collapsable={false}
                    needsOffscreenAlphaCompositing
                    style={[styles.filled, state === 'dimmed' && styles.dimmed]}>
                    {children}
                </View>
            </Reaction>
        </PopIn>
    );
}

const styles = StyleSheet.create({
    filled: {flexGrow: 1},
    dimmed: {opacity: 0.4},
});
