import ListChecksIcon from 'lucide-react-native/icons/list-checks';
import MotorbikeIcon from 'lucide-react-native/icons/motorbike';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { CATEGORY_ICONS } from '../components/icons/categoryIcons';
import { Touchable } from '../components/Touchable';
import { createThemedStyles, heroTheme, ThemeContext } from '../theme';

const TAB_ICONS = { Ride: MotorbikeIcon, Gear: CATEGORY_ICONS.jacket, Checklist: ListChecksIcon };
const MAX_LABEL_FONT_SCALE = 1.4;

export function TabBar({ state, navigation, insets }) {
  const { t } = useTranslation();
  const styles = useStyles();

  function handlePress(route) {
    // `useScrollToTop` listens for this event.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <ThemeContext value={heroTheme}>
        {state.routes.map((route, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? 'text' : 'secondaryText';
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              onPress={() => handlePress(route)}
              style={styles.tab}
            >
              <Icon icon={TAB_ICONS[route.name]} color={color} size={24} />
              <AppText
                variant="label"
                color={color}
                maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
                style={isSelected ? styles.selectedLabel : styles.label}
              >
                {t(`tabs.${route.name}`)}
              </AppText>
            </Touchable>
          );
        })}
      </ThemeContext>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.heroBorder,
    backgroundColor: heroTheme.colors.card,
  },
  tab: { flex: 1, alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.sm },
  label: { fontWeight: '500' },
  selectedLabel: { fontWeight: '800' },
}));
