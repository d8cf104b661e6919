import { createContext } from "react";

/** True inside a sheet that is sliding away, where the second tap of a double tap can land. */
export const ClosingSheetContext = createContext(false);
