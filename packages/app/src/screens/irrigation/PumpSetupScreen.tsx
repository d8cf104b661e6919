import {
  BackHeader,
  Button,
  Card,
  ConfirmSheet,
  Screen,
  SectionTitle,
  SegmentedControl,
  Skeleton,
  Text,
  TextField,
} from "@neerbhoomi/ui";
import { randomUUID } from "expo-crypto";
import { useFormik } from "formik";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import { ServedFieldList, SourceChooser, StartTimeRow } from "../../components/farm/SourceFields";
import { FieldRoute } from "../../components/fields/FieldRoute";
import { CanalTurnFields } from "../../components/irrigation/CanalTurnFields";
import { DrumTimer } from "../../components/irrigation/DrumTimer";
import { QueryView } from "../../components/query/QueryView";
import { useFarmPlan } from "../../hooks/farm/useFarmPlan";
import { useExitGuard } from "../../hooks/fields/useExitGuard";
import { useFields } from "../../hooks/fields/useFields";
import { usePlanQuery } from "../../hooks/irrigation/usePlanQuery";
import { useQueue } from "../../hooks/queue/useQueue";
import { useConfirmChange } from "../../hooks/useConfirmChange";
import { useGoBack } from "../../hooks/useGoBack";
import { useToday } from "../../hooks/useToday";
import { findSource, type WaterSource } from "../../services/farm/farmPlan";
import type { Field } from "../../services/fields/field";
import {
  createSetupValues,
  INPUT_RULES,
  INPUTS_BY_METHOD,
  listInvalidInputs,
  parseSetup,
  replaceSource,
  selectFlowMethod,
  type SetupInput,
} from "../../services/irrigation/setupForm";
import type { Setup } from "../../services/irrigation/types";

export function PumpSetupScreen() {
  const { t } = useTranslation("irrigation");
  return <FieldRoute title={t("setup.title")}>{(field) => <PumpSetup field={field} />}</FieldRoute>;
}

function SetupHeader({ field }: { field: Field }) {
  const { t } = useTranslation("irrigation");
  return <BackHeader title={t("setup.title")} subtitle={field.name} onBack={useGoBack()} />;
}

function PumpSetup({ field }: { field: Field }) {
  const query = usePlanQuery(field);
  const { plan } = useFarmPlan();
  if (query.data) {
    // Only the farm plan has a queued change that was made on another field of the same pump.
    const { setup } = query.data;
    return (
      <SetupForm
        field={field}
        setup={plan ? replaceSource(setup, findSource(plan, field.id)) : setup}
      />
    );
  }
  return (
    <Screen header={<SetupHeader field={field} />}>
      <QueryView query={query} skeleton={<Skeleton height={360} radius={24} />}>
        {() => null}
      </QueryView>
    </Screen>
  );
}

