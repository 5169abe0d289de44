import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../styles/theme';
import Card from '../common/Card';
import Row from '../common/Row';

type IntroductionProps = { icon: LucideIcon; title: string; message: string; children: ReactNode };

/** What a study tab shows before its first result: what it makes, then the choices. */
export default function Introduction({ icon, title, message, children }: IntroductionProps): ReactElement {
  return (
    <Card style={styles.card}>
      <Row icon={icon} label={title} description={message} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.sm },
});
