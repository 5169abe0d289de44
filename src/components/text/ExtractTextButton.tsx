import ScanText from 'lucide-react-native/icons/scan-text';
import type { ReactElement } from 'react';

import { useAppDispatch } from '../../app/core/hooks';
import type { Document } from '../../app/documents/records';
import { extractText } from '../../app/text/extractText';
import { unreadPages } from '../../app/text/pageStates';
import { useAppNavigation } from '../../navigation/routes';
import Button from '../common/Button';
import OnlineButton from '../jobs/OnlineButton';

type ExtractTextButtonProps = { document: Document };

/** The way to more text: read the unread pages or, when there are none, add some. */
export default function ExtractTextButton({ document }: ExtractTextButtonProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const documentId = document.id;

  if (unreadPages(document).length === 0) {
    return (
      <Button
        label="Go to the pages"
        onPress={() => navigation.popTo('Document', { documentId, tab: 'pages' })}
      />
    );
  }
  return (
    <OnlineButton
      label="Extract text"
      icon={ScanText}
      onPress={() => void dispatch(extractText(documentId))}
    />
  );
}
