import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {View} from 'react-native';
import {UnreadBadge} from '../components/inbox/list/UnreadBadge';
import {makeStyles, SPACE} from '../styles';
import {Icon, Text, Touchable} from '../ui';

const TABS = [
  {name: 'Map', label: 'Map', icon: 'map'},
  {name: 'Events', label: 'Events', icon: 'calendar'},
  {name: 'LookingFor', label: 'Looking For', icon: 'telescope'},
  {name: 'Messages', label: 'Messages', icon: 'chatbubbles'},
  {name: 'Profile', label: 'Profile', icon: 'person'},
] as const;

export function TabBar({state, navigation, insets}: BottomTabBarProps) {
  const styles = useStyles();
  const paddingBottom = Math.max(insets.bottom, SPACE.xs);
  return (
    <View role="tablist" style={[styles.bar, {paddingBottom}]}>
      {TABS.map(({name, label, icon}) => {
        const active = state.routeNames[state.index] === name;
        const color = active ? 'action' : 'muted';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={active}
            style={styles.tab}
            onPress={() => {
              // A second press takes the tab's list back to its top.
              navigation.emit({
                type: 'tabPress',
                target: state.routes[state.routeNames.indexOf(name)]?.key,
                canPreventDefault: true,
              });
              navigation.navigate(name);
            }}>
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
            {name === 'Messages' && (
              <View style={styles.badge}>
                <UnreadBadge />
              </View>
            )}
          </Touchable>
        );
      })}
    </View>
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
