import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { PAGE_MARGIN_POINTS } from '../../core/share/pageStyle';
import { type FileStore, TEMP_FOLDER } from '../ports/fileStore';
import type { Sharing } from '../ports/sharing';

/** iOS takes its margins from here, and Android from the page's own style. */
const margins = {
  top: PAGE_MARGIN_POINTS,
  right: PAGE_MARGIN_POINTS,
  bottom: PAGE_MARGIN_POINTS,
  left: PAGE_MARGIN_POINTS,
};

const shareFile: Sharing['shareFile'] = ({ url, name, mimeType }) =>
  shareAsync(url, { mimeType, dialogTitle: name });

export const createSharing = (files: FileStore): Sharing => ({
  shareFile,
  async sharePdf({ html, name }) {
    const { uri } = await printToFileAsync({ html, margins, textZoom: 100 });
    const path = `${TEMP_FOLDER}/${name}`;
    await files.move(uri, path);
    await shareFile({ url: await files.urlOf(path), name, mimeType: 'application/pdf' });
  },
});
