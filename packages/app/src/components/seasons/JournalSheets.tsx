import { ConfirmSheet } from "@neerbhoomi/ui";
import { useTranslation } from "react-i18next";
import { useCheckActions } from "../../hooks/checks/useCheckActions";
import { useLogActions } from "../../hooks/irrigation/useLogActions";
import type { Field } from "../../services/fields/field";
import type { Delivery, Rain } from "../../services/irrigation/types";
import type { JournalEntry } from "../../services/seasons/journal";
import { SoilCheckSheet } from "../checks/SoilCheckSheet";
import { RainSheet } from "../irrigation/RainSheet";
import { WateringSheet } from "../irrigation/WateringSheet";
import { OperationSheet } from "../operations/OperationSheet";

interface JournalSheetsProps {
  field: Field;
  delivery: Delivery | undefined;
  /** Undefined for a new entry. It stays set while its sheet closes. */
  entry: JournalEntry | undefined;
  defaultDate: string;
  openKind: JournalEntry["kind"] | null;
  onClose: () => void;
}

/** The sheet that edits each kind of journal entry. */
export function JournalSheets({
  field,
  delivery,
  entry,
  defaultDate,
  openKind,
  onClose,
}: JournalSheetsProps) {
  const { t } = useTranslation(["seasons", "common"]);
  const actions = useLogActions(field.id);
  const { deleteInspection } = useCheckActions(field.id);
  const logEntry = entry?.kind === "watering" || entry?.kind === "rain" ? entry : undefined;
  const rainEntry = entry?.kind === "rain" || entry?.kind === "reportedRain" ? entry : undefined;

  function deleteEntry() {
    onClose();
    if (logEntry) actions.deleteEntry(logEntry);
    if (entry?.kind === "inspection") deleteInspection(entry.id);
  }

  function saveRain(rain: Rain) {
    if (rainEntry && rainEntry.record.date !== rain.date) {
      if (logEntry) actions.deleteEntry(logEntry);
      else actions.saveRain({ date: rainEntry.record.date, rainMm: 0 });
    }
    actions.saveRain(rain);
  }

  const logSheetProps = { field, onClose, onDelete: logEntry && deleteEntry };
  return (
    <>
      <WateringSheet
        {...logSheetProps}
        isOpen={openKind === "watering"}
        delivery={delivery}
        watering={entry?.kind === "watering" ? entry.record : { date: defaultDate }}
        onSave={(watering) =>
          logEntry ? actions.correctWatering(logEntry, watering) : actions.addWatering(watering)
        }
      />
      <RainSheet
        {...logSheetProps}
        isOpen={openKind === "rain" || openKind === "reportedRain"}
        rain={rainEntry?.record ?? { date: defaultDate }}
        onSave={saveRain}
      />
      <SoilCheckSheet
        field={field}
        date={entry?.record.date}
        isOpen={openKind === "soilCheck"}
        onClose={onClose}
      />
      <OperationSheet
        field={field}
        operation={entry?.kind === "operation" ? entry.record : undefined}
        isOpen={openKind === "operation"}
        onClose={onClose}
      />
      <ConfirmSheet
        isDestructive
        isOpen={openKind === "inspection"}
        onClose={onClose}
        title={t("journal.deleteInspection.title")}
        message={t("journal.deleteInspection.message")}
        confirmLabel={t("common:actions.delete")}
        onConfirm={deleteEntry}
      />
    </>
  );
}
