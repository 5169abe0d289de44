import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import Text from '../../../components/common/Text';
import Touchable from '../../../components/common/Touchable';
import type { Filter } from '../../../imaging/edits';
import { sizeOfImage } from '../../../imaging/images';
import { withShortSide } from '../../../imaging/pageSize';
import { colors, radii, spacing } from '../../../styles/theme';
import type { Preview } from '../hooks/usePreview';
import FilteredPage from './FilteredPage';

type FilterChipProps = { filter: Filter; preview: Preview; isChosen: boolean; onPress: () => void };

const LABELS: Record<Filter, string> = {
  original: 'Original',
  grayscale: 'Grayscale',
  highContrast: 'High contrast',
  blackAndWhite: 'Black & white',
};
const SAMPLE = { width: 72, height: 52 };

/** A filter's name under the top of this very page, seen through that filter. */
export default function FilterChip({ filter, preview, isChosen, onPress }: FilterChipProps): ReactElement {
  const size = withShortSide(sizeOfImage(preview.photo), SAMPLE.width);
  return (
    <Touchable
      role="radio"
      aria-label={LABELS[filter]}
      aria-checked={isChosen}
      onPress={onPress}
      style={styles.chip}
    >
      <View style={styles.sample}>
        <FilteredPage preview={preview} size={size} viewport={SAMPLE} look={{ filter, brightness: 0 }} />
        <View style={[styles.rim, isChosen && styles.chosenRim]} />
      </View>
      <Text variant="caption" tone={isChosen ? 'primary' : 'supporting'} isCentered>
        {LABELS[filter]}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: { flexGrow: 1, alignItems: 'center', gap: spacing.xs },
  sample: { ...SAMPLE, borderRadius: radii.md, overflow: 'hidden', pointerEvents: 'none' },
  rim: { ...StyleSheet.absoluteFill, borderRadius: radii.md, borderWidth: 1, borderColor: colors.disabled },
  chosenRim: { borderWidth: 3, borderColor: colors.primary },
});
