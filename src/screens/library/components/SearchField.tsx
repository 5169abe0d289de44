import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import IconButton from '../../../components/common/IconButton';
import { MAX_FONT_SCALE } from '../../../components/common/Text';
import { colors, inputText, radii, shadows, sizes, spacing } from '../../../styles/theme';

type SearchFieldProps = { query: string; onChange: (query: string) => void };

export default function SearchField({ query, onChange }: SearchFieldProps): ReactElement {
  return (
    <View style={styles.field}>
      <Search size={sizes.smallIcon} color={colors.supporting} />
      <TextInput
        role="searchbox"
        aria-label="Search"
        placeholder="Search titles and text"
        placeholderTextColor={colors.supporting}
        cursorColor={colors.primary}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        value={query}
        onChangeText={onChange}
        style={styles.input}
      />
      {query !== '' && (
        <IconButton icon={X} label="Clear search" tone="supporting" onPress={() => onChange('')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    ...shadows.raised,
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.gutter,
    marginBottom: spacing.sm,
    paddingStart: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  input: { ...inputText, flex: 1, minWidth: 0, minHeight: sizes.target, padding: spacing.md },
});
