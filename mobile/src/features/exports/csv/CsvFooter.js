import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Button} from '../../../components/Button.js';
import {Card} from '../../../components/Card.js';
import {IconCircle} from '../../../components/IconCircle.js';
import {Text} from '../../../components/Text.js';
import {useIsShortScreen} from '../../../hooks/useIsShortScreen.js';
import {SPACING} from '../../../theme/index.js';

/** The row count and the export button. A short screen omits the file name and has both on one line. */
export function CsvFooter({fileName, rowCount, isBusy, onExport}) {
  const {t} = useTranslation('exports');
  const isShortScreen = useIsShortScreen();
  const rowCountText = (
    <Text isBold size="title" aria-live="polite">
      {t('rowCount', {count: rowCount})}
    </Text>
  );
  const exportButton = (
    <Button
      icon="share-outline"
      title={t('csv.export')}
      isBusy={isBusy}
      isDisabled={rowCount === 0}
      onPress={onExport}
    />
  );

  if (isShortScreen) {
    return (
      <View style={[styles.row, styles.wrappingRow]}>
        {rowCountText}
        <View style={styles.buttonCell}>{exportButton}</View>
      </View>
    );
  }
  return (
    <>
      <Card style={[styles.row, styles.card]}>
        <IconCircle icon="document-text-outline" />
        <View style={styles.fill}>
          {rowCountText}
          <Text
            size="small"
            color="textMuted"
            numberOfLines={rowCount > 0 ? 1 : undefined}
            ellipsizeMode="middle">
            {rowCount > 0 ? fileName : t('csv.nothingSelected')}
          </Text>
        </View>
      </Card>
      {exportButton}
    </>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  wrappingRow: {flexWrap: 'wrap'},
  buttonCell: {flexGrow: 1},
  card: {padding: SPACING.md},
  fill: {flex: 1},
});
