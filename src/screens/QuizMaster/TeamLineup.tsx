import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {FoodImage} from '../../components/FoodImage';
import {MeasuredView} from '../../components/MeasuredView';
import {PopIn} from '../../components/motion/PopIn';
import {TEAM_STYLES} from './teamStyles';

const MIN_HEIGHT = 72;

/** The teams' toys, in whatever space the form leaves. */
export function TeamLineup({teamCount}: {teamCount: number}): ReactElement {
    return (
        <MeasuredView>
            {({width, height}) =>
                height >= MIN_HEIGHT && (
                    <View style={styles.row}>
                        {TEAM_STYLES.slice(0, teamCount).map(({toyFoodId}) => (
                            <PopIn key={toyFoodId}>
                                <FoodImage
                                    foodId={toyFoodId}
                                    variant="toy"
                                    size={Math.min(height, width / teamCount)}
                                />
                            </PopIn>
                        ))}
                    </View>
                )
            }
        </MeasuredView>
    );
}

const styles = StyleSheet.create({
    row: {flexDirection: 'row'},
});
