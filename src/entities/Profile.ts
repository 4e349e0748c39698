import * as v from 'valibot';
import {CountSchema, createListSchema, TimestampSchema} from './fieldSchemas';
import {DIFFICULTIES, type Difficulty} from './Food';
import {IMAGE_STYLES, type ImageStyle} from './ImageStyle';
import {LANGUAGES, type Language} from './Language';
import {TRACKS, type Track} from './Level';

export const MIN_VOICE_RATE = 0.5;
export const MAX_VOICE_RATE = 1.5;

export type Settings = {
    targetLanguage: Language;
    uiLanguage: Language;
    imageStyle: ImageStyle;
    soundOn: boolean;
    voiceRate: number;
};

/** The profile fields that Reset Progress restores. */
type ProfileProgress = {
    coins: number;
    finishedSessionCount: number;
    freePlayDifficultyMax: Difficulty;
    /** The difficulty window, oldest answer first. */
    recentAnswerOutcomes: boolean[];
    lastPlayedTrack: Track;
};

export type Profile = Settings & ProfileProgress & {createdAt: string};

export const INITIAL_PROFILE_PROGRESS: ProfileProgress = {
    coins: 10,
    finishedSessionCount: 0,
    freePlayDifficultyMax: 1,
    recentAnswerOutcomes: [],
    lastPlayedTrack: 'image',
};

/** Never fails: each invalid or missing field takes its default, so any other value yields a new profile. */
export function createProfileSchema(
    defaultLanguage: Language,
    defaultCreatedAt: string,
): v.GenericSchema<unknown, Profile> {
    const fieldsSchema = v.object({
        targetLanguage: v.fallback(v.picklist(LANGUAGES), defaultLanguage),
        uiLanguage: v.fallback(v.picklist(LANGUAGES), defaultLanguage),
        imageStyle: v.fallback(v.picklist(IMAGE_STYLES), 'realistic'),
        soundOn: v.fallback(v.boolean(), true),
        voiceRate: v.fallback(v.pipe(v.number(), v.minValue(MIN_VOICE_RATE), v.maxValue(MAX_VOICE_RATE)), 1),
        coins: v.fallback(CountSchema, INITIAL_PROFILE_PROGRESS.coins),
        finishedSessionCount: v.fallback(CountSchema, INITIAL_PROFILE_PROGRESS.finishedSessionCount),
        freePlayDifficultyMax: v.fallback(v.picklist(DIFFICULTIES), INITIAL_PROFILE_PROGRESS.freePlayDifficultyMax),
        recentAnswerOutcomes: createListSchema(v.boolean()),
        lastPlayedTrack: v.fallback(v.picklist(TRACKS), INITIAL_PROFILE_PROGRESS.lastPlayedTrack),
        createdAt: v.fallback(TimestampSchema, defaultCreatedAt),
    });
    return v.fallback(fieldsSchema, () => v.parse(fieldsSchema, {}));
}
