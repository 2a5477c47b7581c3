import type { Sharing } from '../../app/ports/sharing';
import { download } from './download';

const FRAME_ID = 'printed-page';

export const createBrowserSharing = (): Sharing => ({
  shareFile: async ({ url, name }) => download(url, name),
  // A browser makes a PDF only through its print dialog.
  async sharePdf({ html, name }) {
    document.getElementById(FRAME_ID)?.remove();
    const frame = document.createElement('iframe');
    Object.assign(frame, { id: FRAME_ID, title: name, hidden: true, srcdoc: html });
    frame.onload = () => frame.contentWindow?.print();
    document.body.append(frame);
  },
});
