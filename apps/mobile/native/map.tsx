import {
  computeZoom,
  MAX_ZOOM,
  type MapCamera,
} from "@neerbhoomi/app/src/services/geometry/mercator";
import type { BaseMapProps, MapService } from "@neerbhoomi/app/src/services/platform/map";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import MapView, { PROVIDER_GOOGLE, type Camera, type LatLng, type Region } from "react-native-maps";

/** The top and bottom padding together must leave a part of the map. */
const MAX_PADDING_SHARE = 0.45;

function convertCamera({ lat, lon, zoom }: MapCamera): Camera {
  return { center: { latitude: lat, longitude: lon }, zoom, heading: 0, pitch: 0 };
}

function BaseMap({ camera, size, coveredHeight, onCameraChange, onPress }: BaseMapProps) {
  const mapRef = useRef<MapView>(null);
  // Until the map is ready, Android ignores a new camera and crashes on new padding.
  const [isReady, setIsReady] = useState(false);
  const isInteractive = onCameraChange !== undefined;

  // Without Play services the map is never ready, and a drawing on it must still follow a walker.
  const reportCamera = useEffectEvent(() => onCameraChange?.(camera));
  useEffect(() => {
    if (isReady) mapRef.current?.setCamera(convertCamera(camera));
    else reportCamera();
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

  const paddingHeight = Math.min(coveredHeight, MAX_PADDING_SHARE * size.height);
  // Equal padding at the top keeps the camera's target in the middle of the view.
  const padding = { top: paddingHeight, bottom: paddingHeight, left: 0, right: 0 };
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
