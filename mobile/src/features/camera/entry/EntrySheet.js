import {appendUnit, formatValue} from '@sokuten/core';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {ListRow} from '../../../components/ListRow.js';
import {Notice} from '../../../components/Notice.js';
import {Sheet} from '../../../components/Sheet.js';
import {Text} from '../../../components/Text.js';
import {ActualValueSheet} from './ActualValueSheet.js';
import {ManualTextSheet} from './ManualTextSheet.js';

const TEXT_KEY = 'text';

/** Edits what the board shows. It asks which part first, unless the board has only one. */
export function EntrySheet({camera}) {
  const {t} = useTranslation('camera');
  const {blackboard, closePanel, subject} = camera;
  const {manualFields, snapshot} = blackboard;
  const entries = subject.entries.filter(
    ({point}) =>
      point !== null && snapshot.rows.some(row => row.pointId === point.id),
  );
  const hasManualFields = manualFields.length > 0;
  const keys = [
    ...entries.map(({item}) => item.id),
    ...(hasManualFields ? [TEXT_KEY] : []),
  ];
  const [selectedKey, setSelectedKey] = useState(
    keys.length === 1 ? keys[0] : null,
  );

  if (selectedKey === TEXT_KEY) {
    return (
      <ManualTextSheet
        fields={manualFields}
        onChange={blackboard.setManualTexts}
        onClose={closePanel}
      />
    );
  }
  if (selectedKey !== null) {
    return (
      <ActualValueSheet
        {...entries.find(({item}) => item.id === selectedKey)}
        mode={subject.isStation ? 'station' : 'sheet'}
        isLandscape={camera.orientation === 'landscape'}
        onClose={closePanel}
      />
    );
  }
  return (
    <Sheet
      title={subject.label ?? t('subject.overview')}
      subtitle={subject.name}
      onClose={closePanel}>
      <View>
        {entries.map(({item, point}) => (
          <ListRow
            key={item.id}
            hasChevron
            icon="keypad-outline"
            title={item.name}
            trailing={
              <Text isBold size="large">
                {point.actualValue === null
                  ? '–'
                  : appendUnit(formatValue(point.actualValue), item.unit)}
              </Text>
            }
            onPress={() => setSelectedKey(item.id)}
          />
        ))}
        {hasManualFields && (
          <ListRow
            hasChevron
            icon="create-outline"
            title={t('entry.text')}
            subtitle={manualFields.map(field => field.label).join(' · ')}
            onPress={() => setSelectedKey(TEXT_KEY)}
          />
        )}
        {keys.length === 0 && (
          <Notice
            message={t('entry.nothingToEnter')}
            action={{title: t('board.template'), onPress: camera.openTemplates}}
          />
        )}
      </View>
    </Sheet>
  );
}
