import {View} from 'react-native';
import {Gradient} from '../../components';
import {createStyles, radii, shapes} from '../../theme';

/** A miniature screen in the theme of the enclosing ThemeContext. */
export function ThemePreview() {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.screen}>
      <View style={styles.hero}>
        <Gradient />
        <View style={styles.header} />
        <View style={styles.title} />
        <View style={styles.subtitle} />
      </View>
      <View style={styles.card}>
        <View style={styles.dot} />
        <View style={styles.line} />
        <View style={styles.button} />
      </View>
    </View>
  );
}

const useStyles = createStyles(({colors}) => {
  const pill = {borderRadius: radii.pill};
  const heroLine = {...pill, marginLeft: 12, backgroundColor: colors.onGradient};
  return {
    screen: {
      ...shapes.card,
      overflow: 'hidden',
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.background,
    },
    hero: {height: 66, overflow: 'hidden', borderBottomLeftRadius: 10, borderBottomRightRadius: 10},
    header: {
      height: 18,
      borderBottomLeftRadius: 8,
      borderBottomRightRadius: 8,
      backgroundColor: colors.header,
      boxShadow: `0 1px 0 ${colors.headerEdge}`,
    },
    title: {...heroLine, width: '43%', height: 6, marginTop: 14},
    subtitle: {...heroLine, width: '25%', height: 4, marginTop: 4, opacity: 0.7},
    card: {
      height: 33,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      margin: 8,
      paddingHorizontal: 7,
      borderRadius: 11,
      borderBottomRightRadius: 3,
      backgroundColor: colors.surface,
    },
    dot: {...pill, width: 7, height: 7, backgroundColor: colors.chord},
    line: {...pill, flex: 1, height: 5, backgroundColor: colors.outline},
    button: {...pill, width: 26, height: 13, backgroundColor: colors.primary},
  };
});
