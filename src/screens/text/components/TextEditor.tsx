import Eye from 'lucide-react-native/icons/eye';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useAppDispatch } from '../../../app/core/hooks';
import type { Document } from '../../../app/documents/records';
import { editText, textProblem } from '../../../app/text/editText';
import { shownText } from '../../../app/text/textRecords';
import Button from '../../../components/common/Button';
import { useAction } from '../../../components/common/hooks/useAction';
import { useLeaveGuard } from '../../../components/common/hooks/useLeaveGuard';
import IconButton from '../../../components/common/IconButton';
import Screen from '../../../components/common/Screen';
import TextField from '../../../components/common/TextField';
import { pageNumberOf } from '../../../components/documents/pageNumberOf';
import { useAppNavigation } from '../../../navigation/routes';
import { colors, spacing } from '../../../styles/theme';

type TextEditorProps = { document: Document; pageId: string };

export default function TextEditor({ document, pageId }: TextEditorProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const [openingText] = useState(shownText(document.texts[pageId]));
  const [text, setText] = useState(openingText);
  const isChanged = text !== openingText;
  const problem = textProblem(text);
  const pageNumber = pageNumberOf(document.pages, pageId);

  const leave = useLeaveGuard(isChanged);
  const save = useAction(async () => {
    await dispatch(editText(document.id, pageId, text));
    leave();
  }, 'Couldn’t save the text.');

  // Save is in the header: on a small phone, a footer above the keyboard would leave only a few lines of text.
  const actions = (
    <>
      <IconButton
        icon={Eye}
        label="View the page"
        onPress={() => navigation.navigate('PagePreview', { documentId: document.id, pageId })}
      />
      <Button
        label="Save"
        isCompact
        isBusy={save.isBusy}
        isDisabled={!isChanged || problem !== null}
        onPress={save.run}
        style={styles.save}
      />
    </>
  );

  return (
    <Screen title={`Page ${pageNumber}`} subtitle={document.title} actions={actions} isScrollable={false}>
      <TextField
        label={`Text of page ${pageNumber}`}
        isLabelHidden
        multiline
        autoFocus={openingText === ''}
        placeholder="Type or paste the text of this page"
        value={text}
        error={problem}
        onChangeText={setText}
        fill={colors.card}
        style={styles.field}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  save: { paddingHorizontal: spacing.xl },
  field: { flex: 1, margin: spacing.gutter, marginTop: spacing.sm },
});
