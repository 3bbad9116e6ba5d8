import { File } from 'expo-file-system';
import {
  clipboard,
  files,
  haptics,
  keepAwake,
  links,
  network,
  printer,
  sharing,
} from '@/device/phone';
import { filesIn } from './support/app';
import { expoModules, phone } from './support/natives';

test('the printer asks for A4 at normal text size, and leaves one file under the given name', async () => {
  await printer.toPdf('first', '층간소음 보고서.pdf');
  await sharing.share(await printer.toPdf('second', '층간소음 보고서.pdf'));
  expect(phone.prints[1]).toEqual({ html: 'second', width: 595, height: 842, textZoom: 100 });
  expect(filesIn()).toEqual(['층간소음 보고서.pdf']);
  expect(phone.shares).toMatchObject([
    { text: 'second', mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  ]);
});

test('a file is written in pieces, over any older one, and can be discarded', async () => {
  files.create('a.csv', 'text/csv').write('old');
  const writer = files.create('a.csv', 'text/csv');
  writer.write('쿵,');
  writer.write('😡');
  expect(await new File(writer.close().uri).text()).toBe('쿵,😡');
  writer.discard();
  expect(filesIn()).toEqual([]);
});

test('a picked file gives its size in bytes and its text, and its copy is removed', async () => {
  expect(await files.pick()).toBeNull();
  phone.picks = '쿵';
  const picked = await files.pick();
  expect([picked.size, await picked.text()]).toEqual([3, '쿵']);
  picked.release();
  expect(filesIn()).toEqual([]);
});

test('a copy that the system refuses is a failure', async () => {
  phone.canCopy = false;
  await expect(clipboard.copy('x')).rejects.toMatchObject({ code: 'copyFailed' });
});

test.each([async () => false, () => Promise.reject(new Error('not declared'))])(
  'a device that can’t call opens nothing',
  async (canCall) => {
    phone.canCall = canCall;
    expect(await links.dial('1661-2642')).toBe(false);
    expect(phone.opened).toEqual([]);
  },
);

test('the network is judged with no request', async () => {
  const fetch = jest.spyOn(globalThis, 'fetch').mockResolvedValue({ status: 204 });
  expect(await network.isConnected()).toBe(true);
  phone.isConnected = false;
  expect(await network.isConnected()).toBe(false);
  expect(fetch).not.toHaveBeenCalled();
});

test('a motor or wake lock that fails throws nothing', async () => {
  const failing = [
    jest.spyOn(expoModules.ExpoHaptics, 'impactAsync').mockRejectedValueOnce(new Error('no motor')),
    jest
      .spyOn(expoModules.ExpoKeepAwake, 'deactivate')
      .mockRejectedValueOnce(new Error('no activity')),
  ];
  haptics.buzz('start');
  keepAwake.release();
  await new Promise(setImmediate);
  for (const call of failing) expect(call).toHaveBeenCalledTimes(1);
});

test('the quick action that launched the app is delivered once', () => {
  expoModules.ExpoQuickActions.initial = { id: 'heard' };
  jest.isolateModules(() => {
    const shortcuts = jest.requireActual('../../src/device/phone/shortcuts').createShortcuts();
    const listener = jest.fn();
    shortcuts.listen(listener)();
    shortcuts.listen(listener)();
    expect(listener.mock.calls).toEqual([['heard']]);
  });
});
