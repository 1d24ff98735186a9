import {StyleSheet, View} from 'react-native';

import {SectionLabel} from '../../components/SectionLabel.js';
import {SPACING} from '../../theme/index.js';

export function Section({title, children}) {
  return (
    <View>
      <SectionLabel title={title} />
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({content: {gap: SPACING.sm}});
