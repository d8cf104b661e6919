import { formatCropCode } from "../../services/seasons/planting";
import { useCrops } from "../seasons/useCrops";
import { useLanguage } from "../useLanguage";

/** Returns a function that names a crop code. Until the crops have loaded, it formats the code. */
export function useCropName(): (cropCode: string) => string {
  const crops = useCrops().data;
  const language = useLanguage();
  return (cropCode) =>
    crops?.find(({ code }) => code === cropCode)?.names[language] ?? formatCropCode(cropCode);
}
