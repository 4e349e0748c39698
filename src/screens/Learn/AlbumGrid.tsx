import type {ReactElement} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {getCategoryFoods} from '../../data/foods';
import type {CategoryId} from '../../entities/Category';
import {useScreenSize} from '../../hooks/useScreenSize';
import {useNavigator} from '../../navigation/useNavigator';
import {sortAlbumFoods} from '../../rules/learning';
import {AlbumProgress} from './AlbumProgress';
import {AlbumTile} from './AlbumTile';

const COLUMN_COUNTS = {compact: 3, regular: 3, tablet: 4};
/** The rows that fill the screen. The push transition waits for the first render, so the other rows follow later. */
const INITIAL_ROW_COUNTS = {compact: 4, regular: 5, tablet: 5};

export function AlbumGrid({categoryId}: {categoryId: CategoryId}): ReactElement {
    const navigator = useNavigator();
    const {sizeClass, gap} = useScreenSize();
    const columnCount = COLUMN_COUNTS[sizeClass];
    const foodIds = sortAlbumFoods(getCategoryFoods(categoryId)).map(food => food.id);

    function openCards(initialIndex: number): void {
        navigator.pushScreen({name: 'Learn/Cards', foodIds, initialIndex, categoryId});
    }

    return (
        <FlatList
            // FlatList cannot change `numColumns` while it is mounted.
            key={columnCount}
            data={foodIds}
            keyExtractor={foodId => foodId}
            numColumns={columnCount}
            initialNumToRender={INITIAL_ROW_COUNTS[sizeClass]}
            maxToRenderPerBatch={2}
            windowSize={3}
            showsVerticalScrollIndicator={false}
            style={[styles.list, {marginHorizontal: -gap / 2, marginTop: -gap / 2}]}
            ListHeaderComponent={<AlbumProgress categoryId={categoryId} />}
            ListHeaderComponentStyle={{padding: gap / 2}}
            renderItem={({item: foodId, index}) => (
                <View style={{width: `${100 / columnCount}%`, padding: gap / 2}}>
                    <AlbumTile foodId={foodId} onPress={() => openCards(index)} />
                </View>
            )}
        />
    );
}

const styles = StyleSheet.create({
    list: {flex: 1},
});
