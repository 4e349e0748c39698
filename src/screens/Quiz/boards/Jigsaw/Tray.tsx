import {memo, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {FoodName} from '../../../../components/FoodName';
import {PopIn} from '../../../../components/motion/PopIn';
import {Panel} from '../../../../components/Panel';
import {SPACING} from '../../../../styles/metrics';
import {getRectStyle, type Rect} from '../Puzzle/geometry';

type Props = {rect: Rect; foodId: string; isEmpty: boolean};

/** The surface under the loose pieces. Once they have all left it, it shows the food's name. */
export const Tray = memo(({rect, foodId, isEmpty}: Props): ReactElement => (
    <Panel style={[getRectStyle(rect), styles.tray]}>
        {isEmpty && (
            <PopIn>
                <FoodName foodId={foodId} variant="display" fitWidth={rect.width - 2 * SPACING.large} isCentered />
            </PopIn>
        )}
    </Panel>
));

const styles = StyleSheet.create({
    tray: {justifyContent: 'center', padding: SPACING.small},
});
