import type { Services } from '../core/services';
import type { AppThunk } from '../core/store';
import { readRecord } from '../core/storedRecord';
import { filesEndingIn } from '../documents/documentFiles';
import { scanSchema, scanStored, type Scan, type Shot } from './scanSlice';
import { SCAN_FOLDER, SCAN_KEY } from './storedScan';

/** Runs at launch, and only reads. */
export function loadScan(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, services) => {
    const scan =
      (await readRecord(services.storage, SCAN_KEY, scanSchema)) ?? (await scanFromFiles(services));
    if (scan.shots.length > 0) dispatch(scanStored(scan));
  };
}

/** A shot has its photo until it is drawn, and its source afterwards. The earlier shots are drawn first. */
async function scanFromFiles({ files, system }: Services): Promise<Scan> {
  const photoUris = [
    ...(await filesEndingIn(files, SCAN_FOLDER, '.source.jpg')),
    ...(await filesEndingIn(files, SCAN_FOLDER, '.photo.jpg')),
  ];
  const shots = photoUris.map((photoUri): Shot => ({
    id: system.newId(),
    photoUri,
    rotation: null,
    page: null,
  }));
  return { documentId: system.newId(), shots };
}
