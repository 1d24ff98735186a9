import {View} from 'react-native';

import {createStyles, SIZES} from '../theme/index.js';

export function Divider() {
  const styles = useStyles();
  return <View style={styles.divider} />;
}

const useStyles = createStyles(colors => ({
  divider: {height: SIZES.border, backgroundColor: colors.border},
}));
