import type { PictureSharingService } from "@neerbhoomi/app/src/services/platform/pictureSharing";

/** Sharing downloads the picture. */
export const pictureSharing: PictureSharingService = {
  async shareView(view) {
    // Loaded on use, since it needs a browser and Jest imports every stand-in.
    const { default: html2canvas } = await import("html2canvas");
    const canvas = await html2canvas(view as unknown as HTMLElement, { logging: false });
    const link = document.createElement("a");
    link.href = canvas.toDataURL("image/png");
    link.download = "picture.png";
    link.click();
  },
};
