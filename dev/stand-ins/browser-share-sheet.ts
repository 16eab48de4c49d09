import type { ShareSheet } from '@/interfaces/system.interface';

const SHEET_MARKUP = `
  <form method="dialog">
    <h2 id="share-sheet-title">Share sheet</h2>
    <button>Close</button>
  </form>
  <p>A phone hands this text to the app that you choose.</p>
  <pre tabindex="0"></pre>
`;

/** Shows the text in a dialog and sends it nowhere. */
export const browserShareSheet: ShareSheet = {
  async shareText(text) {
    const dialog = document.createElement('dialog');
    dialog.className = 'share-sheet';
    dialog.setAttribute('aria-labelledby', 'share-sheet-title');
    dialog.innerHTML = SHEET_MARKUP;
    dialog.querySelector('pre')!.textContent = text;
    dialog.addEventListener('close', () => dialog.remove());
    document.body.append(dialog);
    dialog.showModal();
  },
};
