import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, opacities, radii, sizes } from '../../styles/theme';
import Row from './Row';
import type { RowProps } from './Row';

type TickRowProps = Omit<RowProps, 'onPress' | 'isDestructive'> & {
  isTicked: boolean;
  onChange: (isTicked: boolean) => void;
};

const TICK_SIZE = 16;

export default function TickRow({ isTicked, onChange, ...row }: TickRowProps): ReactElement {
  return (
    <Row {...row} role="checkbox" aria-checked={isTicked} onPress={() => onChange(!isTicked)}>
      <View style={[styles.box, isTicked && styles.ticked, row.isDisabled && styles.disabled]}>
        {isTicked && <Check size={TICK_SIZE} strokeWidth={3} color={colors.inverse} />}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  box: {
    width: sizes.icon,
    height: sizes.icon,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
    borderWidth: 2,
    borderColor: colors.muted,
  },
  ticked: { borderColor: colors.primary, backgroundColor: colors.primary },
  disabled: { opacity: opacities.disabled },
});
