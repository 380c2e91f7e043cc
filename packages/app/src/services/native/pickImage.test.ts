import { ImageManipulator } from "expo-image-manipulator";
import { getPendingResultAsync, requestCameraPermissionsAsync } from "expo-image-picker";
import { pickImage, recoverImage } from "./pickImage";

jest.mock("expo-image-picker", () => ({ getPendingResultAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() }));
jest.mock("expo-image-manipulator", () => ({ SaveFormat: {}, ImageManipulator: { manipulate: jest.fn() } }));

const resizeImage = jest.fn();

function mockPendingResult(result: unknown): void {
  (getPendingResultAsync as jest.Mock).mockResolvedValue(result);
}

function mockPendingPhoto(width: number, height: number): void {
  mockPendingResult({ canceled: false, assets: [{ uri: "file:///camera.jpg", width, height }] });
}

beforeEach(() => {
  jest.resetAllMocks();
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue({
    resize: resizeImage,
    renderAsync: async () => ({ saveAsync: async () => ({ uri: "file:///copy.jpg" }), release: jest.fn() }),
    release: jest.fn(),
  });
});

test("pickImage rejects when the camera permission is denied", async () => {
  (requestCameraPermissionsAsync as jest.Mock).mockResolvedValue({ granted: false });

  await expect(pickImage("camera", "card")).rejects.toMatchObject({ code: "cameraDenied" });
});

describe("recoverImage", () => {
  test("returns a copy of the pending photo", async () => {
    mockPendingPhoto(1200, 900);

    expect(await recoverImage("card")).toBe("file:///copy.jpg");
  });

  test("limits the longer side of a card to 2,400 pixels", async () => {
    mockPendingPhoto(3000, 4000);

    await recoverImage("card");

    expect(resizeImage).toHaveBeenCalledWith({ height: 2400 });
  });

  test.each([null, { canceled: true, assets: null }])("returns null for the pending result %j", async (result) => {
    mockPendingResult(result);

    expect(await recoverImage("card")).toBeNull();
  });

  test("rejects when the pending result is an error", async () => {
    mockPendingResult({ code: "ERR_FAILED", message: "Failed to read the file" });

    await expect(recoverImage("card")).rejects.toMatchObject({ code: "photoCorrupt" });
  });
});
