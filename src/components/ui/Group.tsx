import { Children, Fragment, type PropsWithChildren } from 'react';
import { View } from 'react-native';

import { RADIUS } from '../../theme/metrics';
import { createThemedStyles, getSurfaceStyle } from '../../theme/themedStyles';

/** A bordered surface with a divider between its children. */
export function Group({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {Children.map(Children.toArray(children), (child, index) => (
        <Fragment>
          {index > 0 && <View style={styles.divider} />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  group: { ...getSurfaceStyle(palette, RADIUS.tile), overflow: 'hidden' },
  divider: { height: 1, backgroundColor: palette.border },
}));
