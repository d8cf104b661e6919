import type { MapCamera } from "@neerbhoomi/app/src/services/geometry/mercator";
import { createLocalPlane, type Point } from "@neerbhoomi/app/src/services/geometry/plane";
import {
  interpolatePoint,
  listEdges,
  measureLength,
} from "@neerbhoomi/app/src/services/geometry/polygon";
import type { BaseMapProps, MapService } from "@neerbhoomi/app/src/services/platform/map";
import { fireEvent, screen } from "@testing-library/react-native";
import { useEffect, useEffectEvent } from "react";
import { View } from "react-native";
import { chooseOption, pressButton, t } from "./renderApp";

/** 0.60 ha, in metres from the centre of the map. */
export const RECTANGLE: Point[] = [
  { x: -50, y: 30 },
  { x: 50, y: 30 },
  { x: 50, y: -30 },
  { x: -50, y: -30 },
];

function BaseMap({ onCameraChange, ...props }: BaseMapProps) {
  const reportCamera = useEffectEvent((camera: MapCamera) => onCameraChange(camera));
  useEffect(() => reportCamera(props.camera), [props.camera]);
  return props.onPress ? <View testID="drawingMap" {...props} /> : null;
}

/** A map that goes where the app sends it, and that `tapMap` can tap. */
export const fakeMap: MapService = { BaseMap };

export function getMapCamera(): MapCamera {
  return screen.getByTestId("drawingMap").props.camera;
}

export function tapMap(points: Point[]): void {
  const plane = createLocalPlane(getMapCamera());
  points.forEach((point) =>
    fireEvent(screen.getByTestId("drawingMap"), "press", plane.unproject(point)),
  );
}

/** Returns `waypoints` with a point every 10 m between them. */
export function listSteps(waypoints: Point[]): Point[] {
  const steps = listEdges(waypoints)
    .slice(0, -1)
    .flatMap((edge) => {
      const length = Math.ceil(measureLength(edge) / 10);
      return Array.from({ length }, (_, index) => interpolatePoint(edge, index / length));
    });
  return [...steps, ...waypoints.slice(-1)];
}

export async function drawAtLocation(points: Point[]): Promise<void> {
  await pressButton(t("drawing:find.locate"));
  await screen.findByText(t("drawing:tap.first"));
  tapMap(points);
}

/** Answers the date question, and confirms the date if today's season makes it unusual. */
export async function chooseSowingDate(name: string): Promise<void> {
  await chooseOption(name);
  const confirmation = screen.queryByRole("button", { name: t("seasons:date.confirm") });
  if (confirmation) fireEvent.press(confirmation);
}

export async function answerQuestions(): Promise<void> {
  await chooseOption("Wheat");
  await chooseSowingDate("3 months ago");
  await chooseOption("Flood");
  await chooseOption("7 days ago");
}
