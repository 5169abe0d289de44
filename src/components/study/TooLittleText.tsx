import { MIN_STUDY_CHARACTERS } from '@dogear/contract';
import ScanText from 'lucide-react-native/icons/scan-text';
import type { ReactElement } from 'react';

import type { Document } from '../../app/documents/records';
import { unreadPages } from '../../app/text/pageStates';
import EmptyState from '../common/EmptyState';
import type { Material } from './materials';

type TooLittleTextProps = { document: Document; material: Material };

export default function TooLittleText({ document, material }: TooLittleTextProps): ReactElement {
  return unreadPages(document).length > 0 ? (
    <EmptyState
      icon={ScanText}
      title="Extract text first"
      message={`A ${material} is made from the text of your pages. They are sent to the AI service to be read.`}
    />
  ) : (
    <EmptyState
      icon={ScanText}
      title="Not enough text"
      message={`A ${material} needs at least ${MIN_STUDY_CHARACTERS} characters. Add more pages and extract their text first.`}
    />
  );
}
