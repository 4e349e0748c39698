import {LANGUAGES} from '../../src/entities/Language';
import {RESOURCES} from '../../src/locales/resources';

/** Replaces each string with the sorted list of its placeholders. */
function getStructure(resource) {
    if (typeof resource === 'string') {
        return (resource.match(/{{\w+}}/g) ?? []).sort();
    }
    return Object.fromEntries(Object.entries(resource).map(([key, child]) => [key, getStructure(child)]));
}

it.each(LANGUAGES.filter(language => language !== 'en'))('%s has the keys and placeholders of English', language => {
    expect(getStructure(RESOURCES[language])).toEqual(getStructure(RESOURCES.en));
});
