import {Children, Fragment, isValidElement, type ReactNode} from 'react';
import {View, type ViewProps} from 'react-native';
import {makeStyles} from '../styles';
import {Card} from './Card';

/** The line between two rows, which starts where their words do. */
export function RowRule({style}: Pick<ViewProps, 'style'>) {
  return <View style={[useStyles().rule, style]} />;
}

/** A card of rows with a rule between each. */
export function RowGroup({children}: {children: ReactNode}) {
  const styles = useStyles();
  return (
    <Card style={styles.group}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <RowRule />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

const useStyles = makeStyles(colors => ({
  group: {paddingVertical: 0},
  rule: {height: 1, marginLeft: 34, backgroundColor: colors.divider},
}));
