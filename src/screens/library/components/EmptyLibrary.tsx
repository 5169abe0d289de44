import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SheetAction } from '../../../components/common/ActionSheet';
import ScreenBody from '../../../components/common/ScreenBody';
import Text from '../../../components/common/Text';
import { spacing } from '../../../styles/theme';
import ActionTile from './ActionTile';
import PagesIllustration from './PagesIllustration';
import UnfinishedScanCard from './UnfinishedScanCard';

type EmptyLibraryProps = { sources: SheetAction[] };

export default function EmptyLibrary({ sources }: EmptyLibraryProps): ReactElement {
  return (
    <ScreenBody
      footer={
        <View style={styles.tiles}>
          {sources.map(({ label, icon, onPress }) => (
            <ActionTile key={label} label={label} icon={icon} onPress={onPress} />
          ))}
        </View>
      }
    >
      <UnfinishedScanCard />
      <View style={styles.welcome}>
        <PagesIllustration />
        <Text role="heading" variant="sheetTitle" isCentered>
          No documents yet
        </Text>
        <Text variant="reading" tone="supporting" isCentered>
          Turn handouts, book pages and PDFs into text, summaries and quizzes.
        </Text>
      </View>
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  welcome: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  tiles: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.xs },
});
