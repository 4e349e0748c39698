import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Track} from '../../entities/Level';
import {TRACK_HUES} from '../../styles/trackHues';
import {Rosette} from './Rosette';

type Props = {track: Track; size: number; isEarned: boolean};

/** The rosette for clearing every level of a track. */
export function TrackBadge({track, size, isEarned}: Props): ReactElement {
    const {t} = useTranslation();
    const label = t(isEarned ? 'levels.badge.earned' : 'levels.badge.unearned', {trackName: t(`track.${track}`)});

    return (
        <View accessible role="img" aria-label={label}>
            <Rosette hue={isEarned ? TRACK_HUES[track] : null} size={size} />
        </View>
    );
}
