// Import this file before any adapter: the libraries read NativeModules when they load.
import {DeviceEventEmitter, NativeModules, Platform} from 'react-native';

type Callback = (...values: unknown[]) => void;

/** A native method that passes `values` to its last argument asynchronously, as the real ones do. */
export function createCallbackMethod(...values: unknown[]) {
    return (...parameters: unknown[]) => {
        const callback = parameters[parameters.length - 1] as Callback;
        Promise.resolve().then(() => callback(...values));
    };
}

function registerModule<MethodName extends string>(moduleName: string, methodNames: MethodName[]) {
    const methods = [...methodNames, 'addListener', 'removeListeners'].map(methodName => [methodName, jest.fn()]);
    NativeModules[moduleName] = Object.fromEntries(methods);
    return NativeModules[moduleName] as Record<MethodName | 'addListener', jest.Mock>;
}

export const voiceModule = registerModule('Voice', ['startSpeech', 'destroySpeech', 'isSpeechAvailable']);
export const ttsModule = registerModule('TextToSpeech', [
    'getInitStatus',
    'voices',
    'setDefaultLanguage',
    'setDefaultRate',
    'setIgnoreSilentSwitch',
    'speak',
    'stop',
]);
export const soundModule = registerModule('RNSound', ['getDirectories', 'setCategory', 'prepare', 'play', 'stop']);
export const permissionsModule = registerModule('RNPermissions', ['check', 'request', 'openSettings']);
export const storageModule = registerModule('RNAsyncStorage', ['getValues', 'setValues']);
export const localizeModule = registerModule('RNLocalize', ['getLocales']);
export const keepAwakeModule = registerModule('ReactNativeKCKeepAwake', ['activate', 'deactivate']);

soundModule.getDirectories.mockReturnValue({});

export function setPlatform(platform: 'android' | 'ios') {
    jest.replaceProperty(Platform, 'OS', platform);
}

export function emitNativeEvent(eventName: string, payload?: unknown) {
    DeviceEventEmitter.emit(eventName, payload);
}

/** Needs fake timers. */
export async function flushPromises() {
    await jest.advanceTimersByTimeAsync(0);
}
