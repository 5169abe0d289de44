import Ellipsis from 'lucide-react-native/icons/ellipsis';
import File from 'lucide-react-native/icons/file';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '../../../app/core/hooks';
import { useServices } from '../../../app/core/services';
import type { DocumentCard } from '../../../app/documents/cards';
import type { TextMatch } from '../../../app/search/searchTexts';
import { useSnippet } from '../../../app/search/useSnippet';
import Badge from '../../../components/common/Badge';
import Card from '../../../components/common/Card';
import IconButton from '../../../components/common/IconButton';
import ReadingText from '../../../components/common/ReadingText';
import Text from '../../../components/common/Text';
import Touchable from '../../../components/common/Touchable';
import PageThumbnail from '../../../components/documents/PageThumbnail';
import { countOf } from '../../../lib/amounts';
import { colors, radii, sizes, spacing } from '../../../styles/theme';
import { badgesOf, describeDay, describeMatch } from '../logic/cardFacts';

type LibraryCardProps = {
  card: DocumentCard;
  /** Where a search found its words in the document's text. */
  textMatch: TextMatch | null;
  onOpen: (foundPageId: string | undefined) => void;
  onOpenMenu: () => void;
};

const COVER_SIZE = { width: 72, height: 96 };

export default function LibraryCard({ card, textMatch, onOpen, onOpenMenu }: LibraryCardProps): ReactElement {
  const { system } = useServices();
  const snippet = useSnippet(textMatch);
  const jobs = useAppSelector((state) => state.jobs);
  const badges = badgesOf(card, jobs);
  const pages = textMatch ? describeMatch(textMatch) : countOf(card.pageCount, 'page');
  const day = card.isDamaged ? '' : describeDay(new Date(card.updatedAt), system.now());

  function handleLongPress(): void {
    system.vibrate();
    onOpenMenu();
  }

  return (
    <View>
      <Touchable
        aria-label={card.title}
        aria-valuetext={[pages, day, snippet?.text ?? badges.map(({ label }) => label)].flat().join(', ')}
        onPress={() => onOpen(snippet?.pageId)}
        onLongPress={handleLongPress}
      >
        <Card style={styles.card}>
          <View style={styles.cover}>
            {card.cover ? (
              <PageThumbnail page={card.cover} bounds={COVER_SIZE} />
            ) : (
              <File size={sizes.icon} color={colors.muted} />
            )}
          </View>
          <View style={styles.details}>
            <ReadingText
              text={card.title}
              variant="cardTitle"
              numberOfLines={2}
              isSelectable={false}
              style={styles.title}
            />
            {snippet ? (
              <ReadingText
                text={snippet.text}
                marks={snippet.marks}
                variant="body"
                tone="supporting"
                numberOfLines={2}
                isSelectable={false}
                style={styles.snippet}
              />
            ) : (
              <View style={styles.badges}>
                {badges.map((badge) => (
                  <Badge key={badge.label} {...badge} />
                ))}
              </View>
            )}
            <View style={styles.facts}>
              <Text variant="caption" tone="muted">
                {pages}
              </Text>
              <Text variant="caption" tone="muted">
                {day}
              </Text>
            </View>
          </View>
        </Card>
      </Touchable>
      {/* Beside the card's own button, because VoiceOver cannot reach one button inside another. */}
      <View style={styles.menu}>
        <IconButton icon={Ellipsis} label={`Options for ${card.title}`} tone="muted" onPress={onOpenMenu} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', padding: spacing.md },
  cover: {
    ...COVER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
    backgroundColor: colors.field,
  },
  details: { flex: 1, gap: spacing.sm },
  title: { marginEnd: sizes.target - spacing.sm },
  snippet: { flexGrow: 1 },
  badges: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-start',
    gap: spacing.xs,
  },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.field,
  },
  menu: { position: 'absolute', top: 2, end: 2 },
});
