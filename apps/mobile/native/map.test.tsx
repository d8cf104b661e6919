import type { BaseMapProps, MapShape } from "@neerbhoomi/app/src/services/platform/map";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { Path } from "react-native-svg";
import { map } from "./map";

const mockSetCamera = jest.fn();

jest.mock("react-native-maps", () => {
  const { Component } = require("react");
  const { View } = require("react-native");
  class MapView extends Component {
    setCamera = mockSetCamera;
    render() {
      return <View testID="map" {...this.props} />;
    }
  }
  return {
    __esModule: true,
    default: MapView,
    Polygon: (props: object) => <View testID="polygon" {...props} />,
    PROVIDER_GOOGLE: "google",
  };
});

const CAMERA = { lat: 30.83, lon: 75.64, zoom: 17 };
const AREA: MapShape = {
  id: "fill",
  kind: "area",
  color: "green",
  positions: [CAMERA, { lat: 30.831, lon: 75.64 }, { lat: 30.83, lon: 75.641 }],
};

function renderMap(props: Partial<BaseMapProps> = {}) {
  mockSetCamera.mockClear();
  render(
    <map.BaseMap
      camera={CAMERA}
      size={{ width: 256, height: 400 }}
      coveredHeight={24}
      onCameraChange={() => {}}
      {...props}
    />,
  );
  return screen.getByTestId("map");
}

test("the camera and padding wait until the map is ready", () => {
  const mapView = renderMap();
  expect(mapView.props.mapPadding).toBeUndefined();
  expect(mockSetCamera).not.toHaveBeenCalled();

  fireEvent(mapView, "mapReady");

  expect(mapView.props.mapPadding).toMatchObject({ top: 24, bottom: 24 });
  expect(mockSetCamera).toHaveBeenCalledWith({
    center: { latitude: 30.83, longitude: 75.64 },
    zoom: 17,
    heading: 0,
    pitch: 0,
  });
});

test("the padding leaves a part of a map that is mostly covered", () => {
  const mapView = renderMap({ coveredHeight: 220 });

  fireEvent(mapView, "mapReady");

  expect(mapView.props.mapPadding).toMatchObject({ top: 180, bottom: 180 });
});

test("a map without onPress cannot be moved", () => {
  expect(renderMap().props).toMatchObject({ scrollEnabled: false, zoomEnabled: false });
});

test("a region is reported as a camera", () => {
  const onCameraChange = jest.fn();

  fireEvent(renderMap({ onCameraChange }), "regionChange", {
    latitude: 11,
    longitude: 79,
    longitudeDelta: 360 / 2 ** 16,
  });

  expect(onCameraChange).toHaveBeenCalledWith({ lat: 11, lon: 79, zoom: 16 });
});

test("a map that is not ready reports the requested camera", () => {
  const onCameraChange = jest.fn();

  renderMap({ onCameraChange });

  expect(onCameraChange).toHaveBeenCalledWith(CAMERA);
});

test("an empty region is not reported", () => {
  const onCameraChange = jest.fn();

  fireEvent(renderMap({ onCameraChange }), "regionChange", {
    latitude: 0,
    longitude: 0,
    longitudeDelta: 0,
  });

  expect(onCameraChange.mock.calls).toEqual([[CAMERA]]);
});

test.each(["press", "poiClick"])("a %s event is a tap on its position", (eventName) => {
  const onPress = jest.fn();

  fireEvent(renderMap({ onPress }), eventName, {
    nativeEvent: { coordinate: { latitude: 11, longitude: 79 } },
  });

  expect(onPress).toHaveBeenCalledWith({ lat: 11, lon: 79 });
});

test("a ready map draws an area as a native polygon that passes taps on", () => {
  fireEvent(renderMap({ shapes: [AREA] }), "mapReady");

  expect(screen.getByTestId("polygon").props).toMatchObject({
    tappable: false,
    coordinates: expect.arrayContaining([{ latitude: 30.831, longitude: 75.64 }]),
  });
});

test("a map that is not ready draws its shapes as SVG", () => {
  renderMap({ shapes: [AREA] });

  expect(screen.UNSAFE_getByType(Path).props.d).toMatch(/^M128.0 200.0L/);
});