function SetupForm({ field, setup }: { field: Field; setup: Setup }) {
  const { t } = useTranslation(["irrigation", "common", "fields", "farm"]);
  const queue = useQueue();
  const confirmChange = useConfirmChange();
  const goBack = useGoBack();
  const today = useToday(field.timeZone);
  const isDrip = field.irrigationType === "drip";
  const [newSourceId] = useState(randomUUID);
  const fields = useFields().data ?? [];
  const otherFields = fields.filter(
    ({ id, irrigationType }) => id !== field.id && irrigationType !== "rainfed",
  );
  const sources = useFarmPlan().plan?.sources ?? [];
  const canChooseSource = sources.some(({ details }) =>
    details.fieldIds.some((id) => id !== field.id),
  );
  const form = useFormik({
    initialValues: createSetupValues(setup, isDrip, newSourceId),
    validate: (values) =>
      Object.fromEntries(
        listInvalidInputs(values).map((name) => [name, t("invalidRange", INPUT_RULES[name])]),
      ),
    onSubmit: (values) => {
      queue.enqueue("PUT /fields/{fieldId}/irrigation-setup", {
        path: { fieldId: field.id },
        body: parseSetup(values, field.id),
      });
      confirmChange(t("toasts.saved"));
      leaveScreen();
    },
  });
  const { method, methods, canalTurns } = form.values;
  const [isLeaving, setIsLeaving] = useState(false);
  const allowExit = useExitGuard(form.dirty, () => setIsLeaving(true));

  function leaveScreen(): void {
    setIsLeaving(false);
    allowExit();
    goBack();
  }

  function submitForm(): void {
    // An error must be on the tab that is shown.
    void form.setFieldValue("method", selectFlowMethod(form.values));
    form.handleSubmit();
  }

  function selectSource(source?: WaterSource): void {
    const dripTexts = INPUTS_BY_METHOD.emitters.map((name) => [name, form.values[name]]);
    void form.setValues({
      ...createSetupValues(replaceSource(setup, source), isDrip, newSourceId),
      ...Object.fromEntries(dripTexts),
      canalTurns,
    });
  }

  function renderInput(name: SetupInput, hint?: string) {
    return (
      <TextField
        key={name}
        label={t(`setup.inputs.${name}`)}
        hint={hint}
        error={form.submitCount > 0 ? form.errors[name] : undefined}
        value={form.values[name]}
        onChangeText={form.handleChange(name)}
        keyboardType="decimal-pad"
        maxLength={7}
      />
    );
  }

  return (
    <Screen
      header={<SetupHeader field={field} />}
      footer={<Button label={t("common:actions.save")} onPress={submitForm} />}
    >
      {canChooseSource && (
        <SourceChooser
          sources={sources}
          fields={fields}
          sourceId={form.values.sourceId}
          onSelect={selectSource}
        />
      )}
      <SectionTitle>{t("setup.flowTitle")}</SectionTitle>
      <Card style={styles.card}>
        <SegmentedControl
          options={methods.map((value) => ({
            value,
            label: t(`setup.methods.${value}.label`),
          }))}
          value={method}
          onChange={form.handleChange("method")}
        />
        <Text variant="callout" color="textSecondary">
          {t(`setup.methods.${method}.hint`)}
        </Text>
        {INPUTS_BY_METHOD[method].map((name) => renderInput(name))}
        {method === "drum" && (
          <DrumTimer onMeasure={(seconds) => form.setFieldValue("drumFillSeconds", `${seconds}`)} />
        )}
      </Card>
      <SectionTitle>{t("setup.supplyTitle")}</SectionTitle>
      <Card style={styles.card}>{renderInput("powerHoursPerDay", t("setup.powerHint"))}</Card>
      <StartTimeRow
        value={form.values.powerStartTime}
        onChange={form.handleChange("powerStartTime")}
      />
      {otherFields.length > 0 && (
        <>
          <ServedFieldList
            fields={otherFields}
            servedIds={form.values.fieldIds}
            onChange={(fieldIds) => form.setFieldValue("fieldIds", fieldIds)}
          />
          <Card>
            <TextField
              label={t("farm:source.name")}
              hint={t("farm:source.nameHint")}
              value={form.values.sourceName}
              onChangeText={form.handleChange("sourceName")}
              maxLength={40}
            />
          </Card>
        </>
      )}
      <SectionTitle>{t("setup.canalTitle")}</SectionTitle>
      <Card style={styles.card}>
        <CanalTurnFields
          today={today}
          value={canalTurns}
          onChange={(turns) => form.setFieldValue("canalTurns", turns)}
        />
      </Card>
      <ConfirmSheet
        isOpen={isLeaving}
        onClose={() => setIsLeaving(false)}
        title={t("fields:discard.changesTitle")}
        message={t("setup.unsaved")}
        confirmLabel={t("common:actions.discard")}
        onConfirm={leaveScreen}
        isDestructive
      />
    </Screen>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { gap: theme.spacing.gap },
}));
