import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {View} from 'react-native';
import {makeStyles, SPACE} from '../styles';
import {Icon, Text, Touchable} from '../ui';
import {guardScreen} from './CrashBoundary';
import {features} from './features';
import type {TabRoutes} from './routes';

const TABS = [
  {name: 'Map', label: 'Map', icon: 'map', ...features.nearby},
  {name: 'Events', label: 'Events', icon: 'calendar', ...features.events},
  {
    name: 'LookingFor',
    label: 'Looking For',
    icon: 'telescope',
    ...features.wanted,
  },
  {name: 'Messages', label: 'Messages', icon: 'chatbubbles', ...features.inbox},
  {name: 'Profile', label: 'Profile', icon: 'person', ...features.profile},
] as const;

const {Navigator, Screen} = createBottomTabNavigator<TabRoutes>();

function TabBar({state, navigation, insets}: BottomTabBarProps) {
  const styles = useStyles();
  const paddingBottom = Math.max(insets.bottom, SPACE.xs);
  return (
    <View role="tablist" style={[styles.bar, {paddingBottom}]}>
      {TABS.filter(({Tab}) => Tab).map(({name, label, icon, TabBadge}) => {
        const active = state.routeNames[state.index] === name;
        const color = active ? 'action' : 'muted';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={active}
            style={styles.tab}
            onPress={() => navigation.navigate(name)}>
            <Icon
              name={active ? icon : `${icon}-outline`}
              size={25}
              color={color}
            />
            <Text
              variant="tag"
              color={color}
              maxFontSizeMultiplier={1.1}
              style={styles.label}>
              {label}
            </Text>
            <View style={styles.badge}>{TabBadge && <TabBadge />}</View>
          </Touchable>
        );
      })}
    </View>
  );
}

const drawTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;

export function Tabs() {
  return (
    <Navigator
      tabBar={drawTabBar}
      screenOptions={{headerShown: false}}
      screenLayout={guardScreen}>
      {TABS.map(
        ({name, Tab}) =>
          Tab && <Screen key={name} name={name} component={Tab} />,
      )}
    </Navigator>
  );
}

const useStyles = makeStyles(colors => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  tab: {flex: 1, alignItems: 'center', gap: 1, paddingTop: 7},
  label: {fontSize: 11},
  badge: {position: 'absolute', top: 1, left: '54%'},
}));
