import Settings from 'lucide-react-native/icons/settings';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '../../app/core/hooks';
import { selectCards } from '../../app/documents/librarySlice';
import ActionSheet from '../../components/common/ActionSheet';
import IconButton from '../../components/common/IconButton';
import ScreenFrame from '../../components/common/ScreenFrame';
import Text from '../../components/common/Text';
import ImportDialog from '../../components/imports/ImportDialog';
import { useImports } from '../../components/imports/useImports';
import { usePageSources } from '../../components/imports/usePageSources';
import type { RouteProps } from '../../navigation/routes';
import { spacing } from '../../styles/theme';
import DocumentList from './components/DocumentList';
import EmptyLibrary from './components/EmptyLibrary';
import { usePendingPhotos } from './hooks/usePendingPhotos';

export default function LibraryScreen({ navigation }: RouteProps<'Library'>): ReactElement {
  const isEmpty = useAppSelector((state) => selectCards(state).length === 0);
  const [isChoosingSource, setIsChoosingSource] = useState(false);
  const imports = useImports(null, (documentId) => navigation.navigate('Document', { documentId }));
  const sources = usePageSources(null, imports);
  usePendingPhotos(imports.fromPickedPhotos);

  return (
    <ScreenFrame>
      <View style={styles.header}>
        <Text role="heading" variant="title" style={styles.title}>
          Library
        </Text>
        <IconButton icon={Settings} label="Settings" onPress={() => navigation.navigate('Settings')} />
      </View>
      {isEmpty ? (
        <EmptyLibrary sources={sources} />
      ) : (
        <DocumentList onNew={() => setIsChoosingSource(true)} />
      )}
      {isChoosingSource && (
        <ActionSheet title="New document" actions={sources} onClose={() => setIsChoosingSource(false)} />
      )}
      <ImportDialog step={imports.step} />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', padding: spacing.sm, paddingStart: spacing.xl },
  title: { flex: 1 },
});
