import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {CoinBalance} from '../../components/CoinBalance';
import {Screen} from '../../components/Screen';
import {useLayoutSize} from '../../hooks/useLayoutSize';
import {useScreenPadding} from '../../hooks/useScreenPadding';
import {ContinueLevelButton} from './ContinueLevelButton';
import {HomeHero} from './HomeHero';
import {HomeScenery} from './HomeScenery';
import {HomeTiles} from './HomeTiles';
import {TargetLanguagePill} from './TargetLanguagePill';

export function HomeScreen(): ReactElement {
    const {paddingTop} = useScreenPadding();
    const [sceneSize, handleSceneLayout] = useLayoutSize();

    return (
        <Screen backdrop={sceneSize && <HomeScenery groundY={paddingTop + sceneSize.height} />}>
            <View style={styles.scene} onLayout={handleSceneLayout}>
                <View style={styles.statusRow}>
                    <TargetLanguagePill />
                    <CoinBalance />
                </View>
                <HomeHero />
            </View>
            <ContinueLevelButton />
            <HomeTiles />
        </Screen>
    );
}

const styles = StyleSheet.create({
    scene: {flex: 1},
    statusRow: {flexDirection: 'row', justifyContent: 'space-between'},
});
