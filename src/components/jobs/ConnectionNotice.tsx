import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { selectIsOnline } from '../../app/core/connectionSlice';
import { useAppSelector } from '../../app/core/hooks';
import { NEEDS_CONNECTION } from '../../app/jobs/defineJob';
import Badge from '../common/Badge';

/** Says why the AI actions below it are disabled. Nothing while online. */
export default function ConnectionNotice(): ReactElement | null {
  const isOnline = useAppSelector(selectIsOnline);
  if (isOnline) return null;

  return (
    <View aria-live="polite" style={styles.notice}>
      <Badge kind="warning" icon={WifiOff} label={NEEDS_CONNECTION} />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { alignItems: 'center' },
});
