import {Children, Fragment} from 'react';
import {StyleSheet} from 'react-native';

import {Card} from './Card.js';
import {Divider} from './Divider.js';

/** A card of a few rows with dividers. In a virtualized list, use CardSegment. */
export function ListCard({children, style}) {
  return (
    <Card style={[styles.card, style]}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({card: {paddingVertical: 0}});
