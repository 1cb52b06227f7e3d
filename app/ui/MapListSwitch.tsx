import {StyleSheet} from 'react-native';
import {Segmented} from './Segmented';

export type MapOrList = 'map' | 'list';

interface Props {
  value: MapOrList;
  floating?: boolean;
  onChange(value: MapOrList): void;
}

export function MapListSwitch(props: Props) {
  const mapIcon = props.value === 'map' ? 'map' : 'map-outline';
  return (
    <Segmented
      {...props}
      label="View"
      style={styles.fill}
      options={[
        {value: 'map', label: 'Map view', icon: mapIcon},
        {value: 'list', label: 'List view', icon: 'list'},
      ]}
    />
  );
}

const styles = StyleSheet.create({fill: {alignSelf: 'stretch'}});
