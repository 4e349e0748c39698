import {keepAwakeModule, localizeModule, storageModule} from './nativeModules';
import {Image} from 'react-native';
import {createNativeServices} from '../../src/services/native/createNativeServices';

beforeEach(() => {
    jest.spyOn(Image, 'resolveAssetSource').mockReturnValue({uri: 'sound.wav', width: 0, height: 0, scale: 1});
});

it('writes all entries to the peekaberry database in one call', async () => {
    await createNativeServices().storage.setMany({profile: '{}', sessions: '[]'});

    expect(storageModule.setValues).toHaveBeenCalledWith('peekaberry', [
        {key: 'profile', value: '{}'},
        {key: 'sessions', value: '[]'},
    ]);
});

it('reads a missing key as null', async () => {
    storageModule.getValues.mockResolvedValue([]);

    await expect(createNativeServices().storage.getItem('profile')).resolves.toBeNull();
});

it("lists the device's language tags in order", () => {
    localizeModule.getLocales.mockReturnValue([{languageTag: 'zh-Hant-TW'}, {languageTag: 'en-US'}]);

    expect(createNativeServices().locale.getLanguageTags()).toEqual(['zh-Hant-TW', 'en-US']);
});

it.each([
    ['acquireLock', 'activate'],
    ['releaseLock', 'deactivate'],
] as const)('maps wakeLock.%s to the native %s', (methodName, nativeMethodName) => {
    createNativeServices().wakeLock[methodName]();

    expect(keepAwakeModule[nativeMethodName]).toHaveBeenCalledTimes(1);
});
