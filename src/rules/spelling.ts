import type {WordSlot} from '../entities/Question';

const PREFILLED_CHARACTERS = [' ', '-', "'", '’', '・'];

/** Lower case, so that a capital does not mark the first tile; NFC, so that an accent stays on its letter. */
function splitCharacters(name: string): string[] {
    return Array.from(name.normalize('NFC').toLowerCase());
}

export function getWordSlots(name: string): WordSlot[] {
    return splitCharacters(name).map(text => ({text, isPrefilled: PREFILLED_CHARACTERS.includes(text)}));
}

/** The tiles that spell `name`, in order. */
export function getSolutionTiles(name: string): string[] {
    return splitCharacters(name).filter(text => !PREFILLED_CHARACTERS.includes(text));
}
