import type {ComponentType, ReactNode, Ref} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import type {Point} from '../../../contract/geo';

/** A centre, and the degrees that the view spans from edge to edge. */
export interface MapRegion extends Point {
  latSpan: number;
  lngSpan: number;
}

export interface MapHandle {
  /** Shows at least the region. With Reduce Motion on, it always jumps. */
  moveTo(region: MapRegion, options: {animated: boolean}): void;
}

export interface MapViewProps {
  ref?: Ref<MapHandle>;
  initialRegion: MapRegion;
  /** False makes a picture that ignores touches. */
  interactive: boolean;
  appearance: 'light' | 'dark';
  /** The height of what covers the map's foot, for the provider's logo to clear. */
  bottomInset?: number;
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
  /** Gives what is visible once the map is laid out, and whenever it comes to rest. */
  onRegionChange?(region: MapRegion): void;
  /** A tap on the map itself, not on a marker. */
  onPress?(point: Point): void;
  /** Markers and circles. */
  children?: ReactNode;
}

export interface MapMarkerProps extends Point {
  width: number;
  height: number;
  /** The part of the marker that sits on the point. */
  anchor: 'centre' | 'bottom';
  accessibilityLabel: string;
  /** Makes the marker a button. Its children only draw. */
  onPress?(): void;
  children: ReactNode;
}

export interface MapCircleProps extends Point {
  radiusM: number;
  fillColor: string;
  strokeColor: string;
}

export interface Maps {
  View: ComponentType<MapViewProps>;
  Marker: ComponentType<MapMarkerProps>;
  Circle: ComponentType<MapCircleProps>;
}
