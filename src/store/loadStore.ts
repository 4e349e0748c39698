import * as v from 'valibot';
import {LEVELS} from '../data/levels';
import {DuelResultSchema} from '../entities/DuelResult';
import {createListSchema} from '../entities/fieldSchemas';
import {FoodStatSchema} from '../entities/FoodStat';
import {formatTimestamp} from '../entities/formatTimestamp';
import {LevelProgressSchema} from '../entities/LevelProgress';
import {MasterTeamSchema} from '../entities/MasterTeam';
import {ModeBestSchema} from '../entities/ModeBest';
import {createProfileSchema} from '../entities/Profile';
import {SessionSchema, type Session} from '../entities/Session';
import {getDeviceLanguage} from '../rules/deviceLanguage';
import {resolveLevelProgress} from '../rules/levels';
import {isSessionUnfinished} from '../rules/sessionState';
import type {Services} from '../services/Services';
import {createStore, type AppStore} from './createStore';
import {readRecords} from './readRecords';
import {startPersistence} from './startPersistence';

function parseList<Entry>(entrySchema: v.GenericSchema<unknown, Entry>, value: unknown): Entry[] {
    return v.parse(createListSchema(entrySchema), value);
}

function abandonUnfinishedSession(session: Session): Session {
    return isSessionUnfinished(session) ? {...session, status: 'abandoned'} : session;
}

/** Creates the store from the stored records and keeps them up to date. No stored value or failed read rejects it. */
export async function loadStore(services: Services): Promise<AppStore> {
    const {storage, locale, getTime} = services;
    const {values, protectedKeys} = await readRecords(storage);
    const profileSchema = createProfileSchema(getDeviceLanguage(locale.getLanguageTags()), formatTimestamp(getTime()));
    const store = createStore(services, {
        profile: v.parse(profileSchema, values.profile),
        levelProgress: resolveLevelProgress(LEVELS, parseList(LevelProgressSchema, values.levelProgress)),
        modeBests: parseList(ModeBestSchema, values.modeBests),
        foodStats: parseList(FoodStatSchema, values.foodStats),
        history: {
            sessions: parseList(SessionSchema, values.sessions).map(abandonUnfinishedSession),
            duelResults: parseList(DuelResultSchema, values.duelResults),
            masterTeams: parseList(MasterTeamSchema, values.masterTeams),
        },
        liveSession: null,
        protectedKeys,
    });
    startPersistence(store, storage);
    return store;
}
