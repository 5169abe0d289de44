import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';

import { useAppDispatch } from '../../../app/core/hooks';
import type { Page } from '../../../app/documents/records';
import { acceptProposals, discardProposals } from '../../../app/text/improveText';
import Button from '../../../components/common/Button';
import ButtonRow from '../../../components/common/ButtonRow';
import { useAction } from '../../../components/common/hooks/useAction';

type ProposalButtonsProps = {
  documentId: string;
  pages: Page[];
  /** Given when the buttons stand on one page's card. */
  pageNumber?: number;
};

export default function ProposalButtons({
  documentId,
  pages,
  pageNumber,
}: ProposalButtonsProps): ReactElement {
  const dispatch = useAppDispatch();
  const accept = useAction(() => dispatch(acceptProposals(documentId, pages)), 'Couldn’t save the text.');
  const discard = useAction(() => dispatch(discardProposals(documentId, pages)));
  const isOnCard = pageNumber !== undefined;
  const shownScope = pages.length > 1 ? ' all' : '';
  const spokenScope = isOnCard ? ` changes to page ${pageNumber}` : shownScope;

  return (
    <ButtonRow>
      <Button
        label={`Discard${shownScope}`}
        accessibilityLabel={`Discard${spokenScope}`}
        variant="neutral"
        isCompact={isOnCard}
        isBusy={discard.isBusy}
        onPress={discard.run}
      />
      <Button
        label={`Accept${shownScope}`}
        accessibilityLabel={`Accept${spokenScope}`}
        icon={Check}
        variant={isOnCard ? 'secondary' : 'primary'}
        isCompact={isOnCard}
        isBusy={accept.isBusy}
        onPress={accept.run}
      />
    </ButtonRow>
  );
}
