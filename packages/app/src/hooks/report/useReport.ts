import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useId } from "react";
import type { Field } from "../../services/fields/field";
import { renderDocument } from "../../services/report/document";
import { createFileName } from "../../services/report/fileName";
import { describeGaps } from "../../services/report/gaps";
import { loadReportData } from "../../services/report/reportData";
import { useSession } from "../session/useSession";
import { usePlatform } from "../usePlatform";
import { useReportContext } from "./useReportContext";

/** Creates the field's PDF once for each mount. */
export function useReport(field: Field) {
  const { print } = usePlatform();
  const queryClient = useQueryClient();
  const session = useSession();
  const context = useReportContext(field);

  return useQuery({
    queryKey: ["report", useId()],
    async queryFn({ signal }) {
      const data = await loadReportData({ ...context, queryClient, session });
      const document = await renderDocument(context, data, print);
      // The farmer may have signed out meanwhile, and then no file must be written.
      if (signal.aborted) throw new Error(`The report of field ${field.id} was cancelled`);
      const uri = await print.createPdf(document, createFileName(field.name, context.today));
      return { uri, gaps: describeGaps(context, data) };
    },
    staleTime: "static",
    gcTime: 0,
    meta: { isPersisted: false },
  });
}
