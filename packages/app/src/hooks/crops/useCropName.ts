import { useTranslation } from "react-i18next";

/** Returns a function that names a crop code. A code from a newer server is shown as it is. */
export function useCropName(): (cropCode: string) => string {
  const { t } = useTranslation("crops");
  return (cropCode) => t(`names.${cropCode}`, { defaultValue: cropCode });
}
