import {permissionsModule, setPlatform} from './nativeModules';
import {createPermissions} from '../../src/services/native/createPermissions';

beforeEach(() => {
    jest.resetAllMocks();
    setPlatform('ios');
});

it.each([
    ['android', ['android.permission.RECORD_AUDIO']],
    ['ios', ['ios.permission.MICROPHONE', 'ios.permission.SPEECH_RECOGNITION']],
] as const)('requests the permissions that %s needs', async (platform, expectedPermissions) => {
    setPlatform(platform);
    permissionsModule.request.mockResolvedValue('granted');

    await createPermissions().requestMicrophone();

    expect(permissionsModule.request.mock.calls.flat()).toEqual(expectedPermissions);
});

it.each([
    ['granted', 'granted', true],
    ['granted', 'blocked', false],
    ['denied', 'granted', false],
])('checks microphone %s and speech recognition %s as %s', async (microphoneStatus, speechStatus, expectedResult) => {
    permissionsModule.check.mockResolvedValueOnce(microphoneStatus).mockResolvedValueOnce(speechStatus);

    await expect(createPermissions().checkMicrophone()).resolves.toBe(expectedResult);
});

it('does not request speech recognition after the microphone is refused', async () => {
    permissionsModule.request.mockResolvedValue('blocked');

    await createPermissions().requestMicrophone();

    expect(permissionsModule.request).toHaveBeenCalledTimes(1);
});

it('shows one dialog for two concurrent requests', async () => {
    setPlatform('android');
    permissionsModule.request.mockResolvedValue('granted');
    const permissions = createPermissions();

    await Promise.all([permissions.requestMicrophone(), permissions.requestMicrophone()]);

    expect(permissionsModule.request).toHaveBeenCalledTimes(1);
});
