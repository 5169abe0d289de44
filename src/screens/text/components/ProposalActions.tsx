import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Page } from '../../../app/documents/records';
import Button from '../../../components/common/Button';
import Text from '../../../components/common/Text';
import { countOf } from '../../../lib/amounts';
import { spacing } from '../../../styles/theme';
import ProposalButtons from './ProposalButtons';

type ProposalActionsProps = { documentId: string; pages: Page[]; onShow: () => void };

/** Decides on every proposal at once. */
export default function ProposalActions({ documentId, pages, onShow }: ProposalActionsProps): ReactElement {
  return (
    <>
      <View style={styles.caption}>
        <Text variant="label" tone="supporting" style={styles.count}>
          {`${countOf(pages.length, 'improved page')} to check`}
        </Text>
        <Button
          label="Show"
          accessibilityLabel="Show the first improved page"
          variant="plain"
          isCompact
          onPress={onShow}
        />
      </View>
      <ProposalButtons documentId={documentId} pages={pages} />
    </>
  );
}

const styles = StyleSheet.create({
  caption: { flexDirection: 'row', alignItems: 'center', marginVertical: -spacing.sm },
  count: { flex: 1 },
});
