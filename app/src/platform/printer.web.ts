import type * as Phone from './printer';

// Kept until the next print, because some browsers are still reading it when `print` returns.
let lastFrame: HTMLIFrameElement | undefined;

export const print: typeof Phone.print = async ({ title, html }) => {
  lastFrame?.remove();
  const frame = Object.assign(document.createElement('iframe'), {
    title,
    srcdoc: html,
    name: 'printout',
  });
  lastFrame = frame;
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  if (!frame.contentWindow) throw new Error('The page to print did not open.');
  frame.contentWindow.print();
};

export const sharePdf: typeof Phone.sharePdf = null;
