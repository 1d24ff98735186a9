import {useTranslation} from 'react-i18next';

import {Button} from '../../../components/Button.js';
import {ButtonRow} from '../../../components/ButtonRow.js';
import {Header} from '../../../components/Header.js';

export function SelectionHeader({selection, entries, selectedCount}) {
  const {t} = useTranslation('ledger');
  const areAllSelected = selectedCount > 0 && selectedCount === entries.length;
  return (
    <Header
      title={t('selection.title', {count: selectedCount})}
      subtitle={t('selection.hint')}
      action={{
        icon: areAllSelected
          ? 'checkmark-done-circle'
          : 'checkmark-done-circle-outline',
        label: t(areAllSelected ? 'selection.clear' : 'selection.selectAll'),
        onPress: () => selection.toggleEntries(entries),
      }}
      onBack={selection.endSelection}
    />
  );
}

export function SelectionActions({isDisabled, onExport, onDelete}) {
  const {t} = useTranslation('ledger');
  return (
    <ButtonRow>
      <Button
        icon="share-outline"
        title={t('selection.export')}
        isDisabled={isDisabled}
        onPress={onExport}
      />
      <Button
        variant="danger"
        icon="trash-outline"
        title={t('delete')}
        isDisabled={isDisabled}
        onPress={onDelete}
      />
    </ButtonRow>
  );
}
