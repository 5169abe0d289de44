import Smartphone from 'lucide-react-native/icons/smartphone';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';

import Row from '../../../components/common/Row';
import RowGroup from '../../../components/common/RowGroup';

export default function DataUseSection(): ReactElement {
  return (
    <RowGroup title="How your data is used">
      <Row
        icon={Smartphone}
        label="Kept on this phone"
        description="Your documents, signatures and quiz results. There is no account and no tracking."
      />
      <Row
        icon={Sparkles}
        label="Sent only when you ask"
        description={
          'Extracting text sends those pages to Dogear’s AI service. Improving, summaries, translations and ' +
          'quizzes send the text. The service keeps neither, but may pass them to the provider of its AI model.'
        }
      />
    </RowGroup>
  );
}
