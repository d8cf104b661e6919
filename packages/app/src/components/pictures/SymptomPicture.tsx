import type { Schemas } from "@neerbhoomi/api";
import type { ReactNode } from "react";
import { palette } from "./palette";
import { PictureFrame } from "./shapes";
import { LEAF_DRAWINGS } from "./symptoms/leaves";
import { PLANT_DRAWINGS } from "./symptoms/plants";

type PictureCode = Schemas["SymptomPictureCode"];

const DRAWINGS: Record<PictureCode, ReactNode> = { ...LEAF_DRAWINGS, ...PLANT_DRAWINGS };

export function SymptomPicture({ code, size }: { code: PictureCode; size: number }) {
  return (
    <PictureFrame size={size} backdrop={palette.backdropGreen}>
      {DRAWINGS[code]}
    </PictureFrame>
  );
}
