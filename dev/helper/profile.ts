import path from 'node:path';
import { pathToFileURL } from 'node:url';

import type { Files, FileUri } from '../../src/device/files';
import { createNodeFiles } from '../node/files';

/** One browser profile's folder. The browser knows its files by URL, and `files` by `file://` address. */
export interface Profile {
  files: Files;
  /** Refuses a URL that leads out of the folder. */
  toFileUri(url: string): FileUri;
  toUrl(uri: FileUri): string;
}

export function openProfile(dataFolder: string, helperUrl: string, id: string): Profile {
  if (!/^[\w-]+$/.test(id)) throw new Error(`Not a profile: ${id}`);
  const folder = path.join(dataFolder, id);
  const folderUri = `${pathToFileURL(folder).href}/`;
  const folderUrl = `${helperUrl}/profiles/${id}/files/`;

  return {
    // A new profile has no folder to measure yet.
    files: { ...createNodeFiles(folder), freeBytes: createNodeFiles(dataFolder).freeBytes },
    toUrl: (uri) => folderUrl + uri.slice(folderUri.length),

    toFileUri(url) {
      const uri = new URL(folderUri + url.slice(folderUrl.length)).href;
      const isInside = url.startsWith(folderUrl) && uri.startsWith(folderUri);
      if (!isInside) throw new Error(`Outside the profile’s folder: ${url}`);
      return uri;
    },
  };
}
