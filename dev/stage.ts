import { element } from './browser/element';
import './stage.css';

const LINKS = {
  'Scripted meter': '/',
  'This computer’s microphone': '/?meter=microphone',
  'Microphone denied': '/?meter=denied',
  'Sample of 500': '/?sample=500',
  'Sample of 20,000': '/?sample=20000',
};

/** Frames the app at phone width and, in a wide window, lists the options beside it. */
export function setStage(): void {
  const menu = element('nav', { id: 'preview-options', ariaLabel: 'Preview options' });
  menu.append(
    ...Object.entries(LINKS).map(([textContent, href]) => element('a', { textContent, href })),
  );
  document.body.append(menu);
  // A lower window stands in for the keyboard, which keeps the focused field in view on a phone.
  window.addEventListener('resize', () =>
    document.activeElement?.closest('input, textarea')?.scrollIntoView({ block: 'center' }),
  );
  document.documentElement.lang = navigator.language;
}
