export const MIN_TEAM_COUNT = 2;
export const MAX_TEAM_NAME_LENGTH = 12;

/** One name per possible team. */
export const DEFAULT_TEAM_NAMES = ['A', 'B', 'C', 'D'];

export type TeamNameError = 'blank' | 'tooLong' | 'duplicate';

const FLAG_PATTERN = /[\u{1F1E6}-\u{1F1FF}]{2}/gu;
/** Code points that extend the previous character: marks, skin tones, tags, and whatever follows a joiner. */
const EXTENDER_PATTERN = /\u200D.|\p{M}|[\u{1F3FB}-\u{1F3FF}\u{E0020}-\u{E007F}]/gu;

/** Counts characters as a reader does, so that any emoji is one. Hermes has no Intl.Segmenter. */
function countCharacters(text: string): number {
    return [...text.replace(FLAG_PATTERN, 'F').replace(EXTENDER_PATTERN, '')].length;
}

function normalizeTeamName(name: string): string {
    return name.trim().normalize('NFC').toLowerCase();
}

/** One entry per name: its error, or null. Of two equal names, the later one is the duplicate. */
export function getTeamNameErrors(names: string[]): (TeamNameError | null)[] {
    const normalizedNames = names.map(normalizeTeamName);
    return normalizedNames.map((name, teamIndex) => {
        if (name === '') {
            return 'blank';
        }
        if (countCharacters(name) > MAX_TEAM_NAME_LENGTH) {
            return 'tooLong';
        }
        return normalizedNames.indexOf(name) < teamIndex ? 'duplicate' : null;
    });
}

/** Appends the first default name that `names` does not hold yet. */
export function addDefaultTeamName(names: string[]): string[] {
    const normalizedNames = names.map(normalizeTeamName);
    const [unusedName] = DEFAULT_TEAM_NAMES.filter(name => !normalizedNames.includes(normalizeTeamName(name)));
    return [...names, unusedName];
}

/** Competition ranking: equal scores share a rank, and the best rank is 1. */
export function getRanks(scores: number[]): number[] {
    return scores.map(score => 1 + scores.filter(otherScore => otherScore > score).length);
}
