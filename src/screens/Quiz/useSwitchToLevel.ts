import type {LevelKey} from '../../entities/Level';
import {useSwitchSession} from '../../hooks/useSwitchSession';
import {startSession} from '../../store/sessionThunks';

export function useSwitchToLevel(): (level: LevelKey) => void {
    const switchSession = useSwitchSession('Quiz/Play');
    return ({track, number}) => switchSession(startSession({kind: 'level', track, number}));
}
