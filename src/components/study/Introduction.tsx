import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAppSelector } from '../../app/core/hooks';
import type { Document } from '../../app/documents/records';
import { selectHasEnoughText } from '../../app/study/sources';
import { spacing } from '../../styles/theme';
import Card from '../common/Card';
import Row from '../common/Row';
import ScreenBody from '../common/ScreenBody';
import OnlineButton from '../jobs/OnlineButton';
import UnreadPagesNotice from '../text/UnreadPagesNotice';
import type { Material } from './materials';
import StudyFooter from './StudyFooter';
import TooLittleText from './TooLittleText';

type IntroductionProps = {
  document: Document;
  material: Material;
  icon: LucideIcon;
  title: string;
  message: string;
  onGenerate: () => void;
  /** The choices. */
  children: ReactNode;
};

/** A study tab before its first result: what it makes, the choices and Generate. */
export default function Introduction({
  document,
  material,
  icon,
  title,
  message,
  onGenerate,
  children,
}: IntroductionProps): ReactElement {
  const hasEnoughText = useAppSelector((state) => selectHasEnoughText(state, document.id));
  const footer = (
    <StudyFooter document={document} material={material}>
      <OnlineButton label="Generate" onPress={onGenerate} />
    </StudyFooter>
  );

  return (
    <ScreenBody footer={footer}>
      {hasEnoughText ? (
        <>
          <UnreadPagesNotice document={document} />
          <Card style={styles.card}>
            <Row icon={icon} label={title} description={message} />
            {children}
          </Card>
        </>
      ) : (
        <TooLittleText document={document} material={material} />
      )}
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.sm },
});
