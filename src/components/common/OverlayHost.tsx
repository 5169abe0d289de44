import { createContext, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { colors, durations } from '../../styles/theme';
import AboveKeyboard from './AboveKeyboard';

type Layers = { show: (id: string, content: ReactNode) => void; hide: (id: string) => void };

type OverlayHostProps = { children: ReactNode };

export const LayersContext = createContext<Layers | null>(null);

const FADE = { transitionProperty: 'opacity', transitionDuration: durations.fade } as const;

/**
 * Draws sheets and dialogs above the app as plain views. React Native's Modal would not do: while one is
 * open or closing, iOS drops the picker, share sheet or second Modal that the user has just asked for.
 */
export default function OverlayHost({ children }: OverlayHostProps): ReactElement {
  const [contents, setContents] = useState<ReadonlyMap<string, ReactNode>>(new Map());
  const layers = useMemo<Layers>(
    () => ({
      show: (id, content) => setContents((shown) => new Map(shown).set(id, content)),
      hide: (id) => setContents((shown) => new Map([...shown].filter(([shownId]) => shownId !== id))),
    }),
    [],
  );
  const isCovered = contents.size > 0;

  // Screen readers and Android's gesture handlers would otherwise reach what lies under the top layer.
  return (
    <LayersContext value={layers}>
      <View
        collapsable={false}
        aria-hidden={isCovered}
        style={[styles.fill, isCovered && styles.untouchable]}
      >
        {children}
      </View>
      {/* These two outlive each dialog, so nothing flickers or slips under the keyboard between two in a row. */}
      <Animated.View
        style={[styles.layer, styles.dimmed, styles.untouchable, FADE, { opacity: isCovered ? 1 : 0 }]}
      />
      <AboveKeyboard style={[styles.layer, !isCovered && styles.untouchable]}>
        <View style={styles.fill}>
          {[...contents].map(([id, content], index) => (
            <View
              key={id}
              collapsable={false}
              aria-hidden={index < contents.size - 1}
              style={[styles.layer, index > 0 && styles.dimmed]}
            >
              {content}
            </View>
          ))}
        </View>
      </AboveKeyboard>
    </LayersContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  layer: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
  dimmed: { backgroundColor: colors.backdrop },
  untouchable: { pointerEvents: 'none' },
});
