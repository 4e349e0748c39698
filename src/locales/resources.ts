import en from './en.json';
import es from './es.json';
import fr from './fr.json';
import ja from './ja.json';
import ko from './ko.json';
import zh from './zh.json';

export const RESOURCES = {
    en: {translation: en},
    ja: {translation: ja},
    ko: {translation: ko},
    zh: {translation: zh},
    es: {translation: es},
    fr: {translation: fr},
};
