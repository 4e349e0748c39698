import {useState} from 'react';
import type {Track} from '../../entities/Level';
import type {LevelProgress} from '../../entities/LevelProgress';
import {useIsScreenVisible} from '../../hooks/useIsScreenVisible';
import {useAppSelector} from '../../store/hooks';
import {selectTrackProgress} from '../../store/progressSelectors';

/** The track's progress, frozen while the screen is covered so that an unlock animates only when it can be seen. */
export function useVisibleTrackProgress(track: Track): LevelProgress[] {
    const records = useAppSelector(state => selectTrackProgress(state, track));
    const isScreenVisible = useIsScreenVisible();
    const [visibleRecords, setVisibleRecords] = useState(records);

    if (isScreenVisible && visibleRecords !== records) {
        setVisibleRecords(records);
    }
    return visibleRecords;
}
