// @vitest-environment jsdom
import {cleanup, render, screen} from '@testing-library/react';
import {createRef, useImperativeHandle} from 'react';
import NativeMap, {Circle, Marker, UrlTile} from 'react-native-maps';
import {useReducedMotion} from 'react-native-reanimated';
import {afterEach, describe, expect, it, vi} from 'vitest';
import {createMaps} from '../../app/services/device/maps';

const animateToRegion = vi.hoisted(() => vi.fn());

vi.mock('react-native', () => import('react-native-web'));
vi.mock('react-native-reanimated', () => ({useReducedMotion: vi.fn()}));
vi.mock('react-native-maps', () => ({
  default: vi.fn(function MapKit({ref, children}) {
    useImperativeHandle(ref, () => ({animateToRegion}));
    return children;
  }),
  Marker: vi.fn(({children}) => children),
  Circle: vi.fn(),
  UrlTile: vi.fn(),
}));

afterEach(cleanup);

const point = {lat: -33.9, lng: 151.2};
const region = {...point, latSpan: 0.1, lngSpan: 0.2};
const coordinate = {latitude: -33.9, longitude: 151.2};
const nativeRegion = {...coordinate, latitudeDelta: 0.1, longitudeDelta: 0.2};
const propsOf = component => component.mock.lastCall[0];

function showMap(props = {}, yandexKey = '') {
  const {View} = createMaps(yandexKey);
  render(
    <View
      interactive
      initialRegion={region}
      accessibilityLabel="Map"
      {...props}
    />,
  );
  return propsOf(NativeMap);
}

describe('the map', () => {
  it('is Apple’s while there is no Yandex key', () => {
    expect(showMap().initialRegion).toEqual(nativeRegion);
    expect(UrlTile).not.toHaveBeenCalled();
    expect(screen.queryByRole('link')).toBeNull();
  });

  it('draws Yandex’s tiles in the pins’ projection, uncached and credited', () => {
    showMap({bottomInset: 120}, 'the&key');
    const tiles = propsOf(UrlTile);
    const url = new URL(tiles.urlTemplate);
    expect(url.host).toBe('tiles.api-maps.yandex.ru');
    expect(Object.fromEntries(url.searchParams)).toMatchObject({
      apikey: 'the&key',
      projection: 'web_mercator',
      x: '{x}',
      y: '{y}',
      z: '{z}',
    });
    expect(tiles.shouldReplaceMapContent).toBe(true);
    expect(tiles).not.toHaveProperty('tileCachePath');
    expect(screen.getByRole('link', {name: 'Map by Yandex'}).style.bottom).toBe(
      '120px',
    );
  });

  it('reports taps, and where it comes to rest', () => {
    const listeners = {onPress: vi.fn(), onRegionChange: vi.fn()};
    const native = showMap(listeners);
    native.onPress({
      nativeEvent: {action: 'press', coordinate, position: {x: 1, y: 2}},
    });
    native.onRegionChangeComplete(nativeRegion, {isGesture: false});
    expect(listeners.onPress).toHaveBeenCalledWith(point);
    expect(listeners.onRegionChange).toHaveBeenCalledWith(region);
  });

  it('holds a move until it is ready, and never asks for more than the world', () => {
    const ref = createRef();
    const native = showMap({ref});
    ref.current.moveTo(region, {animated: true});
    expect(animateToRegion).not.toHaveBeenCalled();

    native.onMapReady();
    ref.current.moveTo(
      {...point, latSpan: 200, lngSpan: 900},
      {animated: true},
    );
    expect(animateToRegion.mock.calls).toEqual([
      [nativeRegion, 0],
      [{...coordinate, latitudeDelta: 180, longitudeDelta: 360}, 350],
    ]);
  });

  it('jumps when Reduce Motion is on', () => {
    useReducedMotion.mockReturnValueOnce(true);
    const ref = createRef();
    showMap({ref}).onMapReady();
    ref.current.moveTo(region, {animated: true});
    expect(animateToRegion).toHaveBeenLastCalledWith(nativeRegion, 0);
  });
});

describe('what is drawn on the map', () => {
  const maps = createMaps();
  const pin = props => (
    <maps.Marker
      {...point}
      width={48}
      height={60}
      accessibilityLabel="Teapot"
      {...props}
    />
  );

  it.each([
    ['bottom', -30],
    ['centre', 0],
  ])('sits with its %s on the point', (anchor, y) => {
    render(pin({anchor}));
    expect(propsOf(Marker)).toMatchObject({
      coordinate,
      centerOffset: {x: 0, y},
    });
  });

  it('is a labelled button whose tap does not reach the map', () => {
    const onPress = vi.fn();
    render(pin({onPress}));
    propsOf(Marker).onPress({nativeEvent: {action: 'marker-press'}});
    expect(onPress).toHaveBeenCalledExactlyOnceWith();
    expect(propsOf(Marker).stopPropagation).toBe(true);
    expect(screen.getByRole('button').getAttribute('aria-label')).toBe(
      'Teapot',
    );
  });

  it('is made afresh only when its size changes', () => {
    const {rerender} = render(pin({}));
    const first = screen.getByLabelText('Teapot');
    rerender(pin({lat: -34}));
    expect(first.isConnected).toBe(true);
    rerender(pin({width: 40}));
    expect(first.isConnected).toBe(false);
  });

  it('measures a circle in metres', () => {
    render(<maps.Circle {...point} radiusM={5000} />);
    expect(propsOf(Circle)).toMatchObject({center: coordinate, radius: 5000});
  });
});
