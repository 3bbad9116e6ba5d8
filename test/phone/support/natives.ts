import { AppState, Linking, NativeModules } from 'react-native';

const fileSystem = jest.requireActual('../../../node_modules/expo-file-system/mocks/FileSystem');
const { EventEmitter } = globalThis.expo;

const freshPhone = () => ({
  permission: 'granted',
  canAskAgain: false,
  /** What the app wrote to the device's log. */
  log: [],
  /** What the person answers when the system asks. */
  prompt: async () => 'granted',
  openMicrophone: async () => undefined,
  streams: [],
  wakeLocks: new Set(),
  /** Each with whether the microphone was on. */
  buzzes: [],
  prints: [],
  shares: [],
  canShare: true,
  clipboard: '',
  canCopy: true,
  /** The contents of the file that the person picks. Null cancels. */
  picks: null,
  isConnected: true,
  canCall: async () => true,
  opened: [],
  shortcuts: [],
});

/** The state of the fake phone, which tests set and read. */
export const phone = freshPhone();
export const isMicrophoneOn = () => phone.streams.some(({ isStreaming }) => isStreaming);

export function resetPhone() {
  Object.assign(phone, freshPhone());
  fileSystem.__resetMockFileSystem();
}

function cacheFile(folder, name, text) {
  new fileSystem.FileSystemDirectory(fileSystem.cacheDirectory + folder).create({
    idempotent: true,
  });
  const file = new fileSystem.FileSystemFile(`${fileSystem.cacheDirectory}${folder}/${name}`);
  file.write(text);
  return file.uri;
}

/** As in AudioStream.swift and AudioStream.kt: a stop is ignored until the start has finished. */
class AudioStream extends EventEmitter {
  isStreaming = false;

  constructor(readonly options) {
    super();
    phone.streams.push(this);
  }

  async start() {
    if (phone.permission !== 'granted') throw new Error('no permission');
    await phone.openMicrophone();
    this.isStreaming = true;
  }

  stop = () => void (this.isStreaming = false);
  release = () => undefined;
}

const canAsk = () => phone.permission === 'undetermined' || phone.canAskAgain;
const permission = () => ({
  status: phone.permission,
  granted: phone.permission === 'granted',
  canAskAgain: canAsk(),
});
const buzz = async (kind) => void phone.buzzes.push({ kind, isHeard: isMicrophoneOn() });

export const expoModules = {
  FileSystem: fileSystem,
  ExpoAudio: {
    AudioStream,
    AudioPlayer: class {},
    AudioRecorder: class {},
    getRecordingPermissionsAsync: async () => permission(),
    requestRecordingPermissionsAsync: async () => {
      if (canAsk()) phone.permission = await phone.prompt();
      return permission();
    },
  },
  ExpoKeepAwake: {
    activate: async (tag) => void phone.wakeLocks.add(tag),
    deactivate: async (tag) => void phone.wakeLocks.delete(tag),
  },
  ExpoHaptics: { impactAsync: buzz, notificationAsync: buzz },
  ExpoPrint: {
    printToFileAsync: async (options) => ({
      uri: cacheFile('Print', `${phone.prints.push(options)}.pdf`, options.html),
    }),
  },
  ExpoSharing: {
    shareAsync: async (uri, options) => {
      if (!phone.canShare) throw new Error('Failed to share the file');
      phone.shares.push({ uri, ...options, text: await new fileSystem.FileSystemFile(uri).text() });
    },
  },
  ExpoClipboard: {
    setStringAsync: async (text) => {
      if (phone.canCopy) phone.clipboard = text;
      return phone.canCopy;
    },
  },
  ExpoDocumentPicker: {
    getDocumentAsync: async () =>
      phone.picks === null
        ? { canceled: true, assets: null }
        : {
            canceled: false,
            assets: [{ uri: cacheFile('DocumentPicker', 'copy.bin', phone.picks) }],
          },
  },
  ExpoQuickActions: Object.assign(new EventEmitter(), {
    setItems: async (items) => void (phone.shortcuts = items),
  }),
};

const appStateListeners = new Set();
export const setAppState = (state) => [...appStateListeners].forEach((listener) => listener(state));

export function installReactNativeModules() {
  AppState.addEventListener = (_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  };
  Linking.canOpenURL = () => phone.canCall();
  Linking.openURL = async (url) => void phone.opened.push(url);
  Linking.openSettings = () => Linking.openURL('settings');
  for (const name of ['Date', 'Time', 'MaterialDate', 'MaterialTime'])
    NativeModules[`RNC${name}Picker`] = {};
  NativeModules.RNCWebViewModule = {};
  Object.assign(NativeModules.RNCNetInfo, {
    // iOS says nothing of reachability, which is what sets the library's ping off.
    getCurrentState: async () => ({
      type: phone.isConnected ? 'wifi' : 'none',
      isConnected: phone.isConnected,
    }),
  });
}
