import { CachesDirectoryPath, copyFile, mkdir } from 'react-native-fs';
import Share from 'react-native-share';
import type { ImageSharer } from '../services';
import { removePath } from './removePath';

/**
 * Shares a copy in the cache, the only private directory that react-native-share's Android
 * FileProvider exposes. The recipient may read the copy after the share sheet has closed, so it
 * stays until the next share, whose copy has a different name.
 */
export function createImageSharer(): ImageSharer {
  const directory = `${CachesDirectoryPath}/share`;

  return {
    async sharePng(uri) {
      const copyPath = `${directory}/Sidehill-${Date.now()}.png`;
      await removePath(directory);
      await mkdir(directory);
      await copyFile(uri, copyPath);
      await Share.open({ url: `file://${copyPath}`, type: 'image/png', failOnCancel: false });
    },
  };
}
