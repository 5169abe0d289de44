import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';

import type { Document } from '../../../app/documents/records';
import Button from '../../../components/common/Button';
import IconButton from '../../../components/common/IconButton';
import ProgressDialog from '../../../components/common/ProgressDialog';
import ScreenHeader from '../../../components/common/ScreenHeader';
import DocumentMenu from '../../../components/documents/DocumentMenu';
import { countOf } from '../../../lib/amounts';
import { useAppNavigation } from '../../../navigation/routes';
import { useUndoStraightening } from '../hooks/useUndoStraightening';

type DocumentHeaderProps = { document: Document };

export default function DocumentHeader({ document }: DocumentHeaderProps): ReactElement {
  const navigation = useAppNavigation();
  const undoing = useUndoStraightening(document);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  return (
    <>
      <ScreenHeader
        title={document.title}
        subtitle={countOf(document.pages.length, 'page')}
        actions={
          <>
            <Button
              label="Export"
              variant="plain"
              isCompact
              onPress={() => navigation.navigate('Export', { documentId: document.id })}
            />
            <IconButton
              icon={EllipsisVertical}
              label="Document options"
              onPress={() => setIsMenuOpen(true)}
            />
          </>
        }
      />
      <DocumentMenu
        document={isMenuOpen ? document : null}
        otherActions={[
          undoing.isPossible && {
            label: 'Undo straightening',
            description: 'Show the whole photo on every page',
            icon: Undo2,
            onPress: undoing.start,
          },
        ]}
        onClose={() => setIsMenuOpen(false)}
        onDeleted={navigation.popToTop}
      />
      {undoing.work && <ProgressDialog title="Restoring the photos" {...undoing.work} />}
    </>
  );
}
