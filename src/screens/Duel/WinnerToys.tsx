import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {FoodImage} from '../../components/FoodImage';
import {Rosette} from '../../components/graphics/Rosette';
import {MeasuredView} from '../../components/MeasuredView';
import {PopIn} from '../../components/motion/PopIn';
import type {DuelSide} from '../../entities/DuelResult';
import type {Hue} from '../../styles/colors';

const ROSETTE_DELAY_MS = 300;
const ROSETTE_TO_TOY_RATIO = 0.62;

type Props = {winner: DuelSide | 'tie'; hue: Hue};

/** A rosette beside the winner's toy, or between both toys after a tie. Takes the free space of its parent. */
export function WinnerToys({winner, hue}: Props): ReactElement {
    const toyCount = winner === 'tie' ? 2 : 1;

    return (
        <MeasuredView>
            {({width, height}) => {
                const toySize = Math.min(height, width / (toyCount + ROSETTE_TO_TOY_RATIO / toyCount));
                return (
                    <View style={styles.row}>
                        {winner !== 'right' && <FoodImage foodId="apple" variant="toy" size={toySize} />}
                        <PopIn
                            delayMs={ROSETTE_DELAY_MS}
                            initialScale={0.2}
                            style={[styles.rosette, {marginHorizontal: -toySize * 0.14}]}>
                            <Rosette hue={hue} size={toySize * ROSETTE_TO_TOY_RATIO} />
                        </PopIn>
                        {winner !== 'left' && <FoodImage foodId="blueberry" variant="toy" size={toySize} />}
                    </View>
                );
            }}
        </MeasuredView>
    );
}

const styles = StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center'},
    rosette: {zIndex: 1},
});
