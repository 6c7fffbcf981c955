import type { Box } from '@livewind/core';
import { Component } from 'react';
import { View, type ViewProps } from 'react-native';
import type { MapViewProps, Region } from 'react-native-maps';

export const PROVIDER_GOOGLE = 'google';
export const markerRedrawn = jest.fn();

export class Marker extends Component<ViewProps> {
  redraw = () => markerRedrawn(this.props.accessibilityLabel);
  setNativeProps = jest.fn();

  render() {
    return <View testID="map-pin" {...this.props} />;
  }
}

let mounted: GoogleMap;

/** Shows exactly the region that it is asked for, at once. */
export default class GoogleMap extends Component<MapViewProps> {
  region = this.props.initialRegion as Region;

  componentDidMount() {
    // eslint-disable-next-line @typescript-eslint/no-this-alias, consistent-this
    mounted = this;
    void Promise.resolve().then(() => this.props.onMapReady?.());
  }

  animateToRegion = (region: Region, _ms?: number, isGesture = false) => {
    this.region = region;
    this.props.onRegionChangeComplete?.(region, { isGesture });
  };

  getMapBoundaries = async () => {
    const { latitude, longitude, latitudeDelta, longitudeDelta } = this.region;
    const corner = (side: number) => ({
      latitude: latitude + (side * latitudeDelta) / 2,
      longitude: longitude + (side * longitudeDelta) / 2,
    });
    return { southWest: corner(-1), northEast: corner(1) };
  };

  render() {
    return <View {...(this.props as ViewProps)} />;
  }
}

export const dragMapTo = ([west, south, east, north]: Box) =>
  mounted.animateToRegion(
    {
      latitude: (south + north) / 2,
      longitude: (west + east) / 2,
      latitudeDelta: north - south,
      longitudeDelta: east - west,
    },
    0,
    true
  );

export const UrlTile = (props: ViewProps) => (
  <View testID="tile-overlay" {...props} />
);
