import { useCrops } from "../seasons/useCrops";
import { useLanguage } from "../useLanguage";

/** Returns a function that names a crop code. Until the crops have loaded, it words the code. */
export function useCropName(): (cropCode: string) => string {
  const crops = useCrops().data;
  const language = useLanguage();
  return (cropCode) =>
    crops?.find(({ code }) => code === cropCode)?.names[language] ??
    cropCode.charAt(0).toUpperCase() + cropCode.slice(1).replaceAll("_", " ");
}
