import {
  computeZoom,
  MAX_ZOOM,
  type MapCamera,
} from "@neerbhoomi/app/src/services/geometry/mercator";
import type { BaseMapProps, MapService } from "@neerbhoomi/app/src/services/platform/map";
import { useEffect, useRef, useState } from "react";
import MapView, { PROVIDER_GOOGLE, type Camera, type LatLng, type Region } from "react-native-maps";

function convertCamera({ lat, lon, zoom }: MapCamera): Camera {
  return { center: { latitude: lat, longitude: lon }, zoom, heading: 0, pitch: 0 };
}

function BaseMap({ camera, size, coveredHeight, onCameraChange, onPress }: BaseMapProps) {
  const mapRef = useRef<MapView>(null);
  // Until the map is ready, Android ignores a new camera and crashes on new padding.
  const [isReady, setIsReady] = useState(false);
  const isInteractive = onCameraChange !== undefined;

  useEffect(() => {
    if (isReady) mapRef.current?.setCamera(convertCamera(camera));
  }, [camera, isReady]);

  function reportRegion({ latitude, longitude, longitudeDelta }: Region) {
    // The span is 0 before layout, and negative across the antimeridian.
    if (longitudeDelta <= 0) return;
    const zoom = computeZoom(longitudeDelta, size.width);
    onCameraChange?.({ lat: latitude, lon: longitude, zoom });
  }

  function reportPress({ nativeEvent }: { nativeEvent: { coordinate: LatLng } }) {
    onPress?.({ lat: nativeEvent.coordinate.latitude, lon: nativeEvent.coordinate.longitude });
  }

  // Equal padding at the top keeps the camera's target in the middle of the view.
  const padding = { top: coveredHeight, bottom: coveredHeight, left: 0, right: 0 };
  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      mapType="hybrid"
      style={size}
      initialCamera={convertCamera(camera)}
      mapPadding={isReady ? padding : undefined}
      maxZoomLevel={MAX_ZOOM}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      onMapReady={() => setIsReady(true)}
      onRegionChange={reportRegion}
      onRegionChangeComplete={reportRegion}
      onPress={reportPress}
      onPoiClick={reportPress}
    />
  );
}

export const map: MapService = { BaseMap };
