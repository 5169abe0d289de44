import SignatureIcon from 'lucide-react-native/icons/signature';
import { useState, type ReactElement } from 'react';

import { useAppSelector } from '../../../app/core/hooks';
import { selectSignatures } from '../../../app/signatures/signaturesSlice';
import RowGroup from '../../../components/common/RowGroup';
import SettingsRow from '../../../components/common/SettingsRow';
import SignatureSheet from '../../../components/signatures/SignatureSheet';
import SignatureRow from './SignatureRow';

export default function SignatureSection(): ReactElement {
  const signatures = useAppSelector(selectSignatures);
  const [isPadOpen, setIsPadOpen] = useState(false);
  return (
    <>
      <RowGroup title="Saved signature">
        {signatures.map((signature, index) => (
          <SignatureRow key={signature.id} signature={signature} number={index + 1} />
        ))}
        <SettingsRow
          icon={SignatureIcon}
          label="New signature"
          description={signatures.length === 0 ? 'Draw it once, and use it on any page.' : undefined}
          onPress={() => setIsPadOpen(true)}
        />
      </RowGroup>
      {isPadOpen && <SignatureSheet onClose={() => setIsPadOpen(false)} />}
    </>
  );
}
