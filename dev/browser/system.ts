import type {
  Clipboard,
  Haptics,
  KeepAwake,
  Links,
  Network,
  Shortcuts,
  SystemTheme,
} from '@/device/system';

const nothing = (): void => undefined;

export const clipboard: Clipboard = { copy: (text) => navigator.clipboard.writeText(text) };

export const links: Links = {
  dial: async () => false,
  openPage: async (url) => window.open(url) !== null,
  openAppSettings: async () => {
    window.alert('On a phone, this opens the app’s page in system settings.');
    return true;
  },
};

export const network: Network = { isConnected: async () => navigator.onLine };
export const haptics: Haptics = { buzz: nothing };
export const keepAwake: KeepAwake = { hold: nothing, release: nothing };
export const systemTheme: SystemTheme = {
  apply(appearance, backdrop) {
    document.body.style.colorScheme = appearance === 'system' ? 'light dark' : appearance;
    document.body.style.background = backdrop;
  },
};
export const shortcuts: Shortcuts = { offer: nothing, listen: () => nothing };
