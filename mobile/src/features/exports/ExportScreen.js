import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {ProjectHeader} from '../../components/ProjectHeader.js';
import {TopTabs} from '../../components/TopTabs.js';
import {SPACING} from '../../theme/index.js';
import {CsvPanel} from './csv/CsvPanel.js';
import {HistoryPanel} from './history/HistoryPanel.js';
import {OtherExports} from './OtherExports.js';
import {TransferPanel} from './transfer/TransferPanel.js';

function SendToPcPanel({projectId, header}) {
  return (
    <TransferPanel projectId={projectId} header={header}>
      <OtherExports projectId={projectId} />
    </TransferPanel>
  );
}

const PANELS = {csv: CsvPanel, transfer: SendToPcPanel, history: HistoryPanel};

export function ExportScreen({route}) {
  const {projectId} = route.params;
  const {t} = useTranslation('exports');
  const [panelName, setPanelName] = useState('csv');
  const Panel = PANELS[panelName];

  const tabs = Object.keys(PANELS).map(name => ({
    value: name,
    title: t(`tabs.${name}`),
  }));
  const header = (
    <>
      <ProjectHeader projectId={projectId} />
      <TopTabs
        tabs={tabs}
        value={panelName}
        style={styles.tabs}
        onChange={setPanelName}
      />
    </>
  );
  return <Panel projectId={projectId} header={header} />;
}

const styles = StyleSheet.create({tabs: {marginHorizontal: SPACING.lg}});
