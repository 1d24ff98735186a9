import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {Button} from '../../components/Button.js';
import {Header} from '../../components/Header.js';
import {Screen} from '../../components/Screen.js';
import {TopTabs} from '../../components/TopTabs.js';
import {SPACING} from '../../theme/index.js';
import {createUndoAction} from './editor/createUndoAction.js';
import {EditorFooter} from './editor/EditorFooter.js';
import {EditorView} from './editor/EditorView.js';
import {useEditor} from './editor/useEditor.js';
import {TemplatePicker} from './picker/TemplatePicker.js';
import {UnavailableScreen} from './UnavailableScreen.js';
import {useBlackboardChoice} from './useBlackboardChoice.js';
import {usePreview} from './usePreview.js';

const TAB_NAMES = ['templates', 'editor'];

function BlackboardTabs({preview}) {
  const {t} = useTranslation('blackboards');
  const [tabName, setTabName] = useState('templates');
  const choice = useBlackboardChoice(preview);
  const editor = useEditor({
    preview,
    template: choice.template,
    onChange: choice.changeTemplate,
  });
  const isEditing = tabName === 'editor';

  const footer = isEditing ? (
    <EditorFooter
      secondaryAction={{
        title: t('editor.reset'),
        isDisabled: !choice.isEdited,
        onPress: choice.resetEdits,
      }}
      primaryAction={{title: t('editor.save'), onPress: choice.saveChoice}}
    />
  ) : (
    <Button title={t('picker.use')} onPress={choice.saveChoice} />
  );

  return (
    <Screen
      header={
        <Header
          title={t('title')}
          subtitle={preview.subtitle}
          action={isEditing && createUndoAction(choice.history, t)}
        />
      }
      footer={footer}>
      <TopTabs
        tabs={TAB_NAMES.map(value => ({value, title: t(`tabs.${value}`)}))}
        value={tabName}
        style={styles.tabs}
        onChange={setTabName}
      />
      {isEditing ? (
        <EditorView editor={editor} />
      ) : (
        <TemplatePicker preview={preview} choice={choice} />
      )}
    </Screen>
  );
}

/** The route's params are `{itemId, pointId}` or `{workTypeId, stationLabel}`; the second of each is optional. */
export function BlackboardScreen({route}) {
  const preview = usePreview(route.params);
  if (!preview.isReady) {
    return <UnavailableScreen preview={preview} />;
  }
  // The key restarts the choice when a new custom board has been stored as the owner's.
  return (
    <BlackboardTabs
      key={preview.owner.blackboardTemplateId}
      preview={preview}
    />
  );
}

const styles = StyleSheet.create({tabs: {marginHorizontal: SPACING.lg}});
