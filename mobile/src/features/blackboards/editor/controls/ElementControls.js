import {changeAllTextColors} from '@sokuten/core';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Button} from '../../../../components/Button.js';
import {Chip} from '../../../../components/Chip.js';
import {ListCard} from '../../../../components/ListCard.js';
import {OptionSheet} from '../../../../components/OptionSheet.js';
import {SPACING} from '../../../../theme/index.js';
import {SketchRow} from '../../SketchRow.js';
import {BoxControls} from './BoxControls.js';
import {TextControls} from './TextControls.js';

/** Names the selected element and selects another from a list, since elements are small to touch. */
function ElementSelector({editor: {elements, selectedElement, selectElement}}) {
  const {t} = useTranslation('blackboards', {keyPrefix: 'editor'});
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Chip
        isSelected
        title={selectedElement.name}
        label={t('selected', {name: selectedElement.name})}
        trailingIcon="chevron-down"
        style={styles.selector}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={t('selectElement')}
          options={elements.map(({key, name}) => ({value: key, title: name}))}
          value={selectedElement.key}
          onChange={selectElement}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

export function ElementControls({editor}) {
  const {t} = useTranslation('blackboards', {keyPrefix: 'editor'});
  const {type, color} = editor.selectedElement;

  return (
    <>
      <View style={styles.heading}>
        <ElementSelector editor={editor} />
        {type === 'field' && (
          <Button
            variant="link"
            title={t('applyColorToAll')}
            onPress={() =>
              editor.changeTemplate(changeAllTextColors(editor.template, color))
            }
          />
        )}
      </View>
      {type === 'field' && <TextControls editor={editor} />}
      {type === 'sketch' && (
        <ListCard>
          <SketchRow item={editor.sketchItem} />
        </ListCard>
      )}
      <BoxControls editor={editor} />
    </>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginBottom: -SPACING.sm,
  },
  selector: {flexShrink: 1},
});
