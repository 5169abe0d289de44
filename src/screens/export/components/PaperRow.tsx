import type { ReactElement } from 'react';

import { useAppDispatch, useAppSelector } from '../../../app/core/hooks';
import { useServices } from '../../../app/core/services';
import { selectPaper } from '../../../app/exports/paper';
import { settingsChanged } from '../../../app/settings/settingsSlice';
import ChipRow from '../../../components/common/ChipRow';
import Row from '../../../components/common/Row';
import RowGroup from '../../../components/common/RowGroup';
import type { Paper } from '../../../lib/sheet';

const OPTIONS: { value: Paper; label: string }[] = [
  { value: 'a4', label: 'A4' },
  { value: 'letter', label: 'Letter' },
];

export default function PaperRow(): ReactElement {
  const dispatch = useAppDispatch();
  const { system } = useServices();
  const paper = useAppSelector((state) => selectPaper(state, system));

  return (
    <RowGroup>
      <Row label="Paper">
        <ChipRow
          label="Paper"
          options={OPTIONS}
          value={paper}
          onChange={(chosen) => dispatch(settingsChanged({ paper: chosen }))}
        />
      </Row>
    </RowGroup>
  );
}
