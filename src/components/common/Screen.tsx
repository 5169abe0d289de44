import type { ReactElement } from 'react';

import ScreenBody from './ScreenBody';
import type { ScreenBodyProps } from './ScreenBody';
import ScreenFrame from './ScreenFrame';
import ScreenHeader from './ScreenHeader';
import type { ScreenHeaderProps } from './ScreenHeader';

type ScreenProps = ScreenHeaderProps & ScreenBodyProps;

/** The usual screen: a header, content that scrolls, and a pinned footer. */
export default function Screen({
  title,
  subtitle,
  leading,
  actions,
  isDark,
  ...body
}: ScreenProps): ReactElement {
  return (
    <ScreenFrame isDark={isDark}>
      <ScreenHeader title={title} subtitle={subtitle} leading={leading} actions={actions} isDark={isDark} />
      <ScreenBody {...body} />
    </ScreenFrame>
  );
}
