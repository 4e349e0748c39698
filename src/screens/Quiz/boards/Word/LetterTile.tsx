import type {ReactElement} from 'react';
import type {Rect} from '../Puzzle/geometry';
import type {ItemState} from '../Puzzle/itemState';
import {PuzzleCard} from '../Puzzle/PuzzleCard';
import {getTileRadius} from './getWordLayout';
import {Letter} from './Letter';

type Props = {text: string; rect: Rect; state: ItemState; testID: string; onPress?: () => void};

/** Fills a parent that is laid out in `rect`. */
export function LetterTile({text, rect, ...cardProps}: Props): ReactElement {
    return (
        <PuzzleCard name={text} radius={getTileRadius(rect)} hasSparkles={false} {...cardProps}>
            <Letter text={text} fontSize={Math.min(rect.width * 0.74, rect.height * 0.52)} />
        </PuzzleCard>
    );
}
