import {createInstance, type i18n} from 'i18next';
import type {Language} from '../entities/Language';
import {RESOURCES} from './resources';

export async function createI18n(language: Language): Promise<i18n> {
    const instance = createInstance();
    // React Native renders strings as text, so HTML escaping would show up as entities.
    await instance.init({lng: language, resources: RESOURCES, interpolation: {escapeValue: false}});
    return instance;
}
