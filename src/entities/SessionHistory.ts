import type {DuelResult} from './DuelResult';
import type {MasterTeam} from './MasterTeam';
import type {Session} from './Session';

/** Sessions, oldest first, with the records that refer to them by `sessionId`. */
export type SessionHistory = {
    sessions: Session[];
    duelResults: DuelResult[];
    masterTeams: MasterTeam[];
};
