import type { Printer } from '@/device/printer';
import type { Sharing } from '@/device/system';
import { element } from './element';
import { temporaryUri } from './files';

const AS_PAPER = `<style media="screen">html{background:#ddd}
.page{width:794px;height:1123px;margin:12px auto;background:#fff}
@media (max-width:500px){.page{zoom:.47}}</style>`;

/** A page can't make a PDF by itself, so the file is the HTML that a phone would print. */
export const printer: Printer = {
  toPdf: async (html, name) => ({
    uri: temporaryUri([html, AS_PAPER], 'text/html'),
    name,
    mimeType: 'application/pdf',
  }),
};

function showReport(src: string, name: string): void {
  const viewer = element('dialog', { className: 'report-viewer', ariaLabel: name });
  const frame = element('iframe', { title: 'Report', src });
  viewer.onclose = () => viewer.remove();
  viewer.append(
    element('button', { textContent: 'Close', onclick: () => viewer.close() }),
    element('button', {
      textContent: 'Print or save as PDF',
      onclick: () => frame.contentWindow?.print(),
    }),
    frame,
  );
  document.body.append(viewer);
  viewer.showModal();
}

export const sharing: Sharing = {
  async share({ uri, name, mimeType }) {
    if (mimeType === 'application/pdf') showReport(uri, name);
    else element('a', { href: uri, download: name }).click();
  },
};
