import type { LucideIcon } from 'lucide-react-native';
import Files from 'lucide-react-native/icons/files';
import Languages from 'lucide-react-native/icons/languages';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Paperclip from 'lucide-react-native/icons/paperclip';
import ScanText from 'lucide-react-native/icons/scan-text';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';

import { PACK_PARTS, PART_LABELS, type PackPart } from '../../../app/exports/exportRequest';
import RowGroup from '../../../components/common/RowGroup';
import TickRow from '../../../components/common/TickRow';
import type { PackParts } from '../hooks/usePackParts';

const ICONS: Record<PackPart, LucideIcon> = {
  pages: Files,
  text: ScanText,
  summary: Sparkles,
  translations: Languages,
  quiz: ListChecks,
  originals: Paperclip,
};

export default function PackPartRows({ offers, ticked, onTick }: PackParts): ReactElement {
  return (
    <RowGroup title="Include">
      {PACK_PARTS.map((part) => (
        <TickRow
          key={part}
          label={PART_LABELS[part]}
          description={offers[part].description}
          icon={ICONS[part]}
          isDisabled={offers[part].state === 'missing'}
          isTicked={ticked.includes(part)}
          onChange={(isTicked) => onTick(part, isTicked)}
        />
      ))}
    </RowGroup>
  );
}
