import type { ReactElement } from 'react';

import ChipRow from '../common/ChipRow';
import type { ChoiceProps } from '../common/choice';
import Field from './Field';

type ChoiceFieldProps<Value> = ChoiceProps<Value> & { label: string };

/** One choice among a few, in a form. */
export default function ChoiceField<Value extends string | number>(
  props: ChoiceFieldProps<Value>,
): ReactElement {
  return (
    <Field label={props.label}>
      <ChipRow {...props} />
    </Field>
  );
}
