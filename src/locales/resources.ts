import en from './en.json';
import enPuzzles from './puzzles/en.json';
import enVoice from './voice/en.json';
import enTogether from './together/en.json';
import enParents from './parents/en.json';
import ja from './ja.json';
import jaPuzzles from './puzzles/ja.json';
import jaVoice from './voice/ja.json';
import jaTogether from './together/ja.json';
import jaParents from './parents/ja.json';
import ko from './ko.json';
import koPuzzles from './puzzles/ko.json';
import koVoice from './voice/ko.json';
import koTogether from './together/ko.json';
import koParents from './parents/ko.json';
import zh from './zh.json';
import zhPuzzles from './puzzles/zh.json';
import zhVoice from './voice/zh.json';
import zhTogether from './together/zh.json';
import zhParents from './parents/zh.json';
import es from './es.json';
import esPuzzles from './puzzles/es.json';
import esVoice from './voice/es.json';
import esTogether from './together/es.json';
import esParents from './parents/es.json';
import fr from './fr.json';
import frPuzzles from './puzzles/fr.json';
import frVoice from './voice/fr.json';
import frTogether from './together/fr.json';
import frParents from './parents/fr.json';

export const RESOURCES = {
    en: {translation: {...en, ...enPuzzles, ...enVoice, ...enTogether, ...enParents}},
    ja: {translation: {...ja, ...jaPuzzles, ...jaVoice, ...jaTogether, ...jaParents}},
    ko: {translation: {...ko, ...koPuzzles, ...koVoice, ...koTogether, ...koParents}},
    zh: {translation: {...zh, ...zhPuzzles, ...zhVoice, ...zhTogether, ...zhParents}},
    es: {translation: {...es, ...esPuzzles, ...esVoice, ...esTogether, ...esParents}},
    fr: {translation: {...fr, ...frPuzzles, ...frVoice, ...frTogether, ...frParents}},
};
