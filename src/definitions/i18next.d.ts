import type {RESOURCES} from '../locales/resources';

declare module 'i18next' {
    interface CustomTypeOptions {
        resources: (typeof RESOURCES)['en'];
    }
}
