import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {FoodName} from '../../../../components/FoodName';
import {PopIn} from '../../../../components/motion/PopIn';
import {PuzzleTip} from '../Puzzle/PuzzleTip';

/** Names the last matched food, and shows a tip until there is one. */
export function CardsFooter({lastMatchedId}: {lastMatchedId: string | undefined}): ReactElement {
    const {t} = useTranslation();

    if (lastMatchedId === undefined) {
        return <PuzzleTip text={t('puzzle.cards.tip')} />;
    }
    return (
        <PopIn key={lastMatchedId} style={styles.matchedName}>
            <FoodName foodId={lastMatchedId} variant="option" hasTranslation isCentered />
        </PopIn>
    );
}

const styles = StyleSheet.create({
    matchedName: {flex: 1},
});
