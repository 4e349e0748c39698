import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {useLayoutSize} from '../../hooks/useLayoutSize';
import type {ScreenProps} from '../../navigation/routes';
import {MapForeground} from './MapForeground';
import {getMapLayout} from './mapLayout';
import {MapScenery} from './MapScenery';
import {StarTotal} from './StarTotal';
import {useVisibleTrackProgress} from './useVisibleTrackProgress';

export function LevelMapScreen({track}: ScreenProps<'Levels/Map'>): ReactElement {
    const {t} = useTranslation();
    const records = useVisibleTrackProgress(track);
    const [mapSize, handleMapLayout] = useLayoutSize();
    const firstUnclearedIndex = records.findIndex(record => record.clearedAt === null);
    const currentWaypointIndex = firstUnclearedIndex === -1 ? records.length : firstUnclearedIndex;
    const mapProps = mapSize && {track, layout: getMapLayout(mapSize), currentWaypointIndex};

    return (
        <Screen backdrop={mapProps && <MapScenery {...mapProps} />}>
            <ScreenHeader title={t('levels.title')} isModalRoot>
                <StarTotal records={records} />
            </ScreenHeader>
            <View style={styles.map} onLayout={handleMapLayout}>
                {mapProps && <MapForeground {...mapProps} records={records} />}
            </View>
        </Screen>
    );
}

const styles = StyleSheet.create({
    map: {flex: 1},
});
