import { createContext, useMemo, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

type Layers = { show: (id: string, content: ReactNode) => void; hide: (id: string) => void };

type OverlayHostProps = { children: ReactNode };

export const LayersContext = createContext<Layers | null>(null);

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

  // Screen readers reach only what is on top.
  return (
    <LayersContext value={layers}>
      <View collapsable={false} aria-hidden={contents.size > 0} style={styles.app}>
        {children}
      </View>
      {[...contents].map(([id, content], index) => (
        <View key={id} collapsable={false} aria-hidden={index < contents.size - 1} style={styles.layer}>
          {content}
        </View>
      ))}
    </LayersContext>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1 },
  layer: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
});
