import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {Header} from '../../../components/Header.js';
import {NameSheet} from '../../../components/NameSheet.js';
import {Notice} from '../../../components/Notice.js';
import {Screen} from '../../../components/Screen.js';
import {createUndoAction} from '../editor/createUndoAction.js';
import {EditorFooter} from '../editor/EditorFooter.js';
import {EditorView} from '../editor/EditorView.js';
import {UnavailableScreen} from '../UnavailableScreen.js';
import {usePreview} from '../usePreview.js';
import {AddElementSheet} from './AddElementSheet.js';
import {BoardSizeControls} from './BoardSizeControls.js';
import {StructureControls} from './StructureControls.js';
import {useCustomBlackboard} from './useCustomBlackboard.js';

function CustomBlackboardEditor({preview, initialTemplate}) {
  const {t} = useTranslation('blackboards');
  const {editor, history, isNew, isTableMissing, saveTemplate} =
    useCustomBlackboard(preview, initialTemplate);
  const [sheetName, setSheetName] = useState(null);
  const {name, fields} = editor.template;
  const closeSheet = () => setSheetName(null);

  return (
    <Screen
      header={
        <Header
          title={t(isNew ? 'custom.new' : 'custom.title')}
          subtitle={isNew ? preview.subtitle : name}
          action={createUndoAction(history, t)}
        />
      }
      footer={
        <EditorFooter
          secondaryAction={{
            icon: 'add',
            title: t('custom.add'),
            onPress: () => setSheetName('add'),
          }}
          primaryAction={{
            title: t('custom.save'),
            isDisabled: fields.length === 0,
            onPress: () => (isNew ? setSheetName('name') : saveTemplate(name)),
          }}
        />
      }>
      <EditorView
        editor={editor}
        notice={
          isTableMissing && <Notice message={t('custom.tableMissing')} />
        }>
        {editor.selectedElement && <StructureControls editor={editor} />}
        <BoardSizeControls editor={editor} />
      </EditorView>
      {sheetName === 'add' && (
        <AddElementSheet
          editor={editor}
          isStation={preview.isStation}
          onClose={closeSheet}
        />
      )}
      {sheetName === 'name' && (
        <NameSheet
          title={t('custom.save')}
          label={t('custom.name')}
          hint={t(
            isTableMissing ? 'custom.nameHint' : 'custom.replacementHint',
          )}
          onSave={saveTemplate}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}

/** The route's params are the custom `template` to edit and the `target` whose values it shows. */
export function CustomBlackboardScreen({route: {params}}) {
  const preview = usePreview(params.target);
  if (!preview.isReady) {
    return <UnavailableScreen preview={preview} />;
  }
  return (
    <CustomBlackboardEditor
      preview={preview}
      initialTemplate={params.template}
    />
  );
}
