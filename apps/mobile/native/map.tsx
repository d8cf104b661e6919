import { MapShapeLayer } from "@neerbhoomi/app/src/components/drawing/MapShapeLayer";
import {
  computeZoom,
  MAX_ZOOM,
  type MapCamera,
} from "@neerbhoomi/app/src/services/geometry/mercator";
import type { BaseMapProps, MapService, MapShape } from "@neerbhoomi/app/src/services/platform/map";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import MapView, {
  Polygon,
  Polyline,
  PROVIDER_GOOGLE,
  type Camera,
  type LatLng,
  type Region,
} from "react-native-maps";

/** The top and bottom padding together must leave a part of the map. */
const MAX_PADDING_FRACTION = 0.45;
const DOT_PATTERN = [2, 8];

function convertCamera({ lat, lon, zoom }: MapCamera): Camera {
  return { center: { latitude: lat, longitude: lon }, zoom, heading: 0, pitch: 0 };
}

function renderShape({ id, kind, positions, color, lineWidth }: MapShape, zIndex: number) {
  const coordinates = positions.map(({ lat, lon }) => ({ latitude: lat, longitude: lon }));
  // A tappable shape would take the taps that add corners.
  const commonProps = { coordinates, zIndex, tappable: false };
  return kind === "area" ? (
    <Polygon key={id} {...commonProps} fillColor={color} strokeColor={color} strokeWidth={1} />
  ) : (
    <Polyline
      key={id}
      {...commonProps}
      strokeColor={color}
      strokeWidth={lineWidth}
      lineDashPattern={kind === "dottedLine" ? DOT_PATTERN : undefined}
    />
  );
}

function BaseMap({ camera, size, coveredHeight, shapes, onCameraChange, onPress }: BaseMapProps) {
  const mapRef = useRef<MapView>(null);
  // Until the map is ready, Android ignores a new camera and crashes on new padding.
  const [isReady, setIsReady] = useState(false);
  const isInteractive = onPress !== undefined;

  // Without Play services the map is never ready, and a drawing on it must still follow a walker.
  const reportCamera = useEffectEvent(() => onCameraChange(camera));
  useEffect(() => {
    if (isReady) mapRef.current?.setCamera(convertCamera(camera));
    else reportCamera();
  }, [camera, isReady]);

  function reportRegion({ latitude, longitude, longitudeDelta }: Region) {
    // The span is 0 before layout, and negative across the antimeridian.
    if (longitudeDelta <= 0) return;
    const zoom = computeZoom(longitudeDelta, size.width);
    onCameraChange({ lat: latitude, lon: longitude, zoom });
  }

  function reportPress({ nativeEvent }: { nativeEvent: { coordinate: LatLng } }) {
    onPress?.({ lat: nativeEvent.coordinate.latitude, lon: nativeEvent.coordinate.longitude });
  }

  const paddingHeight = Math.min(coveredHeight, MAX_PADDING_FRACTION * size.height);
  // Equal padding at the top keeps the camera's target in the middle of the view.
  const padding = { top: paddingHeight, bottom: paddingHeight, left: 0, right: 0 };
  return (
    <>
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
      >
        {isReady && shapes?.map(renderShape)}
      </MapView>
      {!isReady && shapes && <MapShapeLayer shapes={shapes} camera={camera} size={size} />}
    </>
  );
}

export const map: MapService = { BaseMap };
