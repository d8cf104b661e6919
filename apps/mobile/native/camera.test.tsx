import { fireEvent, render, screen } from "@testing-library/react-native";
import { camera } from "./camera";

let mockPermission = { granted: true, canAskAgain: true };

jest.mock("expo-camera", () => ({
  Camera: { requestCameraPermissionsAsync: async () => mockPermission },
  CameraView: "CameraView",
}));

test.each([
  [{ granted: true, canAskAgain: true }, "granted"],
  [{ granted: false, canAskAgain: true }, "denied"],
  [{ granted: false, canAskAgain: false }, "blocked"],
])("the permission %j is %s", async (permission, expected) => {
  mockPermission = permission;
  expect(await camera.requestAccess()).toBe(expected);
});

test("a camera that cannot start is reported", () => {
  const onError = jest.fn();
  render(<camera.Preview size={{ width: 360, height: 720 }} onError={onError} />);
  fireEvent(screen.root, "mountError", { message: "Camera is in use" });
  expect(onError).toHaveBeenCalledTimes(1);
});
