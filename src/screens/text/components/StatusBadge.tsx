import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';

import { hasProposal, isImproved, type PageText } from '../../../app/text/textRecords';
import type { TextStatus } from '../../../app/text/textStatus';
import Badge from '../../../components/common/Badge';

type StatusBadgeProps = { status: TextStatus; text: PageText | undefined };

export default function StatusBadge({ status, text }: StatusBadgeProps): ReactElement {
  if (status === 'pending') return <Badge label="Pending" icon={Clock} />;
  if (status === 'failed') return <Badge label="Failed" kind="danger" icon={CircleAlert} />;
  if (status === 'none') return <Badge label="Not read" kind="neutral" />;
  if (hasProposal(text)) return <Badge label="To check" kind="warning" icon={Sparkles} />;
  if (text?.isEdited) return <Badge label="Edited" />;
  if (text && isImproved(text)) return <Badge label="Improved" icon={Sparkles} />;
  return <Badge label="Done" kind="success" icon={Check} />;
}
