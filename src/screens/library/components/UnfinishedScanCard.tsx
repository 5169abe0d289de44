import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactElement } from 'react';

import { useAppSelector } from '../../../app/core/hooks';
import { selectShots } from '../../../app/scan/scanSlice';
import { selectScannedDocumentId } from '../../../app/scan/shots';
import { countOf } from '../../../lib/amounts';
import { useAppNavigation } from '../../../navigation/routes';
import ReminderCard from './ReminderCard';

/** Offers back the shots of a scan that was cut off. The tray is where they are kept or discarded. */
export default function UnfinishedScanCard(): ReactElement | null {
  const navigation = useAppNavigation();
  const shotCount = useAppSelector((state) => selectShots(state).length);
  const documentId = useAppSelector(selectScannedDocumentId) ?? undefined;
  if (shotCount === 0) return null;

  return (
    <ReminderCard
      icon={ScanLine}
      title="Continue your scan"
      message={`${countOf(shotCount, 'page')} kept from last time`}
      isWarning
      onPress={() => navigation.navigate('Capture', { documentId })}
    />
  );
}
