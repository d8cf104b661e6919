import { ZoneMap } from "@neerbhoomi/app/src/components/map/ZoneMap";
import { PlatformContext } from "@neerbhoomi/app/src/hooks/usePlatform";
import { createLocalPlane, createPolygon } from "@neerbhoomi/app/src/services/geometry/plane";
import { map } from "@neerbhoomi/dev/standIns/map";
import { render, screen } from "@testing-library/react-native";
import { Path } from "react-native-svg";

const SIDE_M = 25;
/** Web Mercator at the equator and zoom 18. */
const METRES_PER_POINT = 0.597;

test("a small plot has the scale of imagery that ends at zoom 18", () => {
  globalThis.standInOptions = { map: { maxZoom: 18 } };
  const corners = [
    { x: 0, y: 0 },
    { x: SIDE_M, y: 0 },
    { x: SIDE_M, y: SIDE_M },
  ];
  const boundary = createPolygon(corners.map(createLocalPlane({ lat: 0, lon: 77 }).unproject));

  render(
    <PlatformContext value={{ map } as never}>
      <ZoneMap boundary={boundary} zones={[]} label="Plot" height={400} />
    </PlatformContext>,
  );

  const outline: string = screen.UNSAFE_getAllByType(Path).at(-1)?.props.d;
  const [startX = 0, , endX = 0] = (outline.match(/[\d.]+/g) ?? []).map(Number);
  expect(endX - startX).toBeCloseTo(SIDE_M / METRES_PER_POINT, 0);
});
