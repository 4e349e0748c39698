import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {FoodImage} from '../../components/FoodImage';
import {Logo} from '../../components/graphics/Logo';
import {Mascot} from '../../components/Mascot';
import {MeasuredView} from '../../components/MeasuredView';

/** The logo above the mascot and two other toys, as large as the free space allows. */
export function HomeHero(): ReactElement {
    return (
        <MeasuredView>
            {({width, height}) => {
                const mascotSize = Math.min(height * 0.7, width * 0.52);
                const sideToySize = mascotSize * 0.69;
                return (
                    <View style={styles.hero}>
                        <View style={styles.logo}>
                            <Logo width={mascotSize * 1.5} />
                        </View>
                        <View style={styles.toys}>
                            <FoodImage foodId="orange" variant="toy" size={sideToySize} />
                            <View style={[styles.mascot, {marginHorizontal: -mascotSize * 0.19}]}>
                                <Mascot size={mascotSize} />
                            </View>
                            <FoodImage foodId="kiwi" variant="toy" size={sideToySize} />
                        </View>
                    </View>
                );
            }}
        </MeasuredView>
    );
}

const styles = StyleSheet.create({
    hero: {flex: 1, alignItems: 'center'},
    logo: {flex: 1, justifyContent: 'center'},
    toys: {flexDirection: 'row', alignItems: 'flex-end'},
    mascot: {zIndex: 1},
});
