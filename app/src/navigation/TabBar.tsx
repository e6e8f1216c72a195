import { useTranslation } from 'react-i18next';
import { View, type LayoutRectangle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BrandGradient } from '@/components/ui/content/BrandGradient';
import { Icon, type IconName } from '@/components/ui/content/Icon';
import { Text } from '@/components/ui/content/Text';
import { Touchable } from '@/components/ui/controls/Touchable';
import { makeStyles, radius, space } from '@/theme';
import type { TabParamList } from './types';

type Tab = keyof TabParamList;

const ICONS = {
  Home: 'chatbubbles',
  Notes: 'document-text',
  Progress: 'stats-chart',
  Settings: 'settings',
} as const satisfies Record<Tab, IconName>;

// A label has a fifth of a phone's width, so it can follow the system's text size only so far.
const MAX_LABEL_SCALE = 1.2;

const CREATE_SIZE = 48;
const SLOT = {
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: radius.button,
} as const;

interface TabBarProps {
  activeTab: string | undefined;
  onSelect: (tab: Tab) => void;
  onCreate: () => void;
  /** Told how much of the screen the bar covers. */
  onLayout?: (layout: LayoutRectangle) => void;
}

export function TabBar({ activeTab, onSelect, onCreate, onLayout }: TabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();

  const renderTab = (tab: Tab) => {
    const isActive = tab === activeTab;
    const tone = isActive ? 'brand' : 'muted';
    return (
      <Touchable
        role="tab"
        aria-selected={isActive}
        feedback="wash"
        onPress={() => onSelect(tab)}
        style={styles.tab}
      >
        <Icon name={isActive ? ICONS[tab] : `${ICONS[tab]}-outline`} size={22} tone={tone} />
        <Text
          variant={isActive ? 'captionStrong' : 'caption'}
          tone={tone}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_LABEL_SCALE}
        >
          {t(`common.tabs.${tab}`)}
        </Text>
      </Touchable>
    );
  };

  return (
    <View
      onLayout={({ nativeEvent }) => onLayout?.(nativeEvent.layout)}
      style={[styles.dock, { paddingBottom: Math.max(bottom, space.lg) }]}
    >
      <View style={styles.backing} />
      <View style={styles.bar}>
        <View role="tablist" style={styles.tabs}>
          <View style={styles.pair}>
            {renderTab('Home')}
            {renderTab('Notes')}
          </View>
          <View style={styles.pair}>
            {renderTab('Progress')}
            {renderTab('Settings')}
          </View>
        </View>
        <Touchable aria-label={t('bots.new')} onPress={onCreate} style={styles.create}>
          <BrandGradient borderRadius={radius.button} />
          <Icon name="add" size={26} tone="onBrand" />
        </Touchable>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, size, floating }) => ({
  dock: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    alignItems: 'center',
    paddingHorizontal: space.gutter,
    pointerEvents: 'box-none',
  },
  // Hides the half line of text that would show beneath the bar.
  backing: {
    position: 'absolute',
    top: radius.sheet,
    bottom: 0,
    start: 0,
    end: 0,
    backgroundColor: colors.background,
  },
  bar: {
    ...floating,
    width: '100%',
    maxWidth: size.narrowColumn,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.sm,
    borderRadius: radius.sheet,
    backgroundColor: colors.raised,
  },
  // A list of tabs may hold nothing else, so the button lies over a gap in it.
  tabs: { alignSelf: 'stretch', flexDirection: 'row', gap: CREATE_SIZE },
  // A long label borrows room from its neighbour, and the button between the pairs stays central.
  pair: { flex: 1, flexDirection: 'row' },
  tab: { ...SLOT, flexGrow: 1, flexShrink: 1, minWidth: size.target, minHeight: size.control },
  create: { ...SLOT, position: 'absolute', width: CREATE_SIZE, height: CREATE_SIZE },
}));
