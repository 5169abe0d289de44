import type { ComponentProps, ReactElement } from 'react';

import { selectIsOnline } from '../../app/core/connectionSlice';
import { useAppSelector } from '../../app/core/hooks';
import Button from '../common/Button';
import ConnectionNotice from './ConnectionNotice';

type OnlineButtonProps = Omit<ComponentProps<typeof Button>, 'isDisabled'>;

/** A button that needs the AI service. Offline, it is disabled and says why. */
export default function OnlineButton(props: OnlineButtonProps): ReactElement {
  const isOnline = useAppSelector(selectIsOnline);
  return (
    <>
      <ConnectionNotice />
      <Button {...props} isDisabled={!isOnline} />
    </>
  );
}
