/** Replaces the native module beneath AsyncStorage. Import it before that package. */
import { NativeModules } from "react-native";

import { createFakeStorage } from "./fake-storage";

type NativeCallback = (error: unknown, result?: unknown) => void;

export const nativeStorage = createFakeStorage();

function forwardResult(operation: Promise<unknown>, callback: NativeCallback): void {
  operation.then((result) => callback(null, result), callback);
}

NativeModules.RNCAsyncStorage = {
  getAllKeys: (callback: NativeCallback) => forwardResult(nativeStorage.getAllKeys(), callback),
  multiGet: (keys: string[], callback: NativeCallback) =>
    forwardResult(nativeStorage.multiGet(keys), callback),
  multiSet: (entries: [string, string][], callback: NativeCallback) =>
    forwardResult(nativeStorage.multiSet(entries), callback),
  multiRemove: (keys: string[], callback: NativeCallback) =>
    forwardResult(nativeStorage.multiRemove(keys), callback),
};
