import Share from 'react-native-share';
import {cacheFiles, SHARED_DIRECTORY} from './files';

/** Closing the share sheet without choosing an app is not an error. */
export const share = {
  /** @type {(content: {title: string, message: string}) => Promise<void>} */
  async shareText({title, message}) {
    await Share.open({title, message, failOnCancel: false});
  },

  /** @type {(file: {fileName: string, mimeType: string, bytes: Uint8Array}) => Promise<void>} */
  async shareFile({fileName, mimeType, bytes}) {
    // The receiving app reads the file after open() resolves, so each file is
    // deleted at the next share or sign-out.
    await cacheFiles.deletePath(SHARED_DIRECTORY);
    const path = `${SHARED_DIRECTORY}/${fileName.replace(/[/\\:]/g, '-')}`;
    await cacheFiles.writeBytes(path, bytes);
    const url = await cacheFiles.getUri(path);
    await Share.open({url, type: mimeType, failOnCancel: false});
  },
};
